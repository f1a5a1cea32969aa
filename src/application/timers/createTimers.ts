import { findRecipeEntry, recipeTitle } from '@/content/recipeIndex';
import { firstFree, potKey, type Pot } from '@/domain/boil/pot';
import { linkAfter, roundToTime } from '@/domain/dish';
import { withLatest } from '@/domain/recent';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import { advanceTimer, setTimeLeft, type Move } from '@/domain/timers/moves';
import {
  isForStep,
  startTimer,
  type CustomTimer,
  type Timer,
  type TimerPlan,
} from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';
import { moveToStep, servingsOf } from '../dishes';
import type { Rewards } from '../rewards';
import type { Change, SavedState } from '../saved/state';
import { applyMove, finishDish, mapTimers, type Outcome } from './changes';
import { createLimit } from './limit';
import { customPlan, iceBathPlan, potPlans } from './plans';
import type { Ticker } from './ticker';
import { createUndoOffers } from './undoOffers';
import { customLabel, numbered } from './wording';

const RECENT_POTS = 3;
const RECENT_TIMERS = 4;

const customKey = ({ label, durationSec }: CustomTimer) => `${durationSec} ${label.toLowerCase()}`;

export type Timers = ReturnType<typeof createTimers>;

/** What a cook does to timers. These only change state; the system's alerts follow from it. */
export function createTimers(
  context: Context,
  ticker: Ticker,
  rewards: Rewards,
  afterStart: () => void,
) {
  const { services, saved } = context;
  const { clock, device } = services;
  const updateWithinLimit = createLimit(context);
  const undoOffers = createUndoOffers(context, ticker, updateWithinLimit);

  /** The clock may have been set, or a timer have reached zero, since the last tick. */
  function current() {
    ticker.tick();
    return saved.store.getState();
  }

  /** All of them start, from one instant, or none does. Returns the first. */
  function start(plans: TimerPlan[], alongside: Change = (state) => state): Timer | undefined {
    ticker.tick();
    const now = clock.now();
    const started = plans.map((plan) => startTimer(plan, device.uuid(), now));
    const add: Change = (state) => alongside({ ...state, timers: [...state.timers, ...started] });
    if (!updateWithinLimit(add)) return undefined;
    afterStart();
    return started[0];
  }

  function perform(action: (state: SavedState, now: number) => Outcome) {
    const now = clock.now();
    const { activities, boiledAt } = action(saved.store.getState(), now);
    saved.update((state) => action(state, now).state);
    rewards.announce(activities, boiledAt, now);
  }

  const withdrawUndo = (matches: (timer: Timer) => boolean) =>
    undoOffers.withdraw(({ timers }) => timers.some(matches));

  const withdrawUndoFor = (recipeId: string) =>
    undoOffers.withdraw(
      ({ timers, dishes }) =>
        !!dishes?.[recipeId] || timers.some((timer) => timer.recipeId === recipeId),
    );

  return {
    withdrawUndoFor,

    startCustom(label: string, durationSec: number) {
      const custom = { label, durationSec };
      return start([customPlan(custom)], (state) => ({
        ...state,
        recentTimers: withLatest(state.recentTimers, custom, RECENT_TIMERS, customKey),
      }));
    },

    startPot({ size, start: from, levels }: Pot) {
      const pot = { size, start: from, levels: [...levels].sort((a, b) => a - b) };
      const { timers, boil } = saved.store.getState();
      const number = firstFree(timers.flatMap(({ egg }) => egg?.pot ?? []));
      const first = start(potPlans(pot, boil, number), (state) => ({
        ...state,
        recentPots: withLatest(state.recentPots, pot, RECENT_POTS, potKey),
        eggToRate: null,
      }));
      // An egg that came back now would join the wrong pot.
      if (first) withdrawUndo(({ egg }) => egg?.pot === number);
      return first;
    },

    startIceBath: () => start([iceBathPlan()]),

    /** Makes it the current step. One that is being timed gets a second timer only as another batch. */
    startStep(recipeId: string, steps: ScaledStep[], order: number, anotherBatch = false) {
      const state = saved.store.getState();
      const isSibling = (timer: Timer) => isForStep(timer, recipeId, order);
      const siblings = state.timers.filter(isSibling);
      const recipe = findRecipeEntry(recipeId);
      const scaled = steps[order - 1];
      if (!recipe || !scaled?.timer || (siblings.length > 0 && !anotherBatch)) return undefined;
      const { timer, action } = scaled;

      let batch = 1;
      while (siblings.some(({ label }) => label === numbered(timer.label, batch))) batch++;
      const round = roundToTime(state.dishes[recipeId], scaled, siblings.length);
      const next = linkAfter(steps, order, round);
      const step = { order, servings: servingsOf(state, recipe), next, cookAt: null };
      const plan = {
        label: numbered(timer.label, batch),
        durationSec: timer.seconds,
        recipeId,
        step,
        egg: null,
      };
      // An earlier batch must not announce the round that has just gone on.
      const shareNext = mapTimers((each) =>
        each.step && isSibling(each) ? { ...each, step: { ...each.step, next } } : each,
      );
      const moveHere = moveToStep(recipeId, { order, action, round: null }, clock.now());
      const started = start([plan], (after) => moveHere(shareNext(after)));
      if (started) withdrawUndo(isSibling);
      return started;
    },

    move(id: string, move: Move) {
      const former = current().timers.find((timer) => timer.id === id);
      if (former && (move === 'restart' || move === 'close')) {
        const message = t(`timers.undoable.${move}`, { label: former.label });
        undoOffers.offer(message, { timers: [former] }, move === 'restart');
      }
      perform((state, now) => applyMove(state, (timer) => timer.id === id, move, now));
    },

    /** Without `secondsLeft` the countdown goes on untouched. */
    edit(id: string, label: string, secondsLeft?: number) {
      ticker.tick();
      const now = clock.now();
      const edited = (timer: Timer) => ({
        ...(secondsLeft ? setTimeLeft(advanceTimer(timer, now), secondsLeft, now) : timer),
        label: label || (timer.recipeId ? timer.label : customLabel({ ...timer, label })),
      });
      saved.update(mapTimers((timer) => (timer.id === id ? edited(timer) : timer)));
    },

    stopCooking(recipeId: string) {
      const { timers, dishes } = current();
      const dish = dishes[recipeId];
      withdrawUndoFor(recipeId);
      undoOffers.offer(t('recipe.stopped', { title: recipeTitle(recipeId) }), {
        timers: timers.filter((timer) => timer.recipeId === recipeId),
        dishes: dish && { [recipeId]: dish },
      });
      perform((state, now) => finishDish(state, recipeId, now));
    },
  };
}
