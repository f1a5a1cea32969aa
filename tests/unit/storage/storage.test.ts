import { expect, test } from 'vitest';
import { recipeTitle } from '@/content/recipeIndex';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';
import {
  fullKitchen,
  LATEST,
  logDish,
  openQuietly,
  phoneWith,
  storedText,
  wholeLog,
} from './samples';

const fault = (phone) => phone.app.session.getState().storageFault;
const standingAlerts = (phone) => [...phone.system.alerts.values()];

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
  ['newer', { ...LATEST.kitchen, version: LATEST.kitchen.version + 1 }, () => {}],
  ['full', '{"damaged', (storage) => (storage.refuses = (key) => key.startsWith('set-aside'))],
  ['unreadable', LATEST.kitchen, (storage) => (storage.get = () => Promise.reject(new Error()))],
])('with the fault “%s” nothing is overwritten and the app still works', async (...row) => {
  const [expected, kitchen, spoil] = row;
  const phone = phoneWith({ ...fullKitchen(), kitchen });
  const before = new Map(phone.storage.entries);
  spoil(phone.storage);
  await phone.launch();
  phone.app.timers.startCustom('Rice', 1);
  await phone.clock.advance(1000);
  expect(await phone.app.log.resetProgress()).toBe(expected === 'full');
  expect([fault(phone), phone.sound.sounding]).toEqual([expected, true]);
  expect([phone.storage.entries, phone.photoStore.files.size]).toEqual([before, 60]);
});

test('full storage is reported, keeps the old data, and catches up by itself', async () => {
  const phone = await openQuietly(LATEST);
  const before = phone.storage.entries.get('kitchen');
  phone.storage.refuses = () => true;
  phone.app.rewards.markRead('crepes');
  await phone.clock.advance(120_000);
  expect([fault(phone), phone.storage.entries.get('kitchen')]).toEqual(['full', before]);

  phone.storage.refuses = () => false;
  await phone.clock.advance(30_000);
  expect(fault(phone)).toBeNull();
  await phone.relaunch();
  expect(phone.state().progress.eggs).toBe(LATEST.kitchen.progress.eggs + 5);
});

test('a timer that was stopped while that one write failed stays gone', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startCustom('Rice', 5);
  await phone.clock.advance(6000);
  let refusals = 1;
  phone.storage.refuses = () => refusals-- > 0;
  phone.app.timers.move(phone.timers()[0].id, 'stop');
  await settle();
  expect(fault(phone)).toBe('full');

  await phone.clock.advance(120_000);
  await phone.relaunch();
  expect([phone.timers(), standingAlerts(phone), phone.sound.sounding]).toEqual([[], [], false]);
});

test('once reads work again the notice goes, and no alert was cancelled meanwhile', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startCustom('Rice', 600);
  await phone.kill();
  const standing = standingAlerts(phone);
  const { get } = phone.storage;
  phone.storage.get = () => Promise.reject(new Error());
  await phone.launch();
  expect([fault(phone), standingAlerts(phone)]).toEqual(['unreadable', standing]);

  phone.storage.get = get;
  await phone.clock.advance(1000);
  expect([fault(phone), phone.timers()]).toMatchObject([null, [{ label: 'Rice' }]]);
  expect(standingAlerts(phone)).toHaveLength(1);
});

test.each([
  [
    'a quota',
    (phone, key, text, full) =>
      storedText(phone).length + text.length - phone.storage.entries.get(key).length > full,
  ],
  ['a disk', (phone) => phone.photoStore.files.size === 60],
])('an entry can be deleted when %s is full', async (_what, isFull) => {
  const phone = await openQuietly(fullKitchen());
  const { set } = phone.storage;
  const full = storedText(phone).length;
  phone.storage.set = async (key, text) => {
    if (isFull(phone, key, text, full)) throw new Error('The disk is full');
    await set(key, text);
  };
  await phone.app.log.remove((await wholeLog(phone))[0]);
  await settle();
  expect(storedText(phone)).not.toContain('Note 60.');
  expect([phone.photoStore.files.size, fault(phone)]).toEqual([59, null]);
});

test('Reset makes room in full storage', async () => {
  const phone = await openQuietly(fullKitchen());
  const { set, entries } = phone.storage;
  const room = entries.get('kitchen').length;
  phone.storage.set = (key, text) =>
    text.length > room ? Promise.reject(new Error()) : set(key, text);
  phone.app.rewards.markRead('crepes');
  await settle();
  expect(fault(phone)).toBe('full');
  await phone.app.log.resetProgress();
  expect([[...entries.keys()], fault(phone)]).toEqual([['kitchen'], null]);
});

test('nine timers, full storage and one more in each of two tabs: none vanishes', async () => {
  const entries = new Map();
  const first = await launchedPhone({ entries });
  for (let count = 0; count < 9; count++) first.app.timers.startCustom('Pan', 600);
  await settle();
  const tabs = [first, await launchedPhone({ entries, idPrefix: 'tab-2' })];
  for (const tab of tabs) {
    tab.storage.refuses = () => true;
    tab.app.timers.startCustom('One more', 600);
  }
  await settle();
  for (const tab of tabs) tab.storage.refuses = () => false;
  for (const tab of [...tabs, first]) await tab.setInFront(true);
  for (const tab of tabs) expect([tab.timers().length, tab.system.alerts.size]).toEqual([11, 11]);
});

test('two tabs that write at the same moment keep each other’s changes', async () => {
  const entries = new Map();
  const tabs = [
    await launchedPhone({ entries }),
    await launchedPhone({ entries, idPrefix: 'tab-2' }),
  ];
  const [first, second] = tabs;
  first.app.rewards.markRead('crepes');
  second.app.rewards.markRead('pancakes');
  second.app.rewards.markRead('crepes');
  await Promise.all([logDish(first), logDish(second, { recipeId: 'frittata' })]);
  await first.relaunch();
  expect(first.state().progress).toMatchObject({
    eggs: 30,
    recipes: { crepes: { read: true }, pancakes: { read: true } },
  });
  expect(await wholeLog(first)).toMatchObject([{ number: 2 }, { number: 1 }]);
});

test('what names a recipe that a later release has renamed is kept, and is no damage', async () => {
  const text = JSON.stringify(LATEST).replace(/french-toast|shakshuka/g, 'old-$&');
  const { kitchen } = JSON.parse(text);
  const phone = await openQuietly(JSON.parse(text));
  const { timers, progress, drafts } = kitchen;
  expect(phone.state()).toMatchObject({ timers, progress, drafts, losses: [] });
  expect(phone.state().dishes).toEqual({});
  await phone.app.log.save('old-shakshuka');
  expect((await wholeLog(phone)).map(({ recipeId }) => recipeTitle(recipeId))).toEqual([
    'Old shakshuka',
    'Old shakshuka',
    'Old french toast',
  ]);
});
