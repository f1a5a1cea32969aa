import assert from 'node:assert/strict';
import fc from 'fast-check';
import { test } from 'vitest';
import { dishRoute } from '@/application/dishes';
import { followUpOf } from '@/application/timers/followUp';
import { originText } from '@/application/timers/wording';
import { recipes } from '@/content/cookbook';
import { SERVING_COUNTS } from '@/domain/recipe';
import { nearestStop, onRoute, stopToTime } from '@/domain/route';
import { pageOf } from '../../../scripts/content/pages';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

const pick = (items, index) => items[index % items.length];
const plain = (stop) => stop && { step: stop.order ?? stop.step, round: stop.round };

/**
 * What should hold, worked out from the recipe's printed pages and none of the route's code. Those
 * pages are the ones whose amounts tests/unit/scaling/rounds.test.ts adds up.
 */
function expectations(recipe, servings) {
  const pages = SERVING_COUNTS.map((count) => pageOf(recipe, count, 'metric').stops);
  const model = {
    servings,
    place: null,
    timers: new Map(),
    stops: () => pages[model.servings - 1],
    on: (noted) =>
      noted &&
      model.stops().findLast(({ order, round }) => order === noted.step && round <= noted.round),
    after: (noted, count = 1) => model.stops()[model.stops().indexOf(model.on(noted)) + count],
    timersAt: (noted) =>
      [...model.timers].filter(([, each]) => model.on(each) === model.on(noted)).map(([id]) => id),
    nearest(step) {
      const place = model.on(model.place);
      const all = model.stops().filter(({ order }) => order === step);
      if (place?.rounds.count > 1 && all.length > 1) return all[place.round - 1];
      return place?.order > step ? all.at(-1) : all[0];
    },
    toTime(step) {
      const place = model.on(model.place);
      const isBehind = place?.rounds.count > 1 && step < place.order;
      return isBehind ? model.on({ step, round: place.round + 1 }) : model.nearest(step);
    },
  };
  return model;
}

const timerOf = ({ phone }, n) => pick(phone.timers(), n);

function goTo(world, stop, expected, act = () => world.phone.app.cooking.goTo(world.id, stop)) {
  assert.deepEqual(plain(stop), plain(expected));
  if (!stop) return;
  undoably(world, act, true);
  world.model.place = plain(stop);
}

function start({ phone, model, id }, expected, moves) {
  const stop = plain(expected);
  const fits = model.timersAt(stop).length === 0 && model.timers.size < 10;
  const timer = phone.app.cooking.startStep(id, stop, expected.timer);
  assert.equal(!!timer, fits);
  if (!timer) return;
  if (moves && model.timersAt(model.place).length === 0) model.place = stop;
  model.timers.set(timer.id, stop);
}

/** Does `act`, and notes what an Undo of it should bring back. */
function undoably({ phone, model, snapshots }, act, withDish) {
  const before = { ...model, timers: new Map(model.timers), withDish };
  act();
  const offer = phone.undoOffer();
  if (offer && !snapshots.has(offer)) snapshots.set(offer, before);
}

const ACTIONS = {
  nextStep({ phone, model, id }) {
    const next = model.after(model.place);
    const ringing = phone.timers().filter(({ state }) => state === 'ringing');
    phone.app.cooking.nextStep(id);
    if (!next) return;
    for (const own of model.timersAt(model.place)) {
      if (ringing.some((timer) => timer.id === own)) model.timers.delete(own);
    }
    model.place = plain(next);
  },

  previousStep(world) {
    const { route, place } = world.now();
    if (place) goTo(world, onRoute(route, place, -1), world.model.after(world.model.place, -1));
  },

  heading(world, n) {
    const { route, place } = world.now();
    const { order } = pick(world.recipe.steps, n);
    const stop = nearestStop(route, place, order);
    const follow = () => world.phone.app.cooking.followHeading(world.id, order);
    if (order !== place?.step) goTo(world, stop, world.model.nearest(order), follow);
  },

  roundStepper(world, n) {
    const { place } = world.now();
    const round = place?.round + (n % 2 ? 1 : -1);
    const stop = world.model
      .stops()
      .find((each) => each.order === place?.step && each.round === round);
    goTo(world, plain(stop), stop);
  },

  startTimer(world, n) {
    const order = pick(
      world.model.stops().filter(({ timer }) => timer),
      n,
    )?.order;
    if (!order) return;
    const { route, place } = world.now();
    assert.deepEqual(plain(stopToTime(route, place, order)), plain(world.model.toTime(order)));
    start(world, world.model.toTime(order), true);
  },

  anotherBatch(world, n) {
    const { model } = world;
    const own = model.toTime(timerOf(world, n)?.stop.step);
    if (!own || model.timersAt(plain(own)).length === 0) return;
    const later = model
      .stops()
      .find(
        (each) =>
          each.order === own.order && each.round > own.round && !model.timersAt(plain(each)).length,
      );
    if (later) start(world, later, false);
  },

  close(world, n) {
    const { id } = timerOf(world, n) ?? {};
    undoably(world, () => world.phone.app.timers.move(id, 'close'), false);
    world.model.timers.delete(id);
  },

  restart: (world, n) =>
    undoably(world, () => world.phone.app.timers.move(timerOf(world, n)?.id, 'restart'), false),
  extend: (world, n) => world.phone.app.timers.move(timerOf(world, n)?.id, 'extend'),

  followAlarm(world, n) {
    const { phone, model } = world;
    const timer = pick(
      phone.timers().filter(({ state }) => state === 'ringing'),
      n,
    );
    if (!timer) return;
    const followUp = followUpOf(phone.state(), timer);
    if (!followUp) phone.app.timers.move(timer.id, 'stop');
    const follow = () => phone.app.cooking.followAlarm(followUp);
    goTo(world, plain(followUp ?? undefined), model.after(model.timers.get(timer.id)), follow);
    model.timers.delete(timer.id);
  },

  async stopOnLockScreen(world, n) {
    const { phone, model } = world;
    const timer = timerOf(world, n);
    if (!timer) return;
    await phone.kill();
    await phone.clock.advance(Math.max(0, Date.parse(timer.endsAt) - phone.clock.now()));
    await phone.pressWhileDead(timer.id, 'stop');
    await phone.launch();
    model.timers.delete(timer.id);
  },

  servings({ phone, model, id }, n) {
    model.servings = pick(SERVING_COUNTS, n);
    phone.app.dishes.setServings(id, model.servings);
  },

  stopCooking(world, n) {
    const { phone, model, id, recipe } = world;
    if (n % 3) return;
    undoably(world, () => phone.app.cooking.stopCooking(id), true);
    Object.assign(model, { servings: recipe.baseServings, place: null, timers: new Map() });
  },

  undo({ phone, model, snapshots }) {
    const offer = phone.undoOffer();
    if (!offer) return;
    const { timers, servings, place, withDish } = snapshots.get(offer);
    offer.undo();
    if (phone.undoOffer() === offer) return;
    for (const { id } of offer.timers) model.timers.set(id, timers.get(id));
    if (withDish) Object.assign(model, { servings, place });
  },

  wait: ({ phone }, n) => phone.clock.advance(n * 300),
  relaunch: ({ phone }, n) => phone.relaunch(n * 1000),
};

function expectAgreement({ phone, model, recipe, now }) {
  const state = phone.state();
  const { route, place } = now();
  const inRound = (stop, joint) => (stop.rounds.count > 1 ? `${joint}round ${stop.round}` : '');
  const named = (stop) => stop && [plain(stop), stop.rounds.count ?? stop.rounds, stop.action];
  assert.deepEqual(route.map(named), model.stops().map(named));
  // What the card and the chip are drawn from, and then the dock.
  assert.deepEqual(named(place), named(model.on(model.place) ?? undefined));
  assert.deepEqual(named(onRoute(route, place, 1)), named(model.after(model.place)));

  assert.deepEqual(state.timers.map((timer) => timer.id).sort(), [...model.timers.keys()].sort());
  for (const timer of state.timers) {
    const [own, next] = [
      model.on(model.timers.get(timer.id)),
      model.after(model.timers.get(timer.id)),
    ];
    assert.equal(
      originText(state, timer),
      `${recipe.title}, step ${own.order}${inRound(own, ', ')}`,
    );
    if (timer.state !== 'running') continue;
    assert.deepEqual(
      phone.system.scheduled().flatMap(({ timerId, body }) => (timerId === timer.id ? body : [])),
      [next ? `Next: ${next.action}${inRound(next, ' · ')}` : 'Time is up.'],
    );
  }
}

test.each(recipes.map((recipe, index) => [recipe.id, recipe, index]))(
  'a careless cook never makes %s disagree with its route, at any count',
  async (id, recipe, index) => {
    const names = [...Object.keys(ACTIONS), 'nextStep', 'nextStep', 'startTimer', 'startTimer'];
    const actions = fc.array(fc.tuple(fc.constantFrom(...names), fc.noBias(fc.nat(999))), {
      minLength: 1,
      maxLength: 50,
      size: 'max',
    });
    for (const servings of SERVING_COUNTS) {
      const blank = expectations(recipe, servings);
      const property = fc.asyncProperty(actions, async (sequence) => {
        const phone = await launchedPhone();
        const model = Object.assign(blank, { servings, place: null, timers: new Map() });
        const now = () => dishRoute(phone.state(), id);
        const world = { phone, model, id, recipe, now, snapshots: new WeakMap() };
        phone.app.dishes.setServings(id, servings);
        for (const [name, n] of sequence) {
          await ACTIONS[name](world, n);
          await settle();
          expectAgreement(world);
        }
      });
      await fc.assert(property, { seed: index * 8 + servings, numRuns: recipe.rounds ? 6 : 2 });
    }
  },
);
