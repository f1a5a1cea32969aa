import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { compactNote } from '@/domain/cookLog';
import { settle } from '../../doubles/manualClock';
import { startStep } from '../../doubles/steps';
import { launchedPhone } from '../../doubles/testPhone';
import { logDish, wholeLog } from '../storage/samples';

const photo = 'file:///cache/composite.jpg';

test('acceptance 10: Framed photo, with saving to Photos refused', async () => {
  const phone = await launchedPhone();
  phone.photoLibrary.save = async () => 'denied';
  await logDish(phone, { photo });
  expect(Object.values(phone.app.drafts.libraryOutcomes.getState())).toEqual(['denied']);
  await phone.relaunch();
  const [entry] = await wholeLog(phone);
  expect(entry).toMatchObject({
    frameId: 'nest',
    photoPath: expect.stringMatching(/^[\w-]+\.jpg$/),
  });
  expect(await phone.app.log.openPhoto(entry.photoPath)).toMatchObject({ uri: photo });
});

test('deleting an entry removes its photo and keeps the eggs', async () => {
  const phone = await launchedPhone();
  await logDish(phone, { photo });
  await logDish(phone, { note: 'Kept', photo: null });
  await phone.app.log.remove((await wholeLog(phone))[1]);
  await phone.relaunch();
  expect(await wholeLog(phone)).toMatchObject([{ note: 'Kept' }]);
  expect([phone.photoStore.files.size, phone.state().progress.eggs]).toEqual([0, 20]);
});

test('a save whose page cannot be written changes nothing, and can be repeated', async () => {
  const phone = await launchedPhone();
  const recipe = findRecipe('french-toast');
  startStep(phone.app, recipe.id, 2);
  await phone.app.drafts.attachPhoto(recipe.id, photo, 'nest');
  await phone.relaunch();

  phone.storage.refuses = (key) => key.startsWith('log/');
  expect(await phone.app.log.save('french-toast')).toBe(false);
  expect([
    await wholeLog(phone),
    phone.state().progress.eggs,
    phone.timers().length,
    [...phone.photoStore.files.keys()],
  ]).toEqual([[], 0, 1, [phone.state().drafts[recipe.id].photo.name]]);

  phone.storage.refuses = () => false;
  expect(await phone.app.log.save('french-toast')).toBe(true);
  expect([
    (await wholeLog(phone)).length,
    phone.state().progress.eggs,
    phone.timers().length,
  ]).toEqual([1, 10, 0]);
});

test('2,000 logs with the heaviest notes stay far under 2 MB an entry', async () => {
  const phone = await launchedPhone();
  const note = '👩🏽‍❤️‍💋‍👨🏿'.repeat(200);
  for (let count = 0; count < 2000; count++) await logDish(phone, { note, photo: null });
  await phone.relaunch();
  const largest = Math.max(
    ...[...phone.storage.entries.values()].map((text) => Buffer.byteLength(text)),
  );
  expect(largest).toBeLessThan(250_000);

  expect((await wholeLog(phone)).map(({ number }) => number)).toEqual(
    Array.from({ length: 2000 }, (_, index) => 2000 - index),
  );
});

test.each([
  ['photoStore', 'keep'],
  ['photoStore', 'list'],
  ['photoStore', 'remove'],
  ['storage', 'keys'],
  ['storage', 'set'],
])('a timer is stored while the log hangs in %s.%s', async (service, call) => {
  const phone = await launchedPhone();
  await logDish(phone, { photo });
  const answer = phone[service][call];
  phone[service][call] = (key, text) =>
    key === 'kitchen' ? answer(key, text) : new Promise(() => {});
  void phone.app.log.remove((await wholeLog(phone))[0]);
  void logDish(phone, { photo });
  await settle();
  phone.app.timers.startCustom('Rice', 600);
  await phone.kill();
  phone[service][call] = answer;
  await phone.launch();
  expect([phone.timers(), phone.system.scheduled()]).toMatchObject([
    [{ label: 'Rice' }],
    { length: 1 },
  ]);
});

test('a card shows every word of a note, on five lines at most', () => {
  const note = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '\r\n'), size: 'medium' });
  const property = fc.property(note, (text) => {
    expect(compactNote(text).match(/\S+/g)).toEqual(text.match(/\S+/g));
    expect(compactNote(text).split(/[\r\n]/).length).toBeLessThanOrEqual(5);
  });
  fc.assert(property, { seed: 20270106 });
});

test('a reset clears progress, log and photos, and leaves timers and settings', async () => {
  const phone = await launchedPhone();
  phone.app.setSettings({ viewMode: 'compact' });
  phone.app.timers.startCustom('Rice', 600);
  phone.app.rewards.markRead('crepes');
  await logDish(phone, { photo, note: 'Private' });
  await phone.app.log.resetProgress();

  expect(await wholeLog(phone)).toEqual([]);
  expect(phone.state()).toMatchObject({
    timers: [{ label: 'Rice' }],
    settings: { viewMode: 'compact' },
  });
  expect(phone.state().progress).toEqual({
    eggs: 0,
    cookCount: 0,
    boiledLevels: [],
    recipes: {},
    badges: {},
  });
  expect([[...phone.storage.entries.keys()], phone.photoStore.files.size]).toEqual([
    ['kitchen'],
    0,
  ]);
});
