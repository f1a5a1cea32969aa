import * as v from 'valibot';
import { expect, test } from 'vitest';
import { decode, encode, NewerFormatError } from '@/application/saved/format';
import { add, edit, migrate } from '@/application/saved/migrate';
import { KITCHEN_MIGRATIONS } from '@/application/saved/migrations';
import { findRecipeEntry } from '@/content/recipeIndex';
import { asEntries, LATEST, openQuietly, pageKey, SAMPLES, storedText, wholeLog } from './samples';

test('every format of the main entry has a sample', () => {
  expect(SAMPLES.map(({ kitchen }) => kitchen.version - 1)).toEqual([
    ...KITCHEN_MIGRATIONS.keys(),
    KITCHEN_MIGRATIONS.length,
  ]);
});

test.each(SAMPLES)('the sample of format $kitchen.version opens whole', async (sample) => {
  const phone = await openQuietly(sample);
  expect(await wholeLog(phone)).toEqual([...sample[pageKey(0)].entries].reverse());
  // A field that a migration forgets, or that the latest sample lacks, shows here as a loss.
  expect(phone.state().losses).toEqual([]);
  expect(phone.storage.entries).toEqual(asEntries(sample));
});

test('the latest sample is the state, field for field', async () => {
  const { version: _, ...state } = LATEST.kitchen;
  expect((await openQuietly(LATEST)).state()).toEqual(state);
});

test('format 1 keeps all that it held, and is written as the latest format', async () => {
  const { version: _, lastBoil, dishes, boil, timers, ...held } = SAMPLES[0].kitchen;
  const phone = await openQuietly(SAMPLES[0]);
  expect(phone.state()).toMatchObject({
    ...held,
    timers: timers.map(({ step, ...timer }) => ({
      ...timer,
      stop: step && { step: step.order, round: 1 },
    })),
    boil: { altitudeMetres: boil.altitudeMetres },
    recentPots: [{ size: lastBoil.size, start: lastBoil.start, levels: lastBoil.levels }],
    dishes: {
      'french-toast': {
        ...dishes['french-toast'],
        ticked: { eggs: 4, milk: 4 },
        place: { step: 2, round: 1 },
      },
    },
  });

  phone.app.setSettings({ viewMode: 'detailed' });
  const before = phone.state();
  await phone.relaunch();
  expect(JSON.parse(phone.storage.entries.get('kitchen')).version).toBe(LATEST.kitchen.version);
  expect(phone.state()).toEqual(before);
});

test('format 2 keeps its pot’s finished egg and its question', async () => {
  const { timers, boiledPots } = (await openQuietly(SAMPLES[1])).state();
  expect(boiledPots).toMatchObject([
    { id: timers[0].egg.potId, eggCount: 1, toRate: SAMPLES[1].kitchen.eggToRate },
  ]);
});

test('format 2 keeps its draft, and finishes a Delete that was cut short', async () => {
  const { kitchen } = SAMPLES[1];
  const { id, photoPath } = SAMPLES[1][pageKey(0)].entries[0];
  const trash = [{ id, pageKey: pageKey(0), photoPath }];
  const phone = await openQuietly({
    ...SAMPLES[1],
    kitchen: { ...kitchen, trash },
    'log/notes': {},
  });
  expect(phone.state().drafts).toEqual({
    shakshuka: { ...kitchen.drafts.shakshuka, servings: findRecipeEntry('shakshuka').baseServings },
  });
  expect(storedText(phone)).not.toContain('Brioche');
  expect([...phone.storage.entries.keys()]).toEqual(['kitchen', pageKey(0)]);
});

const link = (order, round = null) => ({ order, action: 'Go on', round });

test.each([
  ['in its first round', { step: 3 }, [[3, link(4)]], '3.1', ['3.1']],
  ['timing its third round', { step: 3, timed: [3, 4, 3, 4] }, [[3, link(4)]], '3.3', ['3.3']],
  ['led to round 2 with no timer', { step: 4, round: 2 }, [[4, link(3, 3)]], '4.2', ['4.2']],
  [
    'after a round’s last alarm',
    { step: 4, timed: [3, 4, 3, 4], upNext: link(3, 3) },
    [],
    '4.2',
    [],
  ],
  ['ahead of its last timer', { step: 3, round: 2, timed: [3] }, [[4, link(3, 2)]], '3.2', ['4.1']],
  [
    'with two batches',
    { step: 4 },
    [
      [4, link(3, 3)],
      [4, link(3, 3)],
    ],
    '4.2',
    ['4.1', '4.2'],
  ],
  ['past its rounds', { step: 5, round: 4, timed: [3, 4] }, [], '5.1', []],
  ['that is only shopped for', { step: null }, [], null, []],
])(
  'pancakes that 1.1.0 left %s open at their step and round',
  async (_, dish, timing, place, stops) => {
    const { kitchen } = SAMPLES[1];
    const timers = timing.map(([order, next], index) => ({
      ...kitchen.timers[1],
      id: `timer-${index}`,
      recipeId: 'pancakes',
      step: { order, servings: 4, next, cookAt: null },
    }));
    const pancakes = {
      ...kitchen.dishes['french-toast'],
      round: 1,
      timed: [],
      upNext: null,
      ...dish,
    };
    const phone = await openQuietly({
      ...SAMPLES[1],
      kitchen: { ...kitchen, timers, dishes: { pancakes } },
    });
    const text = (stop) => stop && `${stop.step}.${stop.round}`;
    expect(text(phone.state().dishes.pancakes.place)).toBe(place);
    expect(phone.timers().map(({ stop }) => text(stop))).toEqual(stops);
    expect(phone.state().losses).toEqual([]);
  },
);

test('a step timer of 1.0.0 that had no dish opens one at its step and servings', async () => {
  const phone = await openQuietly({
    ...SAMPLES[0],
    kitchen: { ...SAMPLES[0].kitchen, dishes: {} },
  });
  expect(phone.state().dishes).toMatchObject({
    'french-toast': { servings: 4, place: { step: 2, round: 1 } },
  });
  expect(phone.state().losses).toEqual([]);
});

test('a migration reaches into lists and records, and steps around damage', () => {
  const stored = { list: [{ n: 1 }, 'bad', { n: 2, twice: 9 }], record: { a: { n: 3 } }, old: 1 };
  const twice = (item) => item.n * 2;
  const steps = [
    add('list.*.twice', twice),
    add('record.*.twice', twice),
    add('missing.*.twice', twice),
    edit('old', () => undefined),
  ];
  expect(migrate(stored, [steps])).toEqual({
    list: [{ n: 1, twice: 2 }, 'bad', { n: 2, twice: 9 }],
    record: { a: { n: 3, twice: 6 } },
  });
});

test('an entry runs only the migrations after its own version, in order', () => {
  const format = {
    migrations: [[edit('n', (n) => Number(n) + 1)], [edit('n', (n) => Number(n) * 10)]],
    schema: v.object({ n: v.number() }),
  };
  const read = (version) => decode(format, JSON.stringify({ version, n: 1 })).content.n;
  expect([read(1), read(2), read(3)]).toEqual([20, 10, 1]);
  expect(() => read(4)).toThrow(NewerFormatError);
  expect(encode(format, { n: 1 })).toBe('{"version":3,"n":1}');
});
