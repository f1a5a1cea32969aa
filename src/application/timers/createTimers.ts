import { findRecipeEntry, recipeTitle } from '@/content/recipeIndex';
import { beforeNextPot } from '@/domain/boil/boiledPot';
import { potKey, type Pot } from '@/domain/boil/pot';
import { linkAfter, roundToTime } from '@/domain/dish';
import { firstFree } from '@/domain/firstFree';
import { withLatest } from '@/domain/recent';
import type { ScaledStep } from '@/domain/scaling/scaleRecipe';
import type { Move } from '@/domain/timers/moves';
import {
  isForStep,
  isRinging,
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
import {
  applyMove,
  editTimer,
  finishDish,
  mapTimers,
  type Outcome,
  type TimerEdit,
} from './changes';
import { createLimit } from './limit';
import { customPlan, iceBathPlan, potPlans } from './plans';
import type { Ticker } from './ticker';
import { createUndo } from './undo';
import { numbered } from './wording';

const RECENT_POTS = 3;
const RECENT_TIMERS = 4;
const ALARM_TEST_SEC = 10;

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
  const checkRoom = createLimit(context);
  const undo = createUndo(context, ticker, checkRoom);

  /** The clock may have been set, or a timer have reached zero, since the last tick. */
  function current() {
    ticker.tick();
    return saved.store.getState();
  }

  /** All of them start, from one instant, or none does. Returns the first. */
  function start(plans: TimerPlan[], alongside: Change = (state) => state): Timer | undefined {
    const { timers } = current();
    if (!checkRoom(plans.length)) return undefined;
    const now = clock.now();
    // The time keeps it behind the cards of ended timers, which are no longer stored.
    const first = Math.max(now, ...timers.map(({ listOrder }) => listOrder + 1));
    const started = plans.map((plan, index) => startTimer(plan, device.uuid(), first + index, now));
    saved.update((state) => alongside({ ...state, timers: [...state.timers, ...started] }));
    afterStart();
    return started[0];
  }

  function perform(action: (state: SavedState, now: number) => Outcome) {
    const now = clock.now();
    const before = saved.store.getState();
    saved.update((state) => action(state, now).state);
    rewards.announce(action(before, now).activities, before.progress);
  }

  const moveAll = (matches: (timer: Timer) => boolean, move: Move) =>
    perform((state, now) => applyMove(state, matches, move, now));

  return {
    undo,

    startCustom(label: string, durationSec: number) {
      const custom = { label, durationSec };
      return start([customPlan(custom)], (state) => ({
        ...state,
        recentTimers: withLatest(state.recentTimers, custom, RECENT_TIMERS, customKey),
      }));
    },

    tryAlarm: () =>
      start([customPlan({ label: t('timers.alarmTest'), durationSec: ALARM_TEST_SEC })]),

    startPot({ size, start: from, levels }: Pot) {
      const pot = { size, start: from, levels: [...levels].sort((a, b) => a - b) };
      const { timers, boil } = saved.store.getState();
      const number = firstFree((each) => timers.some(({ egg }) => egg?.pot === each));
      const now = clock.now();
      return start(potPlans(pot, boil, device.uuid(), number), (state) => ({
        ...state,
        recentPots: withLatest(state.recentPots, pot, RECENT_POTS, potKey),
        boiledPots: beforeNextPot(state.boiledPots, state.timers, now),
      }));
    },

    /** Stops those of the pot's eggs that are ringing. */
    startIceBath(potId: string) {
      current();
      moveAll(({ egg }) => egg?.potId === potId, 'stop');
      return start([iceBathPlan()], (state) => ({
        ...state,
        boiledPots: state.boiledPots.map((pot) =>
          pot.id === potId ? { ...pot, iceBathUntil: null } : pot,
        ),
      }));
    },

    /** Makes it the current step. One that is being timed gets a second timer only as another batch. */
    startStep(recipeId: string, steps: ScaledStep[], order: number, anotherBatch = false) {
      const state = saved.store.getState();
      const isSibling = (timer: Timer) => isForStep(timer, recipeId, order);
      const siblings = state.timers.filter(isSibling);
      const recipe = findRecipeEntry(recipeId);
      const scaled = steps[order - 1];
      if (!recipe || !scaled?.timer || (siblings.length > 0 && !anotherBatch)) return undefined;
      const { timer, action } = scaled;

      const batch = firstFree((each) =>
        siblings.some(({ label }) => label === numbered(timer.label, each)),
      );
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
      return start([plan], (after) => moveHere(shareNext(after)));
    },

    move(id: string, move: Move) {
      const timer = current().timers.find((each) => each.id === id);
      const act = () => moveAll((each) => each.id === id, move);
      if (!timer || isRinging(timer) || (move !== 'restart' && move !== 'close')) return act();
      const { recipeId, step, label } = timer;
      const watches = ({ timers, dishes }: SavedState) => ({
        timers: timers.filter((each) => each.id === id || isForStep(each, recipeId, step?.order)),
        rest: recipeId !== null && recipeId in dishes,
      });
      undo.offer(
        t(`timers.undoable.${move}`, { label }),
        { action: move, timers: [timer], watches },
        act,
      );
    },

    edit(id: string, edit: TimerEdit) {
      current();
      saved.update(editTimer(id, edit, clock.now()));
    },

    stopCooking(recipeId: string) {
      const watches = ({ timers, dishes, logLength }: SavedState) => ({
        timers: timers.filter((timer) => timer.recipeId === recipeId),
        rest: [dishes[recipeId], logLength],
      });
      const before = current();
      const dish = before.dishes[recipeId];
      undo.offer(
        t('recipe.stopped', { title: recipeTitle(recipeId) }),
        {
          action: 'stopCooking',
          timers: watches(before).timers.filter((timer) => !isRinging(timer)),
          dishes: dish && { [recipeId]: dish },
          watches,
        },
        () => perform((state, now) => finishDish(state, recipeId, now)),
      );
    },
  };
}
