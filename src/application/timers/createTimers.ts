import { recipeTitle } from '@/content/recipeIndex';
import { beforeNextPot } from '@/domain/boil/boiledPot';
import { BOILED_EGGS_ID } from '@/domain/boil/boilTime';
import { potKey, type Pot } from '@/domain/boil/pot';
import { firstFree } from '@/domain/firstFree';
import { withLatest } from '@/domain/recent';
import { isSameStop, stopAfter, type Stop } from '@/domain/route';
import type { StepTimer } from '@/domain/scaling/scaleRecipe';
import type { Move } from '@/domain/timers/moves';
import {
  isRinging,
  startTimer,
  type CustomTimer,
  type Timer,
  type TimerPlan,
} from '@/domain/timers/timer';
import { t } from '@/i18n';
import type { Context } from '../context';
import { moveTo } from '../dishes';
import { belongsTo, dishRoute } from '../dishRoute';
import type { Rewards } from '../rewards';
import type { Change, SavedState } from '../saved/state';
import {
  applyMove,
  editTimer,
  finishDish,
  addTimers,
  withoutIceBath,
  type Outcome,
  type TimerEdit,
} from './changes';
import { createLimit } from './limit';
import { BOILING_STOP, customPlan, ICE_BATH_STOP, iceBathPlan, potPlans } from './plans';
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
    saved.update((state) => alongside(addTimers(started, now)(state)));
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

  /** Stops a timer, or those of a pot's eggs that are ringing. */
  const stopAlarm = (id: string) =>
    moveAll((timer) => [timer.id, timer.egg?.potId].includes(id), 'stop');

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

    /** With `forDish` it is the boiling step of the recipe for boiled eggs. */
    startPot({ size, start: from, levels }: Pot, forDish = false) {
      const pot = { size, start: from, levels: [...levels].sort((a, b) => a - b) };
      const { timers, boil } = saved.store.getState();
      const number = firstFree((each) => timers.some(({ egg }) => egg?.pot === each));
      const plans = potPlans(pot, boil, device.uuid(), number);
      const now = clock.now();
      return start(
        forDish ? plans.map((plan) => ({ ...plan, stop: BOILING_STOP })) : plans,
        (state) => ({
          ...state,
          recentPots: withLatest(state.recentPots, pot, RECENT_POTS, potKey),
          boiledPots: beforeNextPot(state.boiledPots, state.timers, now),
        }),
      );
    },

    stopAlarm,

    startIceBath(potId: string) {
      stopAlarm(potId);
      const place = saved.store.getState().dishes[BOILED_EGGS_ID]?.place;
      const isDishWaiting = place?.rang && isSameStop(place, BOILING_STOP);
      return start(
        [{ ...iceBathPlan(), stop: isDishWaiting ? ICE_BATH_STOP : null }],
        withoutIceBath(potId),
      );
    },

    /** A stop has one timer at a time. */
    startStep(recipeId: string, stop: Stop, { label, seconds }: StepTimer) {
      const state = saved.store.getState();
      if (state.timers.some(belongsTo(state, recipeId, stop))) return undefined;
      const batch = firstFree((each) =>
        state.timers.some(
          (timer) => timer.recipeId === recipeId && timer.label === numbered(label, each),
        ),
      );
      const plan = {
        label: numbered(label, batch),
        durationSec: seconds,
        recipeId,
        stop,
        egg: null,
      };
      const isIceBath = recipeId === BOILED_EGGS_ID && isSameStop(stop, ICE_BATH_STOP);
      return start([plan], isIceBath ? withoutIceBath() : undefined);
    },

    /** Goes to the following stop, and stops the alarm of the one that is left. */
    nextStep(recipeId: string) {
      const state = current();
      const { route, place } = dishRoute(state, recipeId);
      const next = stopAfter(route, place);
      if (!next) return;
      moveAll(belongsTo(state, recipeId, place), 'stop');
      saved.update(moveTo(recipeId, next, clock.now()));
    },

    move(id: string, move: Move) {
      const timer = current().timers.find((each) => each.id === id);
      const act = () => moveAll((each) => each.id === id, move);
      if (!timer || isRinging(timer) || (move !== 'restart' && move !== 'close')) return act();
      const { recipeId, stop, egg, label } = timer;
      const watches = ({ timers, dishes }: SavedState) => ({
        timers: timers.filter(
          (each) =>
            each.id === id || (!egg && each.recipeId === recipeId && isSameStop(each.stop, stop)),
        ),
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
