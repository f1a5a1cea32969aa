import fc from 'fast-check';
import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { kitchenModel } from '../unit/timers/kitchenModel';
import { expect, scrollPageTo, test } from './support/heldKitchen';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

const GUARD_MS = 500;
const SAME_SPOT_POINTS = 32;
const MOVES = {
  Pause: 'pause',
  Resume: 'resume',
  Restart: 'restart',
  Close: 'close',
  Stop: 'stop',
  '+1 min': 'extend',
  Undo: 'undo',
};

/** Runs in the page: the timers' buttons, each with its middle and whether a thumb can get at it. */
function buttonsOf(words) {
  const pattern = new RegExp(`^(${words.join('|').replace('+', '\\+')}) (\\w+)$`);
  return [...document.querySelectorAll('button:enabled')].flatMap((button) => {
    const [, word, id] = pattern.exec(button.ariaLabel) ?? [];
    if (!id || !button.checkVisibility()) return [];
    const { left, top, width, height } = button.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    // A browser turns a touch near an edge towards the neighbour, so the thumb needs some room.
    const isInReach = [-12, 12].every((dy) =>
      button.contains(document.elementFromPoint(x, y + dy)),
    );
    return { word, id, x, y, isInReach };
  });
}

/** Runs in the page, and waits for the writes that are under way. */
async function storedTimers() {
  for (let turn = 0; turn < 3; turn++) await navigator.locks.request('kitchen', () => {});
  return JSON.parse(localStorage.kitchen).timers.map(({ id, state, endsAt, remainingSec }) => [
    id,
    state,
    endsAt ? Date.parse(endsAt) : remainingSec,
  ]);
}

/** Opens `path` with these timers, and gives a thumb that aims one tap ahead and a model of what it does. */
async function hurriedCook({ page, cook }, path, secondsLeft, words) {
  await cook.holdClock();
  let now = await page.evaluate(() => Date.now());
  const model = kitchenModel(() => now);
  const timers = Object.entries(secondsLeft).map(([id, seconds]) => {
    model.start(id, seconds, null, false);
    const run = {
      durationSec: seconds,
      runSec: seconds,
      endsAt: new Date(now + seconds * 1000).toISOString(),
    };
    return storedTimer(
      id,
      id,
      seconds,
      id === 'Soak' ? { ...run, recipeId: 'french-toast', step: { order: 2, servings: 2 } } : run,
    );
  });
  await cook.store(storedKitchen({ timers }));
  await page.goto(path);
  await expect(cook.countdowns().first()).toBeVisible();

  const look = () => page.evaluate(buttonsOf, words);
  const expected = () =>
    [...model.timers].map(([id, { state, end, left }]) => [id, state, end ?? left]).sort();
  const undos = new Map();
  const counts = { counted: 0, guarded: 0 };
  let [aims, last, barMovedAt] = [await look(), { at: -Infinity, x: 0, y: 0, name: '' }, -Infinity];

  function apply(id, move) {
    const [former, undo] = [model.timers.get(id), undos.get(id)];
    undos.delete(id);
    if (move === 'undo') model.timers.set(id, undo.former);
    else model.move(id, move);
    if (move === 'close' || move === 'restart')
      undos.set(id, undo?.move === move ? undo : { move, former });
    if (former?.state === 'ringing') undos.delete(id);
    model.advanceTimer();
  }
  const ringing = () => [...model.timers].filter(([, { state }]) => state === 'ringing');

  return {
    counts,
    async scrollTo(top) {
      await scrollPageTo(cook.button('Add timer'), top);
      aims = await look();
    },

    async touch(gapMs, choice) {
      await page.clock.runFor(gapMs);
      now += gapMs;
      for (const [id, { state, end }] of model.timers) {
        if (state !== 'running' || end > now) continue;
        barMovedAt = Math.max(barMovedAt, end);
        undos.delete(id);
      }
      model.advanceTimer();

      const present = await look();
      const possible = aims.filter(
        (aim) =>
          aim.isInReach && present.some(({ word, id }) => word === aim.word && id === aim.id),
      );
      aims = present;
      if (possible.length === 0) return;
      const { word, id, x, y } = possible[choice % possible.length];
      const name = `${word} ${id}`;
      const [untouched, ringingBefore] = [expected(), ringing().length];
      await page.touchscreen.tap(x, y);
      const actual = (await page.evaluate(storedTimers)).sort();

      const isSameSpot =
        now - last.at < GUARD_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT_POINTS;
      const isSecondTouch = isSameSpot && !(word === '+1 min' && name === last.name);
      const mayHaveMoved = now - barMovedAt < GUARD_MS && word === 'Stop';
      if (isSecondTouch || (mayHaveMoved && JSON.stringify(actual) === JSON.stringify(untouched))) {
        counts.guarded++;
      } else {
        apply(id, MOVES[word]);
        last = { at: now, x, y, name };
        counts.counted++;
      }
      if (ringing().length !== ringingBefore) barMovedAt = now;
      expect(actual, `${name}, ${gapMs} ms after the last touch`).toEqual(expected());
    },
  };
}

/** Half of the gaps are short enough to meet a guard. */
const touches = (seed, numRuns) =>
  fc.sample(
    fc.noBias(
      fc.tuple(
        fc.oneof(fc.integer({ min: 300, max: 700 }), fc.integer({ min: 700, max: 3000 })),
        fc.nat(999),
      ),
    ),
    { seed, numRuns },
  );

for (const [width, height] of [
  [390, 844],
  [375, 667],
  [320, 568],
]) {
  for (const hasBanner of [false, true]) {
    test.describe(`a hurried thumb at ${width}×${height}${hasBanner ? ' under the banner' : ''}`, () => {
      test.use({ viewport: { width, height }, permissions: hasBanner ? [] : ['notifications'] });
      const seed = width + Number(hasBanner);

      test('on Timers does what it was aimed at, and nothing to any other timer', async ({
        page,
        cook,
      }) => {
        const timers = { Tea: 4, Rice: 9, Soak: 6, Stock: 14, Beans: 11, Bread: 25 };
        const thumb = await hurriedCook({ page, cook }, '/timers', timers, Object.keys(MOVES));
        await expect(cook.text(/no alert will fire/i)).toHaveCount(Number(hasBanner));
        for (const [index, [gapMs, choice]] of touches(seed, 60).entries()) {
          if (index % 12 === 11) await thumb.scrollTo(choice % 700);
          await thumb.touch(gapMs, choice);
        }
        expect(thumb.counts.counted).toBeGreaterThan(15);
      });

      for (const [name, path, words] of [
        ['Home', '/', ['Stop']],
        ['a dial', '/timers/Bread', ['Stop', 'Pause', 'Resume', 'Restart', '+1 min']],
      ]) {
        test(`on ${name} stops the alarms that it was aimed at`, async ({ page, cook }) => {
          const timers = { Tea: 2, Rice: 2, Soak: 3, Stock: 7, Beans: 8, Bread: 600 };
          const thumb = await hurriedCook({ page, cook }, path, timers, words);
          for (const [gapMs, choice] of touches(seed, 20)) await thumb.touch(gapMs, choice);
          expect(thumb.counts.counted).toBeGreaterThan(4);
        });
      }
    });
  }
}
