import { readCount, type Progress, type RecipeProgress } from '@/domain/progress/progress';
import { EGGS_FOR } from '@/domain/progress/rewards';
import { inListOrder, remainingMs } from '@/domain/timers/timer';
import { isoTime } from '../context';
import { rebuildCounts } from './counts';
import { isEqual } from './json';
import type { SavedState } from './state';

/** Takes the earlier value of each field that the cook has not changed since. */
const fillIn = <Value extends object>(current: Value, earlier: Value, defaults: Value) =>
  Object.fromEntries(
    (Object.keys(current) as (keyof Value)[]).map((name) => [
      name,
      isEqual(current[name], defaults[name]) ? earlier[name] : current[name],
    ]),
  ) as Value;

const mergeRecipe = (current: RecipeProgress, earlier?: RecipeProgress): RecipeProgress => ({
  ...current,
  read: current.read || !!earlier?.read,
  firstReadAt: earlier?.firstReadAt ?? current.firstReadAt,
  openCount: current.openCount + (earlier?.openCount ?? 0),
});

function mergeProgress(current: Progress, earlier: Progress, at: string): Progress {
  const recipes = Object.entries(current.recipes).map(([id, recipe]) => [
    id,
    mergeRecipe(recipe, earlier.recipes[id]),
  ]);
  const merged = {
    eggs: 0,
    cookCount: current.cookCount + earlier.cookCount,
    boiledLevels: [...new Set([...earlier.boiledLevels, ...current.boiledLevels])],
    recipes: { ...earlier.recipes, ...Object.fromEntries(recipes) },
    badges: { ...current.badges, ...earlier.badges },
  };
  // A recipe that was read both before and since is paid for once.
  const readTwice = readCount(current) + readCount(earlier) - readCount(merged);
  const eggs = current.eggs + earlier.eggs - readTwice * EGGS_FOR.recipeRead;
  return rebuildCounts({ ...merged, eggs }, at);
}

/** Adds a kitchen that was set aside to the one that the cook has built up since. */
export function mergeKitchens(
  current: SavedState,
  earlier: SavedState,
  defaults: SavedState,
  now: number,
): SavedState {
  const { logBook, logLength, trash, resetTo, losses, recovered, settings } = current;
  // A timer that ended meanwhile would ring for a pan that is long gone.
  const timers = earlier.timers.filter((timer) => remainingMs(timer, now) > 0);
  return {
    ...fillIn(current, earlier, defaults),
    ...{ logBook, logLength, trash, resetTo, losses, recovered },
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
