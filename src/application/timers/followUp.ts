import { isOver } from '@/domain/boil/boiledPot';
import { isLastEgg } from '@/domain/boil/pot';
import { onRoute, type RouteStop } from '@/domain/route';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { dishRoute } from '../dishes';
import type { SavedState } from '../saved/state';

export interface NextStep extends RouteStop {
  kind: 'nextStep';
  recipeId: string;
  /** The timer's id or, for an egg, its pot's id, since Next stops all of the pot's ringing eggs. */
  alarmId: string;
}

/** The action that an alarm offers besides Stop. */
export type FollowUp = NextStep | { kind: 'iceBath'; potId: string };

/**
 * In a pot only the last egg has a follow-up. Once the pot is over, any of its eggs has, until the
 * ice bath starts.
 */
function hasFollowUp({ timers, boiledPots }: SavedState, timer: Timer) {
  const pot = boiledPots.find(({ id }) => id === timer.egg?.potId);
  return !timer.egg || isLastEgg(timers, timer) || (!!pot?.iceBathUntil && isOver(pot, timers));
}

/** The stop that follows a timer's own. */
export const nextStopOf = (state: SavedState, timer: Timer) =>
  timer.stop && hasFollowUp(state, timer)
    ? onRoute(dishRoute(state, timer.recipeId).route, timer.stop, 1)
    : undefined;

/** For a timer that is ringing, or as it was when it was ended. */
export function followUpOf(state: SavedState, timer: Timer): FollowUp | null {
  if (!isRinging(timer) || !hasFollowUp(state, timer)) return null;
  const { id, recipeId, egg } = timer;
  const next = nextStopOf(state, timer);
  if (next && recipeId && state.dishes[recipeId])
    return { ...next, kind: 'nextStep', recipeId, alarmId: egg?.potId ?? id };
  return egg && { kind: 'iceBath', potId: egg.potId };
}
