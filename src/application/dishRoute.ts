import { findRecipeEntry } from '@/content/recipeIndex';
import type { RecipeEntry } from '@/domain/recipe';
import { isSameStop, onRoute, roundsOf, routeOf, stopAfter, type Stop } from '@/domain/route';
import { actionOf } from '@/domain/stepAction';
import type { Timer } from '@/domain/timers/timer';
import type { SavedState } from './saved/state';

export const servingsOf = (
  { dishes }: Pick<SavedState, 'dishes'>,
  { id, baseServings }: Pick<RecipeEntry, 'id' | 'baseServings'>,
) => dishes[id]?.servings ?? baseServings;

/** A dish's route at its servings, and the cook's place on it. */
export function dishRoute(state: Pick<SavedState, 'dishes'>, recipeId: string) {
  const recipe = findRecipeEntry(recipeId);
  const route = recipe ? routeOf(recipe, servingsOf(state, recipe)) : [];
  return { route, place: onRoute(route, state.dishes[recipeId]?.place) };
}

/** A stop as the cook is told of it. */
export interface NamedStop extends Stop {
  recipeId: string;
  action: string;
  isRepeated: boolean;
}

/** Names a stop of a dish, or the one that many after it. Null where the route has none. */
export function nameStop(
  state: SavedState,
  recipeId: string | null,
  stop: Stop | null,
  after = 0,
): NamedStop | null {
  const recipe = findRecipeEntry(recipeId);
  if (!recipe || !stop) return null;
  const { route } = dishRoute(state, recipe.id);
  const named = stopAfter(route, stop, after);
  if (!named) return null;
  const action = actionOf(recipe, named.step, servingsOf(state, recipe), state.settings.measures);
  return { ...named, recipeId: recipe.id, action, isRepeated: roundsOf(route, named.step) > 1 };
}

/** Returns a test for the timers that belong to this stop of the dish. */
export function belongsTo(state: SavedState, recipeId: string, stop?: Stop) {
  const { route } = dishRoute(state, recipeId);
  return (timer: Timer) =>
    timer.recipeId === recipeId && isSameStop(onRoute(route, timer.stop), stop);
}
