import { isOver } from '@/domain/boil/boiledPot';
import { isLastEgg } from '@/domain/boil/pot';
import { onRoute, type RouteStop } from '@/domain/route';
import { isRinging, type Timer } from '@/domain/timers/timer';
import { dishRoute } from '../dishes';
import type { SavedState } from '../saved/state';

export interface NextStep extends RouteStop {
  kind: 'nextStep';
  recipeId: string;
  /** The timer's id, or for an egg its pot's, as going on takes all of its eggs out. */
  alarmId: string;
}

/** What an alarm leads on to. */
export type FollowUp = NextStep | { kind: 'iceBath'; potId: string };

/** Of a pot's eggs only the last leads on, until the ice bath has been started. */
function leadsOn({ timers, boiledPots }: SavedState, timer: Timer) {
  const pot = boiledPots.find(({ id }) => id === timer.egg?.potId);
  return !timer.egg || isLastEgg(timers, timer) || (!!pot?.iceBathUntil && isOver(pot, timers));
}

/** The stop that follows a timer's own. */
export const nextStopOf = (state: SavedState, timer: Timer) =>
  timer.stop && leadsOn(state, timer)
    ? onRoute(dishRoute(state, timer.recipeId).route, timer.stop, 1)
    : undefined;

/** For a timer that is ringing, or as it was when it was ended. */
export function followUpOf(state: SavedState, timer: Timer): FollowUp | null {
  if (!isRinging(timer) || !leadsOn(state, timer)) return null;
  const { id, recipeId, egg } = timer;
  const next = nextStopOf(state, timer);
  if (next && recipeId && state.dishes[recipeId])
    return { ...next, kind: 'nextStep', recipeId, alarmId: egg?.potId ?? id };
  return egg && { kind: 'iceBath', potId: egg.potId };
}
