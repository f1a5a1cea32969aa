import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BLANK_STATE } from '@/application/saved/state';
import { fullKitchen, LATEST, openQuietly, pageKey, SAMPLES, wholeLog } from './samples';

const SEED = 20270106;
const REMOVED = Symbol('removed');

/** Wrong types, and values of the right type that only look sound. */
const damage = fc.oneof(
  fc.constantFrom(null, true, false, '', 'x', 0, 6, -1, 1.5, 20000, 1e21, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

const isBranch = (value) => typeof value === 'object' && value !== null;
const pathsIn = (value) =>
  Object.keys(isBranch(value) ? value : {}).flatMap((name) => [
    [name],
    ...pathsIn(value[name]).map((path) => [name, ...path]),
  ]);

function spoil(stored, path, value) {
  const parent = path.slice(0, -1).reduce((branch, name) => branch[name], stored);
  if (value !== REMOVED) parent[path.at(-1)] = value;
  else if (Array.isArray(parent)) parent.splice(Number(path.at(-1)), 1);
  else delete parent[path.at(-1)];
}

/** Checks what stands beside each name on the path. What is under the last one may be lost. */
function expectSurvivors(before, after, [name, ...rest]: string[]) {
  if (Array.isArray(before)) {
    expect(after).toEqual(expect.arrayContaining(before.toSpliced(Number(name), 1)));
    return;
  }
  expect({ ...after, [name]: null }).toEqual({ ...before, [name]: null });
  if (rest.length) expectSurvivors(before[name], after[name], rest);
}

/** The most that damage may cost: one setting, or one item of a list or record. */
function extentOf([field, ...rest]: string[]) {
  if (BLANK_STATE[field] === null) return [field];
  return [field, ...rest.slice(0, field === 'progress' ? 2 : 1)];
}

const visible = ({ logBook: _book, losses: _losses, ...state }) => state;

/** Leaves out what a migration works out from several fields, and so loses with any of them. */
const asStored = ({ boiledPots: _pots, timers, dishes, ...state }) => ({
  dishes: Object.fromEntries(
    Object.entries(dishes).map(([id, dish]) => [id, { ...dish, place: null }]),
  ),
  ...state,
  timers: timers.map(({ listOrder: _order, stop: _stop, ...timer }) => timer),
});

describe.each(SAMPLES)('in format $kitchen.version', (sample) => {
  async function forAnyDamage(paths, check) {
    const whole = await openQuietly(fullKitchen(sample));
    const before = { state: visible(whole.state()), log: await wholeLog(whole) };

    for (const [index, path] of paths.entries()) {
      const property = fc.asyncProperty(damage, async (value) => {
        // A higher version is no damage, and neither is an older one that the entry could be.
        fc.pre(path.at(-1) !== 'version' || typeof value !== 'number' || value < 1);
        const stored = fullKitchen(sample);
        spoil(stored, path, value);
        const phone = await openQuietly(stored);
        await wholeLog(phone);
        await phone.relaunch();
        check(before, { state: visible(phone.state()), log: await wholeLog(phone) }, path);

        expect(phone.photoStore.files.size).toBe(60);
        for (const [key, entry] of Object.entries(stored)) {
          const text = typeof entry === 'string' ? entry : JSON.stringify(entry);
          // The app may write over a main entry that only looks different, such as a new label.
          const mustStay =
            key !== 'kitchen' ||
            (path[0] === key && phone.state().losses.some(({ kind }) => kind !== 'counts'));
          if (mustStay) expect([...phone.storage.entries.values()], key).toContain(text);
        }
      });
      await fc
        .assert(property, { seed: SEED + index, numRuns: 3, examples: [[REMOVED]] })
        .catch((error) => {
          throw new Error(`Damage at ${path.join('.')}`, { cause: error });
        });
    }
  }

  test('damage to any one field of the main entry costs nothing else', () =>
    forAnyDamage(
      pathsIn(sample.kitchen).map((path) => ['kitchen', ...path]),
      (before, after, [, ...path]) => {
        expect(after.log).toEqual(before.log);
        // An older format's field may have moved, and is then checked under its new name.
        if (path[0] === 'version') expect(after.state).toEqual(before.state);
        else if (sample === LATEST || path[0] in LATEST.kitchen) {
          const [was, is] = [before, after].map(({ state }) =>
            sample === LATEST ? state : asStored(state),
          );
          expectSurvivors(was, is, extentOf(path));
        }
      },
    ));

  test('damage to any one page, entry or field of the log costs nothing else', () => {
    const stored = fullKitchen(sample);
    const paths = [0, 2].flatMap((index) =>
      [[], ...pathsIn(stored[pageKey(index)])]
        .filter(([, entry = '0']) => ['0', '9'].includes(entry))
        .map((path) => [pageKey(index), ...path]),
    );
    return forAnyDamage(paths, (before, after, [key, field, entry]) => {
      const { entries } = stored[key];
      const atRisk = field === 'version' ? [] : entry ? [entries[entry]] : entries;
      const others = before.log.filter(({ id }) => !atRisk.some((lost) => lost.id === id));
      expect(after.log.filter(({ id }) => others.some((kept) => kept.id === id))).toEqual(others);
      expect(after.state).toEqual(before.state);
    });
  });

  test('without its main entry the log is whole', () =>
    forAnyDamage([['kitchen']], (before, after) => {
      expect([after.log, after.state.progress.cookCount]).toEqual([before.log, 60]);
    }));
});
