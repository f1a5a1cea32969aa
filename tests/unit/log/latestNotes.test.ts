import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testPhone } from '../../doubles/testPhone';
import { storedKitchen } from '../../fixtures/kitchens';
import { fullKitchen, logDish, openQuietly, pageKey, SAMPLES, wholeLog } from '../storage/samples';

async function noteOn({ app }, recipeId) {
  await app.log.latestNotes.load(recipeId);
  return app.log.latestNotes.store.getState()[recipeId]?.note;
}

/** 2,000 entries as 1.0.0 stored them. Only the very first is of a frittata. */
function phoneWithLongLog() {
  const stored = storedKitchen({ logs: 2000 });
  stored[1].value = stored[1].value.replace('french-toast', 'frittata');
  const phone = testPhone({ entries: new Map(stored.map(({ name, value }) => [name, value])) });
  const pagesRead = [];
  const { get } = phone.storage;
  phone.storage.get = (key) => (/^log\/.+\/\d+$/.test(key) && pagesRead.push(key), get(key));
  return { phone, pagesRead };
}

test('opening a recipe reads at most two pages of 80, and only the first launch reads them all', async () => {
  const { phone, pagesRead } = phoneWithLongLog();
  phone.load();
  await phone.app.open();
  await noteOn(phone, 'frittata');
  expect(pagesRead).toEqual([pageKey(79)]);
  await phone.app.log.sweep();
  expect(await noteOn(phone, 'frittata')).toMatch(/^Dish 1\./);

  pagesRead.length = 0;
  await phone.relaunch();
  expect(await noteOn(phone, 'frittata')).toMatch(/^Dish 1\./);
  expect(await noteOn(phone, 'meringues')).toBeUndefined();
  expect(new Set(pagesRead)).toEqual(new Set([pageKey(79), pageKey(0)]));
});

test.each(['{"cut', '{"version":1,"pages":7}', '{"version":99}'])(
  'an index of %s costs no note',
  async (index) => {
    const stored = fullKitchen();
    stored[pageKey(0)].entries[0].recipeId = 'frittata';
    const phone = await openQuietly({ ...stored, 'log/notes': index });
    expect([await noteOn(phone, 'frittata'), phone.state().losses]).toEqual(['Note 1.', []]);
  },
);

test('a note on a page that comes back is found', async () => {
  const stored = fullKitchen(SAMPLES[0]);
  const [first] = stored[pageKey(0)].entries.splice(0, 1);
  const phone = await openQuietly(stored);
  const page = { version: 1, entries: [{ ...first, recipeId: 'frittata' }] };
  phone.storage.entries.set(`set-aside/1/${pageKey(0)}`, JSON.stringify(page));
  await phone.relaunch();
  expect(await noteOn(phone, 'frittata')).toBe('Note 1.');
});

test('after any saves, deletes and resets, a recipe’s note is its newest one in the log', () => {
  const recipeIds = ['crepes', 'frittata', 'french-toast'];
  const actions = {
    note: (phone, n) => logDish(phone, { recipeId: recipeIds[n % 3], note: `New ${n}` }),
    relaunch: (phone) => phone.relaunch(),
    reset: ({ app }, n) => n % 4 || app.log.resetProgress(),
    async fillPage({ app }, n) {
      for (let count = 0; count < 25; count++) {
        await app.log.add({ recipeId: recipeIds[n % 3], servings: 2 });
      }
    },
    async remove(phone, n) {
      const noted = (await wholeLog(phone)).filter(({ note }) => note)[n % 2];
      if (noted) await phone.app.log.remove(noted);
    },
  };
  const script = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(99)));
  const property = fc.asyncProperty(fc.boolean(), script, async (isMainEntryLost, steps) => {
    const stored = fullKitchen(SAMPLES[0]);
    const phone = await openQuietly(isMainEntryLost ? { ...stored, kitchen: '' } : stored);
    for (const [action, n] of steps) {
      await actions[action](phone, n);
      const log = await wholeLog(phone);
      for (const id of recipeIds) {
        const newest = log.find(({ recipeId, note }) => recipeId === id && note);
        expect(await noteOn(phone, id)).toBe(newest?.note);
      }
    }
  });
  return fc.assert(property, { seed: 20270106, numRuns: 30 });
});
