import type { Activity } from '@/domain/progress/rewards';
import { moveTimer, type Move } from '@/domain/timers/moves';
import { isActive, type Timer } from '@/domain/timers/timer';
import { touchDish, withoutDishes } from '../dishes';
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
  activities: Activity[];
}

export function applyMove(
  before: SavedState,
  matches: (timer: Timer) => boolean,
  move: Move,
  now: number,
): Outcome {
  const activities: Activity[] = [];
  const moved = mapTimers((timer) => {
    if (!matches(timer)) return timer;
    const { timer: after, boiledLevel } = moveTimer(timer, move, now);
    if (boiledLevel) activities.push({ type: 'eggBoiled', level: boiledLevel });
    return after;
  })(before);
  if (moved === before) return { state: before, activities };
  const touched = before.timers
    .filter(matches)
    .reduce((state, { recipeId }) => touchDish(state, recipeId, now), moved);
  return { state: withRewards(touched, activities, now), activities };
}

/** Closes a recipe's timers and returns it to its base servings. */
export function finishDish(before: SavedState, recipeId: string, now: number): Outcome {
  const closed = applyMove(before, (timer) => timer.recipeId === recipeId, 'close', now);
  return { ...closed, state: withoutDishes(closed.state, [recipeId]) };
}
