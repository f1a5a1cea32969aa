import { isOver } from '@/domain/boil/boiledPot';
import { isLastEgg } from '@/domain/boil/pot';
import type { StepLink } from '@/domain/dish';
import { isRinging, nextStepOf, type Timer } from '@/domain/timers/timer';
import type { SavedState } from '../saved/state';

/** What an alarm leads on to. */
export type FollowUp =
  | { kind: 'iceBath'; potId: string }
  | ({ kind: 'nextStep'; timerId: string; recipeId: string } & StepLink);

/** For a timer that is ringing, or as it was when it was ended. */
export function followUpOf({ timers, boiledPots }: SavedState, timer: Timer): FollowUp | null {
  const { id: timerId, recipeId, egg } = timer;
  if (!isRinging(timer)) return null;
  const next = nextStepOf(timer);
  if (next && recipeId) return { kind: 'nextStep', timerId, recipeId, ...next };
  if (!egg) return null;
  const pot = boiledPots.findLast(({ id }) => id === egg.potId);
  const isLast = isLastEgg(timers, timer) || (pot?.iceBathUntil && isOver(pot, timers));
  return isLast ? { kind: 'iceBath', potId: egg.potId } : null;
}
