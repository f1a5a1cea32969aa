import { dequal } from 'dequal/lite';
import { isoTime } from '@/domain/isoTime';
import { readCount, uniteProgress, type Progress } from '@/domain/progress/progress';
import { EGGS_FOR } from '@/domain/progress/rewards';
import { inListOrder, remainingMs } from '@/domain/timers/timer';
import { rebuildCounts } from './counts';
import type { SavedState } from './state';

/** Takes the earlier value of each field that the cook has not changed since. */
const fillIn = <Value extends object>(current: Value, earlier: Value, defaults: Value) =>
  Object.fromEntries(
    (Object.keys(current) as (keyof Value)[]).map((name) => [
      name,
      dequal(current[name], defaults[name]) ? earlier[name] : current[name],
    ]),
  ) as Value;

function mergeProgress(current: Progress, earlier: Progress, at: string): Progress {
  const cookCount = current.cookCount + earlier.cookCount;
  const merged = { ...uniteProgress(current, earlier), cookCount };
  // A recipe that was read both before and since is paid for once.
  const readTwice = readCount(current) + readCount(earlier) - readCount(merged);
  const eggs = current.eggs + earlier.eggs - readTwice * EGGS_FOR.recipeRead;
  return rebuildCounts({ ...merged, eggs }, at);
}

/** Merges a `SavedState` that was set aside as damaged into the current one. */
export function mergeKitchens(
  current: SavedState,
  earlier: SavedState,
  defaults: SavedState,
  now: number,
): SavedState {
  const { logBook, trash, resetTo, losses, recovered, settings } = current;
  // A timer that ended meanwhile would ring for a pan that is long gone.
  const timers = earlier.timers.filter((timer) => remainingMs(timer, now) > 0);
  return {
    ...fillIn(current, earlier, defaults),
    ...{ logBook, trash, resetTo, losses, recovered },
    timers: inListOrder([...timers, ...current.timers]),
    dishes: { ...earlier.dishes, ...current.dishes },
    drafts: { ...earlier.drafts, ...current.drafts },
    settings: {
      ...fillIn(settings, earlier.settings, defaults.settings),
      // An id shows that the cook has used the switch since, so "off" is then a choice.
      ...(settings.statsId && { statsEnabled: settings.statsEnabled }),
    },
    progress: mergeProgress(current.progress, earlier.progress, isoTime(now)),
  };
}
