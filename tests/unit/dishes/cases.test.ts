import { expect, test } from 'vitest';
import { dishRoute } from '@/application/dishes';
import { followUpOf } from '@/application/timers/followUp';
import { findRecipe } from '@/content/cookbook';
import { onRoute } from '@/domain/route';
import { settle } from '../../doubles/manualClock';
import { startStep } from '../../doubles/steps';
import { launchedPhone } from '../../doubles/testPhone';

const LONG_MS = 3_600_000;

/** Stops are written "step.round". */
async function cook(id, servings, step = 1, round = 1) {
  const phone = await launchedPhone();
  phone.app.dishes.setServings(id, servings);
  phone.app.cooking.goTo(id, { step, round });
  const now = () => dishRoute(phone.state(), id);
  const text = (stop) => stop && `${stop.step}.${stop.round}`;
  return {
    phone,
    action: (order) => findRecipe(id).steps[order - 1].action,
    place: () => text(now().place),
    next: () => text(onRoute(now().route, now().place, 1)),
    rounds: () => now().place.rounds,
    nextStep: () => phone.app.cooking.nextStep(id),
    time: (order, inRound = undefined) => startStep(phone.app, id, order, inRound)?.id,
    move: (timerId, move) => phone.app.timers.move(timerId, move),
    async alarm(timerId) {
      await settle();
      return [...phone.system.alerts.values()].find((alert) => alert.timerId === timerId).body;
    },
    follow(timerId) {
      const stop = followUpOf(
        phone.state(),
        phone.timers().find((each) => each.id === timerId),
      );
      phone.app.cooking.followAlarm(stop);
    },
  };
}

const rounds = (count, ...steps) =>
  Array.from({ length: count }, (_, index) => steps.map((step) => `${step}.${index + 1}`)).flat();

test.each([
  ['french-omelette', ['1.1', ...rounds(7, 2, 3, 4, 5, 6)]],
  ['poached-eggs', ['1.1', ...rounds(4, 2, 3, 4), '5.1']],
])(
  '%s for 7 by Next step alone has every round, and ends only after the last',
  async (id, stops) => {
    const dish = await cook(id, 7);
    const seen = [dish.place()];
    while (dish.next()) seen.push((dish.nextStep(), dish.place()));
    expect(seen).toEqual(stops);
  },
);

test.each([
  ['run out', ['ring']],
  ['closed early', ['close']],
  ['run twice', ['ring', 'ring']],
  ['never started', []],
])('pancakes for 7 with each timer %s have the same seven rounds', async (_, runs) => {
  const dish = await cook('pancakes', 7, 3);
  const seen = [];
  for (; dish.next(); dish.nextStep()) {
    for (const run of runs) {
      const id = dish.time(parseInt(dish.place()));
      if (run === 'ring') await dish.phone.clock.advance(120_000);
      dish.move(id, run === 'ring' ? 'stop' : 'close');
    }
    seen.push(dish.place());
  }
  expect(seen).toEqual(rounds(7, 3, 4));
});

test('French toast: a soak that is timed while round 1 fries is round 2’s, and skips nothing', async () => {
  const dish = await cook('french-toast', 4, 3);
  const [fry, soak] = [dish.time(3), dish.time(2)];
  expect(await dish.alarm(soak)).toBe(`Next: ${dish.action(3)} · round 2`);
  expect(await dish.alarm(fry)).toBe(`Next: ${dish.action(4)} · round 1`);
  await dish.phone.clock.advance(LONG_MS);
  for (const id of [soak, fry]) dish.move(id, 'stop');
  expect([dish.place(), dish.next()]).toEqual(['3.1', '4.1']);
});

test('Benedict: with the muffins started beside the yolks, the butter is still next', async () => {
  const dish = await cook('eggs-benedict', 2, 2);
  const [yolks] = [dish.time(2), dish.time(4)];
  expect(await dish.alarm(yolks)).toMatch(/^Next: .*butter/);
  await dish.phone.kill();
  await dish.phone.clock.advance(LONG_MS);
  await dish.phone.pressWhileDead(yolks, 'stop');
  await dish.phone.launch();
  expect([dish.place(), dish.next()]).toEqual(['2.1', '3.1']);
});

test.each([1, 2])(
  'shakshuka: after reading %i ahead, the alarm leads to the step after its own',
  async (ahead) => {
    const dish = await cook('shakshuka', 2);
    const id = dish.time(1);
    for (let count = 0; count < ahead; count++) dish.nextStep();
    await dish.phone.clock.advance(LONG_MS);
    dish.follow(id);
    expect([dish.place(), dish.phone.timers()]).toEqual(['2.1', []]);
  },
);

test('an early timer’s alarm says which step it passes over, and can be taken back', async () => {
  const dish = await cook('eggs-benedict', 7, 2);
  const [, muffins] = [dish.time(2), dish.time(4)];
  await dish.phone.clock.advance(120_000);
  const leaveTimers = dish.phone.app.timers.undo.showOnCards();
  dish.follow(muffins);
  leaveTimers();
  expect([dish.place(), dish.phone.message()]).toEqual([
    '5.1',
    `Skipped step 3: ${dish.action(3)}`,
  ]);
  dish.phone.undoOffer().undo();
  expect([dish.place(), dish.phone.timers().length]).toEqual(['2.1', 1]);
});

test('a heading that leaves rounds undone says so, and can be taken back until the next move', async () => {
  const dish = await cook('pancakes', 7, 4, 2);
  const leave = () => dish.phone.app.cooking.followHeading('pancakes', 5);
  leave();
  expect(dish.phone.message()).toBe(`Skipped step 3, round 3: ${dish.action(3)}`);
  dish.phone.undoOffer().undo();
  expect(dish.place()).toBe('4.2');
  leave();
  dish.phone.app.cooking.goTo('pancakes', { step: 4, round: 7 });
  leave();
  expect([dish.phone.undoOffer(), dish.phone.message()]).toEqual([undefined, undefined]);
});

test('Next step stops the place’s own alarm, and no other', async () => {
  const dish = await cook('eggs-benedict', 2, 2);
  const [, muffins] = [dish.time(2), dish.time(4)];
  await dish.phone.clock.advance(LONG_MS);
  dish.nextStep();
  expect(dish.phone.timers()).toMatchObject([{ id: muffins, state: 'ringing' }]);
});

test('another batch that is started and closed gains and loses no round', async () => {
  const dish = await cook('pancakes', 4, 3);
  dish.time(3);
  dish.move(dish.time(3, 2), 'close');
  expect([dish.place(), dish.next(), dish.rounds()]).toEqual(['3.1', '4.1', 4]);
});

test('pancakes for 1 are raised to 4 while the second side runs: its alarm names round 2', async () => {
  const dish = await cook('pancakes', 1, 4);
  const id = dish.time(4);
  expect(await dish.alarm(id)).toBe(`Next: ${dish.action(5)}`);
  dish.phone.app.dishes.setServings('pancakes', 4);
  expect(await dish.alarm(id)).toBe(`Next: ${dish.action(3)} · round 2`);
});

test('pancakes for 4 are lowered to 3 while round 4 is timed: round 3 of 3, and then the serving', async () => {
  const dish = await cook('pancakes', 4, 4, 4);
  const id = dish.time(4);
  dish.phone.app.dishes.setServings('pancakes', 3);
  expect([dish.place(), dish.rounds()]).toEqual(['4.3', 3]);
  expect(await dish.alarm(id)).toBe(`Next: ${dish.action(5)}`);
  expect(dish.time(4)).toBeUndefined();
});

test('boiled eggs: the last alarm of a pot from its step names the ice bath step', async () => {
  const dish = await cook('boiled-eggs', 6, 2);
  dish.phone.app.timers.startPot({ size: 'M', start: 'fridge', levels: [2, 6] }, true);
  const [soft, firm] = dish.phone.timers().map(({ id }) => id);
  expect([await dish.alarm(soft), await dish.alarm(firm)]).toEqual([
    'Straight into the ice bath.',
    'Next: Move the eggs to the ice bath',
  ]);
  expect(dish.place()).toBe('3.1');
  await dish.phone.clock.advance(LONG_MS);
  dish.follow(firm);
  expect([dish.place(), dish.phone.timers()]).toEqual(['4.1', []]);
});

test('boiled eggs: after a plain Stop, the ice bath that Home offers is the dish’s step', async () => {
  const dish = await cook('boiled-eggs', 6, 3);
  const { id, egg } = dish.phone.app.timers.startPot(
    { size: 'M', start: 'room', levels: [3] },
    true,
  );
  await dish.phone.clock.advance(400_000);
  dish.move(id, 'stop');
  const bath = dish.phone.app.timers.startIceBath(egg.potId);
  expect([dish.place(), await dish.alarm(bath.id)]).toEqual(['4.1', 'Next: Peel the eggs']);
  expect(bath.durationSec).toBe(findRecipe('boiled-eggs').steps[3].timerSeconds);
});

test('a pot that is started elsewhere begins no dish', async () => {
  const phone = await launchedPhone();
  const { egg } = phone.app.timers.startPot({ size: 'M', start: 'room', levels: [3] });
  await phone.clock.advance(400_000);
  phone.app.timers.startIceBath(egg.potId);
  expect(phone.state().dishes).toEqual({});
});
