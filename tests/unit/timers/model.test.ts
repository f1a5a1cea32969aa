import assert from 'node:assert/strict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { startStep } from '../../doubles/steps';
import { testPhone } from '../../doubles/testPhone';
import { kitchenModel } from './kitchenModel';
import { unreliableCarrier } from './unreliableCarrier';

const toast = findRecipe('french-toast');
const EGG_SECONDS = [240, 315, 390, 450, 510, 570, 660];
const COUNTDOWN_LIMIT = 5;
/** Longer than the longest wait before a retry together with a call that is given up. */
const REST_MS = 21_000;
const RUNS = 1000;

const pick = (items, index) => items[index % items.length];

async function openWorld(dice) {
  const carrier = unreliableCarrier(dice, () => phone.clock);
  const phone = testPhone({ carry: carrier.carry, traits: { hasOneSound: dice[0] % 2 === 0 } });
  phone.system.countdownLimit = COUNTDOWN_LIMIT;
  const omitted = new Set();
  phone.system.omits = (id) => omitted.has(id);
  await phone.launch();
  return {
    phone,
    carrier,
    omitted,
    model: kitchenModel(phone.clock.now),
    formerByOffer: new WeakMap(),
    logged: 0,
  };
}

/** Runs `act`, which should start timers of these lengths if they all fit, and else none. */
function start({ phone, model }, lengths, recipeId, act, isEgg = recipeId === 'boiled-eggs') {
  const fits = model.timers.size + lengths.length <= 10;
  act();
  const started = phone.timers().filter(({ id }) => !model.timers.has(id));
  assert.equal(started.length, fits ? lengths.length : 0);
  started.forEach(({ id }, index) => model.start(id, lengths[index], recipeId, isEgg));
}

/** A list may omit only what the app can know of, and a kill loses what it had not yet stored. */
async function kill({ phone, carrier, omitted }) {
  await phone.kill();
  carrier.cutOff();
  omitted.clear();
}

const ACTIONS = {
  custom: (world, n) =>
    start(world, [1 + (n % 40)], null, () => world.phone.app.timers.startCustom('', 1 + (n % 40))),

  step(world) {
    const isTimed = [...world.model.timers.values()].some(({ recipeId }) => recipeId === toast.id);
    const lengths = isTimed ? [] : [toast.steps[1].timerSeconds];
    start(world, lengths, toast.id, () => startStep(world.phone.app, toast.id, 2));
  },

  pot(world, n) {
    const lengths = EGG_SECONDS.slice(0, 1 + (n % 5));
    const pot = {
      size: 'M',
      start: 'room',
      levels: lengths.map((_, index) => index + 1),
    };
    start(world, lengths, 'boiled-eggs', () => world.phone.app.timers.startPot(pot));
  },

  ...Object.fromEntries(
    ['pause', 'resume', 'restart', 'extend', 'stop', 'close'].map((move) => [
      move,
      ({ phone, model, formerByOffer }, n) => {
        const [id, former] = pick([...model.timers], n) ?? [];
        if (!id) return;
        const earlier = formerByOffer.get(phone.undoOffer(id));
        const message = formerByOffer.get(phone.undoOffer());
        phone.app.timers.move(id, move);
        model.move(id, move);
        const offer = phone.undoOffer(id);
        const isUndoable = former.state !== 'ringing' && (move === 'restart' || move === 'close');
        assert.equal(!!offer && !formerByOffer.has(offer), isUndoable);
        const isAnotherRestart = move === 'restart' && earlier?.move === 'restart';
        const potMates = (message?.timers ?? []).filter(
          ([mate]) => move === 'close' && offer?.timers.some((each) => each.id === mate),
        );
        if (isUndoable)
          formerByOffer.set(
            offer,
            isAnotherRestart ? earlier : { move, timers: [...potMates, [id, former]] },
          );
      },
    ]),
  ),

  undo({ phone, model, formerByOffer }, n) {
    const offer = pick(phone.app.timers.undo.store.getState(), n);
    if (!offer) return;
    const { timers } = formerByOffer.get(offer);
    offer.undo();
    if (new Map([...model.timers, ...timers]).size > 10) return;
    for (const [id, timer] of timers) model.timers.set(id, { ...timer, paid: timer.rang });
  },

  /** Opens the Timers tab, where each Undo stays, or leaves it. */
  cards({ phone }, n) {
    const leave = phone.app.timers.undo.showOnCards();
    if (n % 3 === 0) leave();
  },

  setTime({ phone, model }, n) {
    const [id] = pick([...model.timers], n) ?? [];
    if (!id) return;
    phone.app.timers.edit(id, { label: `Pan ${n}`, secondsLeft: 1 + (n % 300) });
    model.setTime(id, 1 + (n % 300));
  },

  rename({ phone }, n) {
    const timer = pick(phone.timers(), n);
    if (timer) phone.app.timers.edit(timer.id, { label: `Pan ${n}` });
  },

  iceBath: (world) =>
    start(world, [300], 'boiled-eggs', () => world.phone.app.timers.startIceBath('gone'), false),

  async finish(world, n) {
    const { phone, model, formerByOffer } = world;
    const recipeId = pick([toast.id, 'boiled-eggs'], n);
    const timers = [...model.timers].filter(
      ([, each]) => each.recipeId === recipeId && each.state !== 'ringing',
    );
    if (n % 3) phone.app.cooking.stopCooking(recipeId);
    else world.logged += Number(await phone.app.log.save(recipeId));
    model.finish(recipeId);
    const offer = phone.undoOffer();
    if (offer && !formerByOffer.has(offer)) formerByOffer.set(offer, { timers });
  },

  /** The next few reads of storage fail, whatever the cook does meanwhile. */
  async failReads(world, n) {
    const { storage, clock } = world.phone;
    const { get } = storage;
    let failures = 1 + (n % 3);
    storage.get = (key) => (failures-- > 0 ? Promise.reject(new Error('Busy')) : get(key));
    ACTIONS[pick(['custom', 'stop', 'close', 'extend', 'rename'], n)](world, n);
    await clock.advance(4000);
    storage.get = get;
  },

  blink: ({ phone }, n) => phone.clock.advance(n % 400),
  wait: ({ phone }, n) => phone.clock.advance(n * 10),

  async relaunch(world, n) {
    await kill(world);
    await world.phone.relaunch(n % 2 ? n * 400 : 0);
  },

  /** From now on the system's list leaves out this timer's countdown. */
  omit: ({ phone, omitted }, n) => omitted.add(pick(phone.timers(), n)?.liveActivityId),

  /** Stop or +1 min on the lock screen, once that timer has rung, with the app dead. The first reads may fail. */
  async pressWhileDead(world, n) {
    const { phone, model, carrier } = world;
    const [id, timer] = pick([...model.timers], n) ?? [];
    if (!timer?.end) return;
    await kill(world);
    await phone.clock.advance(Math.max(0, timer.end - phone.clock.now()));
    const action = n % 2 ? 'stop' : 'extend';
    let failingReads = n % 3;
    const { get } = phone.storage;
    phone.storage.get = (key) => {
      if (failingReads-- > 0) return Promise.reject(new Error('Busy'));
      phone.storage.get = get;
      model.advanceTimer();
      model.move(id, action);
      return get(key);
    };

    const { failing } = carrier;
    carrier.failing = n % 4 === 0 && failing;
    const answered = await phone.pressWhileDead(id, action);
    if (!carrier.failing) {
      assert.ok(answered, 'The handler never answers');
      const { end } = model.timers.get(id) ?? {};
      const own = [...phone.system.alerts.values()].filter(({ timerId }) => timerId === id);
      assert.deepEqual(
        own.map(({ fireAt }) => fireAt),
        end && phone.system.permission !== 'denied' ? [end] : [],
      );
    }
    carrier.failing = failing;
    await kill(world);
    await phone.launch();
  },

  async permission({ phone }, n) {
    await phone.setInFront(false);
    phone.system.permission = pick(['granted', 'ringerOnly', 'inexact', 'denied'], n);
    await phone.setInFront(true);
  },
};

function checkTimers({ phone, model, logged }) {
  model.advanceTimer();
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

/** Waits for a stretch with no call and no write. Only a timer's reaching zero may delay it. */
async function comeToRest({ phone }) {
  const { system, storage } = phone;
  let stretchesLeft = 4 + 2 * phone.timers().length;
  do {
    assert.ok(stretchesLeft-- > 0, 'Syncing never comes to rest');
    system.calls.length = storage.writes.length = 0;
    await phone.clock.advance(REST_MS);
  } while (system.calls.length + storage.writes.length > 0);
}

async function checkSystemOnceSettled(world) {
  const { phone, model, carrier } = world;
  const { system } = phone;
  carrier.failing = false;
  await comeToRest(world);
  checkTimers(world);

  const inState = (...states) =>
    [...model.timers].filter(([, { state }]) => states.includes(state));
  const alerts = [...system.alerts.values()];
  const ends = alerts.map(({ timerId, fireAt }) => [timerId, fireAt]);
  const wanted = inState('running', 'ringing').map(([id, { end }]) => [id, end]);
  if (system.permission !== 'denied') assert.deepEqual(ends.sort(), wanted.sort());
  for (const { timerId, label } of alerts) {
    const timer = phone.timers().find(({ id }) => id === timerId);
    if (timer.label.startsWith('Pan')) assert.ok(label.startsWith(timer.label));
  }
  for (const { timerId, fireAt } of alerts) assert.equal(model.timers.get(timerId)?.end, fireAt);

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
  for (const { timerId, endsAt, pausedTimeLeft } of shown)
    assert.equal(pausedTimeLeft ? null : endsAt, model.timers.get(timerId).end);
}

test(
  `${RUNS} random sequences leave the system matching the timers, and at rest`,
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
    const outcome = await fc.check(property, { seed: 2027, numRuns: RUNS });
    expect(
      outcome.failed
        ? `${fc.defaultReportMessage(outcome)}\n${outcome.errorInstance}`
        : outcome.numRuns,
    ).toBe(RUNS);
  },
);
