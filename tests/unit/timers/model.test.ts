import assert from 'node:assert/strict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { testPhone } from '../../doubles/testPhone';
import { kitchenModel } from './kitchenModel';
import { unreliableCarrier } from './unreliableCarrier';

const toast = findRecipe('french-toast');
const EGG_SECONDS = [240, 315, 390, 450, 510, 570, 660];
const COUNTDOWN_LIMIT = 5;

const pick = (items, index) => items[index % items.length];

async function openWorld(dice) {
  const carrier = unreliableCarrier(dice, () => phone.clock);
  const phone = testPhone({ carry: carrier.carry });
  phone.system.countdownLimit = COUNTDOWN_LIMIT;
  await phone.launch();
  return {
    phone,
    carrier,
    model: kitchenModel(phone.clock.now),
    formerByToast: new Map(),
    logged: 0,
  };
}

/** Runs `act`, which should start timers of these lengths if they all fit, and else none. */
function start({ phone, model }, lengths, recipeId, act) {
  const fits = model.timers.size + lengths.length <= 10;
  act();
  const started = phone.timers().filter(({ id }) => !model.timers.has(id));
  assert.equal(started.length, fits ? lengths.length : 0);
  started.forEach(({ id }, index) =>
    model.start(id, lengths[index], recipeId, recipeId === 'boiled-eggs'),
  );
}

const ACTIONS = {
  custom: (world, n) =>
    start(world, [1 + (n % 40)], null, () => world.phone.app.timers.startCustom('', 1 + (n % 40))),

  step: (world) =>
    start(world, [toast.steps[1].timerSeconds], toast.id, () =>
      world.phone.app.timers.startStep(toast, toast.steps[1], true),
    ),

  pot(world, n) {
    const lengths = EGG_SECONDS.slice(0, 1 + (n % 5));
    const pot = {
      size: 'M',
      start: 'room',
      altitudeMetres: 0,
      levels: lengths.map((_, index) => index + 1),
    };
    start(world, lengths, 'boiled-eggs', () => world.phone.app.timers.startPot(pot));
  },

  ...Object.fromEntries(
    ['pause', 'resume', 'restart', 'extend', 'stop', 'close'].map((move) => [
      move,
      ({ phone, model, formerByToast }, n) => {
        const [id, former] = pick([...model.timers], n) ?? [];
        if (!id) return;
        phone.app.timers.move(id, move);
        model.move(id, move);
        const offer = phone.undoToast();
        if (!offer || formerByToast.has(offer.id)) return;
        assert.ok(!former.rang && (move === 'restart' || move === 'close'));
        formerByToast.set(offer.id, { id, former });
      },
    ]),
  ),

  undo({ phone, model, formerByToast }, n) {
    const offer = pick(
      phone.toasts().filter(({ undo }) => undo),
      n,
    );
    if (!offer) return;
    const { id, former } = formerByToast.get(offer.id);
    offer.undo();
    if (model.timers.has(id) || model.timers.size < 10) model.timers.set(id, former);
  },

  async finish(world, n) {
    const { phone, model, formerByToast } = world;
    const recipeId = pick([toast.id, 'boiled-eggs'], n);
    if (n % 3) phone.app.timers.stopCooking(recipeId);
    else
      world.logged += Number(
        await phone.app.log.add({ recipeId, servings: 2, note: '', photo: null }),
      );
    model.finish(recipeId);
    assert.ok(
      phone.toasts().every(({ id }) => formerByToast.get(id)?.former.recipeId !== recipeId),
    );
  },

  blink: ({ phone }, n) => phone.clock.advance(n % 400),
  wait: ({ phone }, n) => phone.clock.advance(n * 10),

  async relaunch({ phone, carrier, formerByToast }, n) {
    await phone.kill();
    carrier.cutOff();
    formerByToast.clear();
    await phone.relaunch(n % 2 ? n * 400 : 0);
  },

  async permission({ phone }, n) {
    await phone.setInFront(false);
    phone.system.permission = pick(['granted', 'granted', 'inexact', 'denied'], n);
    await phone.setInFront(true);
  },
};

function checkTimers({ phone, model, logged }) {
  model.catchUp();
  const actual = phone
    .timers()
    .map(({ id, state, endsAt, remainingSec }) => [
      id,
      state,
      endsAt ? Date.parse(endsAt) : remainingSec,
    ]);
  const expected = [...model.timers].map(([id, { state, end, left }]) => [id, state, end ?? left]);
  assert.deepEqual(actual.sort(), expected.sort());
  assert.ok(actual.length <= 10);
  assert.equal(
    phone.sound.sounding,
    expected.some(([, state]) => state === 'ringing'),
  );
  assert.equal(phone.state().progress.eggs, model.boiledRuns * 2 + logged * 10);
}

async function checkSystemOnceSettled(world) {
  const { phone, model, carrier } = world;
  const { system } = phone;
  carrier.failing = false;
  // The longest wait before a retry is 16 s.
  await phone.clock.advance(16_000);
  let rounds = 0;
  do {
    assert.ok(rounds++ < 60, 'The calls never settle');
    system.calls.length = 0;
    await phone.clock.advance(1000);
  } while (system.calls.length > 0);
  checkTimers(world);

  const inState = (...states) =>
    [...model.timers].filter(([, { state }]) => states.includes(state));
  const alerted = system.permission === 'denied' ? [] : inState('running');
  assert.deepEqual(
    system
      .scheduled()
      .map(({ timerId, fireAt }) => [timerId, fireAt])
      .sort(),
    alerted.map(([id, { end }]) => [id, end]).sort(),
  );
  for (const { timerId, fireAt } of system.alerts.values())
    assert.equal(model.timers.get(timerId)?.end, fireAt);

  const order = (end) => end ?? Number.MAX_SAFE_INTEGER;
  const shown = [...system.countdowns.values()];
  const soonestEnds = inState('running', 'paused')
    .map(([, { end }]) => order(end))
    .sort((a, b) => a - b);
  assert.deepEqual(
    shown.map(({ timerId }) => order(model.timers.get(timerId).end)).sort((a, b) => a - b),
    soonestEnds.slice(0, COUNTDOWN_LIMIT),
  );
  assert.equal(new Set(shown.map(({ timerId }) => timerId)).size, shown.length);
  for (const { timerId, endsAt, pausedAt } of shown)
    assert.equal(pausedAt ? null : endsAt, model.timers.get(timerId).end);
}

test(
  '2,000 random sequences leave the system matching the timers',
  { timeout: 300_000 },
  async () => {
    const actions = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(999)), {
      maxLength: 40,
      size: 'max',
    });
    const dice = fc.array(fc.nat(199), { minLength: 7, maxLength: 23 });
    const property = fc.asyncProperty(actions, dice, async (sequence, rolls) => {
      const world = await openWorld(rolls);
      for (const [name, n] of sequence) {
        await ACTIONS[name](world, n);
        checkTimers(world);
      }
      await checkSystemOnceSettled(world);
    });
    const outcome = await fc.check(property, { seed: 2027, numRuns: 2000 });
    expect(
      outcome.failed
        ? `${fc.defaultReportMessage(outcome)}\n${outcome.errorInstance}`
        : outcome.numRuns,
    ).toBe(2000);
  },
);
