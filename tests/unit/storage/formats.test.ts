import * as v from 'valibot';
import { expect, test } from 'vitest';
import { decode, encode, NewerFormatError } from '@/application/saved/format';
import { add, edit, migrate } from '@/application/saved/migrate';
import { KITCHEN_MIGRATIONS } from '@/application/saved/migrations';
import { asEntries, LATEST, openQuietly, pageKey, SAMPLES, wholeLog } from './samples';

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
  const { version: _, lastBoil, dishes, boil, ...held } = SAMPLES[0].kitchen;
  const phone = await openQuietly(SAMPLES[0]);
  expect(phone.state()).toMatchObject({
    ...held,
    boil: { altitudeMetres: boil.altitudeMetres },
    recentPots: [{ size: lastBoil.size, start: lastBoil.start, levels: lastBoil.levels }],
    dishes: { 'french-toast': { ...dishes['french-toast'], ticked: { eggs: 4, milk: 4 } } },
    logLength: 3,
  });

  phone.app.setSettings({ viewMode: 'detailed' });
  const before = phone.state();
  await phone.relaunch();
  expect(JSON.parse(phone.storage.entries.get('kitchen')).version).toBe(LATEST.kitchen.version);
  expect(phone.state()).toEqual(before);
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
