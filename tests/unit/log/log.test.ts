import { expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { startStep } from '../../doubles/steps';
import { launchedPhone } from '../../doubles/testPhone';
import { logDish } from '../storage/samples';

const photo = 'file:///cache/composite.jpg';
const toast = { recipeId: 'french-toast', servings: 3 };

async function shownEntries({ app }) {
  await app.log.view.loadNewest();
  return app.log.view.store.getState().entries;
}

test('acceptance 10: Framed photo, with saving to Photos refused', async () => {
  const phone = await launchedPhone();
  phone.photoLibrary.save = async () => 'denied';
  await logDish(phone, { photo });
  expect(Object.values(phone.app.drafts.libraryOutcomes.getState())).toEqual(['denied']);
  await phone.relaunch();
  const [entry] = await shownEntries(phone);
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
  await phone.app.log.remove((await shownEntries(phone))[1]);
  await phone.relaunch();
  expect(await shownEntries(phone)).toMatchObject([{ note: 'Kept' }]);
  expect([phone.photoStore.files.size, phone.state().progress.eggs]).toEqual([0, 20]);
});

test.each(['log/', 'kitchen'])(
  'a save that fails at %s changes nothing, and can be repeated',
  async (prefix) => {
    const phone = await launchedPhone();
    const recipe = findRecipe('french-toast');
    startStep(phone.app, recipe.id, 2);
    await phone.app.drafts.attachPhoto(recipe.id, photo, 'nest');
    await phone.relaunch();

    phone.storage.refuses = (key) => key.startsWith(prefix);
    expect(await phone.app.log.add(toast)).toBe(false);
    expect([
      await shownEntries(phone),
      phone.state().progress.eggs,
      phone.timers().length,
      [...phone.photoStore.files.keys()],
    ]).toEqual([[], 0, 1, [phone.state().drafts[recipe.id].photo.name]]);

    phone.storage.refuses = () => false;
    expect(await phone.app.log.add(toast)).toBe(true);
    expect([
      (await shownEntries(phone)).length,
      phone.state().progress.eggs,
      phone.timers().length,
    ]).toEqual([1, 10, 0]);
  },
);

test('2,000 logs with the heaviest notes stay far under 2 MB an entry, and open by the page', async () => {
  const phone = await launchedPhone();
  const note = '👩🏽‍❤️‍💋‍👨🏿'.repeat(200);
  for (let count = 0; count < 2000; count++) await logDish(phone, { note, photo: null });
  await phone.relaunch();
  const largest = Math.max(
    ...[...phone.storage.entries.values()].map((text) => Buffer.byteLength(text)),
  );
  expect(largest).toBeLessThan(250_000);

  expect(await shownEntries(phone)).toHaveLength(25);
  await phone.app.log.view.loadOlder();
  expect((await shownEntries(phone)).map(({ number }) => number)).toEqual(
    Array.from({ length: 50 }, (_, index) => 2000 - index),
  );
});

test.each(['list', 'remove'])(
  'a photo folder that is slow to %s holds up no other write',
  async (call) => {
    const phone = await launchedPhone();
    await logDish(phone, { photo });
    const answer = phone.photoStore[call];
    phone.photoStore[call] = () => new Promise(() => {});
    void phone.app.log.remove((await shownEntries(phone))[0]);
    void phone.app.log.sweep();
    phone.app.timers.startCustom('Rice', 600);
    await phone.kill();
    phone.photoStore[call] = answer;
    await phone.launch();
    expect(phone.timers()).toMatchObject([{ label: 'Rice' }]);
  },
);

test('a reset clears progress, log and photos, and leaves timers and settings', async () => {
  const phone = await launchedPhone();
  phone.app.setSettings({ viewMode: 'compact' });
  phone.app.timers.startCustom('Rice', 600);
  phone.app.rewards.markRead('crepes');
  await logDish(phone, { photo, note: 'Private' });
  await phone.app.log.resetProgress();

  expect(await shownEntries(phone)).toEqual([]);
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
