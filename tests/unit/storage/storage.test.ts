import { expect, test } from 'vitest';
import formatOne from '../../fixtures/format-1.json';
import { settle } from '../../doubles/manualClock';
import { launchedPhone, testPhone } from '../../doubles/testPhone';

const sample = (changes = {}) =>
  new Map([
    ...Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]),
    ...Object.entries(changes),
  ]);
const { version: _, ...sampleState } = formatOne.kitchen;
const pageKey = Object.keys(formatOne).find((key) => key.startsWith('log/'));
const session = (phone) => phone.app.session.getState();

test('a sample of format 1 opens whole', async () => {
  const phone = testPhone({ entries: sample() });
  phone.system.permission = 'denied';
  phone.system.countdownLimit = 0;
  await phone.launch();
  await phone.app.log.view.loadNewest();
  expect(phone.state()).toEqual(sampleState);
  expect(phone.app.log.view.store.getState().entries).toEqual(
    [...formatOne[pageKey].entries].reverse(),
  );
  expect(session(phone)).toMatchObject({ storageFault: null, setAside: false });
});

test.each([
  ['US', 'us'],
  ['GB', 'metric'],
])('a first launch in %s is empty, in %s, and writes nothing', async (region, measures) => {
  const phone = await launchedPhone({ region });
  expect(phone.state()).toMatchObject({
    timers: [],
    progress: { eggs: 0 },
    settings: { measures, statsEnabled: false },
  });
  expect(phone.storage.writes).toEqual([]);
});

test.each([
  ['cut off', JSON.stringify(formatOne.kitchen).slice(0, 200)],
  ['empty', ''],
  ['null', 'null'],
  ['without a version', JSON.stringify(sampleState)],
  [
    'with a bad timer',
    JSON.stringify({
      ...formatOne.kitchen,
      timers: [{ ...sampleState.timers[0], endsAt: 'soon' }],
    }),
  ],
])(
  'state that is %s is set aside whole, with its log, and the cook is told',
  async (_name, text) => {
    const phone = testPhone({ entries: sample({ kitchen: text }) });
    const { photoPath } = formatOne[pageKey].entries[0];
    phone.photoStore.files.set(photoPath, 'photo');
    await phone.launch();
    expect(session(phone).setAside).toBe(true);

    await phone.app.log.add({ recipeId: 'crepes', servings: 2, note: '', photo: null });
    await phone.app.log.resetProgress();
    await phone.relaunch();
    expect([...phone.storage.entries.values()]).toEqual(
      expect.arrayContaining([text, sample().get(pageKey)]),
    );
    expect([phone.photoStore.files.has(photoPath), session(phone).setAside]).toEqual([true, false]);
  },
);

test('a damaged log page is set aside, and the rest opens', async () => {
  const phone = await launchedPhone({ entries: sample({ [pageKey]: '{"entr' }) });
  await phone.app.log.view.loadNewest();
  expect([session(phone).setAside, phone.state().progress.eggs]).toEqual([
    true,
    sampleState.progress.eggs,
  ]);
  expect([...phone.storage.entries.values()]).toContain('{"entr');
});

test.each([
  ['newer', JSON.stringify({ ...formatOne.kitchen, version: 2 }), () => {}],
  [
    'unreadable',
    '{"damaged',
    (storage) => (storage.refuses = (key) => key.startsWith('set-aside')),
  ],
  [
    'unreadable',
    JSON.stringify(formatOne.kitchen),
    (storage) => (storage.get = () => Promise.reject(new Error())),
  ],
])('%s state stays as it is while the app still works', async (fault, text, spoil) => {
  const phone = testPhone({ entries: sample({ kitchen: text }) });
  spoil(phone.storage);
  await phone.launch();
  phone.app.timers.startCustom('Rice', 1);
  await phone.clock.advance(1000);
  expect(await phone.app.log.resetProgress()).toBe(false);
  expect([session(phone).storageFault, phone.sound.sounding]).toEqual([fault, true]);
  expect(phone.storage.entries).toEqual(sample({ kitchen: text }));
});

test('full storage is reported, keeps the old data, and catches up once there is room', async () => {
  const phone = await launchedPhone({ entries: sample() });
  const before = phone.storage.entries.get('kitchen');
  phone.storage.refuses = () => true;
  phone.app.rewards.markRead('crepes');
  await settle();
  expect([session(phone).storageFault, phone.storage.entries.get('kitchen')]).toEqual([
    'full',
    before,
  ]);

  phone.storage.refuses = () => false;
  await phone.setInFront(true);
  expect(session(phone).storageFault).toBeNull();
  await phone.relaunch();
  expect(phone.state().progress.eggs).toBe(sampleState.progress.eggs + 5);
});

test('a tab that missed another’s write adds to it instead of overwriting it', async () => {
  const entries = new Map();
  const [first, second] = [await launchedPhone({ entries }), await launchedPhone({ entries })];
  first.app.rewards.markRead('crepes');
  await settle();
  second.app.rewards.markRead('pancakes');
  second.app.rewards.markRead('crepes');
  await settle();
  await first.relaunch();
  expect(first.state().progress).toMatchObject({
    eggs: 10,
    recipes: { crepes: { read: true }, pancakes: { read: true } },
  });
});
