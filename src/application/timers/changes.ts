import type { Activity } from '@/domain/progress/rewards';
import { potOf } from '@/domain/timers/follow';
import { moveTimer, type Move } from '@/domain/timers/moves';
import { isActive, nextStepOf, type Egg, type Timer } from '@/domain/timers/timer';
import { isoTime } from '../context';
import { changeDish, touchDish, withoutDish } from '../dishes';
import { withRewards } from '../rewards';
import type { Change, SavedState } from '../saved/state';

/** Returns the same state where no timer has changed, so that nothing is written. */
export const mapTimers =
  (change: (timer: Timer) => Timer): Change =>
  (state) => {
    const timers = state.timers.map(change);
    const changed = timers.some((timer, index) => timer !== state.timers[index]);
    return changed ? { ...state, timers: timers.filter(isActive) } : state;
  };

export interface Outcome {
  state: SavedState;
  /** What happened just now. */
  activities: Activity[];
  /** When each egg of the pots that are now over was completed. */
  boiledAt: string[];
}

/** The pot's other eggs carry the news, so that it is told once, when the last one is out. */
function completeEgg(state: SavedState, { size, start, level, pot, boiledAt }: Egg, now: number) {
  const marked = mapTimers((timer) =>
    timer.egg?.pot === pot
      ? { ...timer, egg: { ...timer.egg, boiledAt: [...boiledAt, isoTime(now)] } }
      : timer,
  )(state);
  return boiledAt.length > 0 ? marked : { ...marked, eggToRate: { size, start, level } };
}

/** Counts the round, and keeps where its alarm leads. A Restart only cooks the same round longer. */
function completeStep(state: SavedState, timer: Timer, now: number) {
  const { recipeId, step } = timer;
  if (!recipeId || !step || isActive(timer)) return state;
  return changeDish(recipeId, now, (dish) => ({
    step: dish.step ?? step.order,
    timed: [...dish.timed, step.order],
    upNext: nextStepOf(timer),
  }))(state);
}

function moveOne(outcome: Outcome, id: string, move: Move, now: number): Outcome {
  const former = outcome.state.timers.find((timer) => timer.id === id);
  if (!former) return outcome;
  const { timer: moved, isCompleted } = moveTimer(former, move, now);
  if (moved === former) return outcome;

  let state = mapTimers((timer) => (timer === former ? moved : timer))(outcome.state);
  state = touchDish(state, former.recipeId, now);
  if (isCompleted) state = completeStep(state, moved, now);
  const { egg } = former;
  if (!egg) return { ...outcome, state };

  const earned: Activity[] = isCompleted ? [{ type: 'eggBoiled', level: egg.level }] : [];
  if (isCompleted) state = withRewards(completeEgg(state, egg, now), earned, now);
  const isPotOver = potOf(state.timers, former).length === 0;
  const boiledAt = isPotOver ? [...egg.boiledAt, ...earned.map(() => isoTime(now))] : [];
  return {
    state,
    activities: [...outcome.activities, ...earned],
    boiledAt: [...outcome.boiledAt, ...boiledAt],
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
      boiledAt: [],
    });

/** Closes a recipe's timers, and forgets its step, servings and ticks. */
export function finishDish(before: SavedState, recipeId: string, now: number): Outcome {
  const closed = applyMove(before, (timer) => timer.recipeId === recipeId, 'close', now);
  return { ...closed, state: withoutDish(closed.state, recipeId) };
}
