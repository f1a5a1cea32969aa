import { describe, expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { linkTo, roundAt, roundToTime } from '@/domain/dish';
import { coversAmount } from '@/domain/scaling/quantity';
import { settle } from '../../doubles/manualClock';
import { startStep, stepsOf } from '../../doubles/steps';
import { launchedPhone } from '../../doubles/testPhone';

const HOUR = 3_600_000;
const TOAST = 'french-toast';
const steps = stepsOf(TOAST);

async function cooking(servings = 2) {
  const phone = await launchedPhone();
  phone.app.dishes.setServings(TOAST, servings);
  phone.app.dishes.setTicked(TOAST, 'milk', true);
  return Object.assign(phone, { dish: () => phone.state().dishes[TOAST] });
}

async function alertBodies(phone) {
  await settle();
  return phone.system.scheduled().map(({ body }) => body);
}

describe('an idle dish', () => {
  test('loses its step after 12 hours, and its servings and ticks after 7 days', async () => {
    const phone = await cooking(5);
    phone.app.dishes.goToStep(TOAST, linkTo(steps, 3));
    await phone.relaunch(12 * HOUR - 1);
    expect(phone.dish().step).toBe(3);
    await phone.relaunch(1);
    expect(phone.dish().step).toBeNull();
    await phone.relaunch(156 * HOUR - 1);
    expect(phone.dish()).toMatchObject({ servings: 5, ticked: { milk: 5 } });
    await phone.relaunch(1);
    expect(phone.dish()).toBeUndefined();
  });

  test('is not idle while its timer is active, nor right after', async () => {
    const phone = await cooking();
    const { id } = startStep(phone.app, TOAST, 2);
    await phone.relaunch(13 * HOUR);
    phone.app.timers.move(id, 'stop');
    await phone.relaunch();
    expect(phone.dish().step).toBe(2);
  });
});

describe('a step’s alarm', () => {
  test('names its dish and what comes next, and leads there after a Stop on the lock screen', async () => {
    const phone = await cooking();
    const { id } = startStep(phone.app, TOAST, 2);
    await settle();
    expect(phone.system.scheduled()).toMatchObject([
      { label: `${steps[1].timer.label} · French toast`, body: `Next: ${steps[2].action}` },
    ]);
    await phone.kill();
    await phone.clock.advance(HOUR);
    await phone.pressWhileDead(id, 'stop');
    await phone.relaunch();
    expect(phone.dish()).toMatchObject({ step: 2, upNext: { order: 3, round: null } });
  });

  test('follows a cook who has gone on, and one who has come back', async () => {
    const phone = await cooking();
    startStep(phone.app, TOAST, 2);
    for (const [order, next] of [
      [4, 4],
      [1, 3],
    ]) {
      phone.app.dishes.goToStep(TOAST, linkTo(steps, order));
      expect(await alertBodies(phone)).toEqual([`Next: ${steps[next - 1].action}`]);
    }
  });

  test('leads to another round for as long as any remain', async () => {
    const phone = await cooking(6);
    const { count, firstStep, lastStep } = stepsOf(TOAST, 6)[1].rounds;
    const leads = [];
    for (let round = 1; round <= count; round++) {
      const { id } = startStep(phone.app, TOAST, lastStep);
      await phone.clock.advance(600_000);
      phone.app.timers.move(id, 'stop');
      leads.push([phone.dish().upNext.order, phone.dish().upNext.round]);
    }
    expect(leads).toEqual([
      [firstStep, 2],
      [firstStep, 3],
      [lastStep + 1, null],
    ]);
  });

  test('does not lead back to a round that the cook has begun', async () => {
    const phone = await cooking(6);
    const { firstStep, lastStep } = stepsOf(TOAST, 6)[1].rounds;
    startStep(phone.app, TOAST, lastStep);
    phone.app.dishes.goToStep(TOAST, linkTo(steps, firstStep, 2));
    phone.app.dishes.goToStep(TOAST, linkTo(steps, firstStep + 1));
    expect(await alertBodies(phone)).toEqual([`Next: ${steps[firstStep].action}`]);
    await phone.relaunch();
    expect(roundAt(phone.dish(), stepsOf(TOAST, 6)[firstStep], [lastStep])).toBe(2);
  });

  test('does not count a Restart as a round', async () => {
    const phone = await cooking(6);
    const { lastStep } = stepsOf(TOAST, 6)[1].rounds;
    const { id } = startStep(phone.app, TOAST, lastStep);
    for (const move of ['restart', 'stop']) {
      await phone.clock.advance(600_000);
      phone.app.timers.move(id, move);
    }
    expect(startStep(phone.app, TOAST, lastStep).step.next.round).toBe(3);
  });

  test('counts another batch as a round', async () => {
    const phone = await cooking(4);
    const { lastStep } = stepsOf(TOAST, 4)[1].rounds;
    for (const anotherBatch of [false, true]) startStep(phone.app, TOAST, lastStep, anotherBatch);
    const body = `Next: ${steps[lastStep].action}`;
    expect(await alertBodies(phone)).toEqual([body, body]);
  });
});

describe('Stop cooking', () => {
  test('is undone whole, with its alerts', async () => {
    const phone = await cooking(6);
    for (const order of [2, 3, 4]) startStep(phone.app, TOAST, order);
    const ends = () => phone.timers().map(({ id, endsAt }) => [id, endsAt]);
    const before = [ends(), phone.dish()];
    phone.app.timers.stopCooking(TOAST);
    await phone.clock.advance(9000);
    expect([phone.timers(), phone.dish(), phone.system.alerts.size]).toEqual([[], undefined, 0]);
    phone.undoOffer().undo();
    expect([ends(), phone.dish()]).toEqual(before);
    expect(await alertBodies(phone)).toHaveLength(3);
  });

  test('cannot be undone once the dish is logged', async () => {
    const phone = await cooking();
    phone.app.timers.stopCooking(TOAST);
    await phone.app.log.add({ recipeId: TOAST, servings: 2 });
    expect(phone.undoOffer()).toBeUndefined();
  });
});

test('a step after the rounds is in none of them', () => {
  const [, soak, ...rest] = stepsOf(TOAST, 6);
  const dish = { round: 3, timed: [] };
  expect([roundToTime(dish, soak), roundToTime(dish, rest.at(-1))]).toEqual([3, 1]);
});

test.each([
  ['eggs', 3, 8, false],
  ['eggs', 3, 3, true],
  ['eggs', 3, 1, true],
])('%s ticked for %i are enough for %i: %s', (key, had, wanted, isEnough) => {
  expect(coversAmount(findRecipe(TOAST), key, had, wanted)).toBe(isEnough);
});
