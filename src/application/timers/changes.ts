import { withBoiledEgg } from '@/domain/boil/boiledPot';
import { potOf } from '@/domain/boil/pot';
import type { Activity } from '@/domain/progress/rewards';
import { isSameStop, stopToTime } from '@/domain/route';
import { addTime, advanceTimer, moveTimer, type Move } from '@/domain/timers/moves';
import { earnsEggs, isActive, shownSeconds, type Timer } from '@/domain/timers/timer';
import { changeDish, dishRoute, moveTo, touchDish, withoutDish } from '../dishes';
import { withRewards } from '../rewards';
import type { Change, SavedState } from '../saved/state';
import { customLabel, labelFor } from './wording';

/** Returns the same state where no timer has changed, so that nothing is written. */
export const mapTimers =
  (change: (timer: Timer) => Timer): Change =>
  (state) => {
    const timers = state.timers.map(change);
    const changed = timers.some((timer, index) => timer !== state.timers[index]);
    return changed ? { ...state, timers: timers.filter(isActive) } : state;
  };

/** Starting a stop's timer moves the place there, unless the cook is doing two things at once. */
export const addTimers =
  (started: Timer[], now: number): Change =>
  (state) => {
    const added = { ...state, timers: [...state.timers, ...started] };
    const { recipeId, stop } = started[0] ?? {};
    if (!recipeId || !stop) return added;
    const { route, place, isAt } = dishRoute(state, recipeId);
    const isBusy = state.timers.some(isAt(place));
    const isAnotherBatch = !isSameStop(stop, stopToTime(route, place, stop.step));
    return isBusy || isAnotherBatch
      ? touchDish(added, recipeId, now)
      : moveTo(recipeId, stop, now)(added);
  };

/** Withdraws the ice bath offer of one pot, or of all. */
export const withoutIceBath =
  (potId?: string): Change =>
  (state) => ({
    ...state,
    boiledPots: state.boiledPots.map((pot) =>
      !potId || pot.id === potId ? { ...pot, iceBathUntil: null } : pot,
    ),
  });

export interface Outcome {
  state: SavedState;
  /** The activities that this change has rewarded. */
  activities: Activity[];
}

function moveOne(outcome: Outcome, id: string, move: Move, now: number): Outcome {
  const stored = outcome.state.timers.find((timer) => timer.id === id);
  if (!stored) return outcome;
  const before = advanceTimer(stored, now);
  const { timer: moved, isCompleted } = moveTimer(before, move, now);
  if (moved === before) return outcome;

  const after =
    move === 'restart' ? { ...moved, label: labelFor(moved, moved.durationSec) } : moved;
  let state = mapTimers((timer) => (timer === stored ? after : timer))(outcome.state);
  const { recipeId, egg } = before;
  state = touchDish(state, recipeId, now);
  if (!isCompleted) return { ...outcome, state };

  const { place, isAt } = dishRoute(state, recipeId);
  if (recipeId && isAt(place)(before)) {
    state = changeDish(recipeId, now, (dish) => ({
      place: dish.place && { ...dish.place, rang: true },
    }))(state);
  }
  if (!egg || !earnsEggs(before)) return { ...outcome, state };

  const boiled: Activity = { type: 'eggBoiled', level: egg.level };
  // A restarted egg is still in the water, and so is not asked about.
  const ended = move === 'restart' ? moved : before;
  const boiledPots = withBoiledEgg(state.boiledPots, ended, egg, now);
  return {
    state: withRewards({ ...state, boiledPots }, [boiled], now),
    activities: [...outcome.activities, boiled],
  };
}

export const applyMove = (
  state: SavedState,
  matches: (timer: Timer) => boolean,
  move: Move,
  now: number,
) =>
  state.timers
    .filter(matches)
    .reduce<Outcome>((outcome, { id }) => moveOne(outcome, id, move, now), {
      state,
      activities: [],
    });

export interface TimerEdit {
  /** Empty for the default. */
  label: string;
  /** Without it the countdown goes on untouched. */
  secondsLeft?: number;
  /** The other running eggs of its pot move by as much. */
  wholePot?: boolean;
}

export const editTimer =
  (id: string, { label, secondsLeft, wholePot }: TimerEdit, now: number): Change =>
  (state) => {
    const edited = state.timers.find((timer) => timer.id === id);
    if (!edited) return state;
    const addedSec = secondsLeft ? secondsLeft - Math.max(0, shownSeconds(edited, now)) : 0;
    const shifted = (timer: Timer) => (addedSec ? addTime(timer, addedSec, now) : timer);
    const name = label || (edited.recipeId ? edited.label : customLabel({ ...edited, label }));
    const after = { ...shifted(edited), label: name };
    const renamed = addedSec ? { ...after, label: labelFor(after, after.runSec) } : after;
    const others = potOf(state.timers, edited).filter((egg) => wholePot && egg.state === 'running');
    return mapTimers((timer) =>
      timer === edited ? renamed : others.includes(timer) ? shifted(timer) : timer,
    )(state);
  };

/** Closes a recipe's timers, and forgets its step, servings and ticks. */
export function finishDish(before: SavedState, recipeId: string, now: number): Outcome {
  const closed = applyMove(before, (timer) => timer.recipeId === recipeId, 'close', now);
  return { ...closed, state: withoutDish(closed.state, recipeId) };
}
