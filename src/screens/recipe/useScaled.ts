import { servingsOf } from '@/application/dishes';
import { useSaved } from '@/application/kitchen';
import type { SavedState } from '@/application/saved/state';
import type { Recipe } from '@/domain/recipe';
import { scaleRecipe, type ScaledRecipe } from '@/domain/scaling/scaleRecipe';

const latest = new WeakMap<Recipe, { choice: string; scaled: ScaledRecipe }>();

/** The recipe as the cook has set it, worked out once for all the texts that show it. */
export function scaledFor(state: SavedState, recipe: Recipe): ScaledRecipe {
  const servings = servingsOf(state, recipe);
  const { measures } = state.settings;
  const choice = `${servings} ${measures}`;
  const known = latest.get(recipe);
  if (known?.choice === choice) return known.scaled;
  const scaled = scaleRecipe(recipe, servings, measures);
  latest.set(recipe, { choice, scaled });
  return scaled;
}

/** Each text follows the servings by itself, so that a tap redraws words and not cards. */
export const useScaled = <Part>(recipe: Recipe, select: (scaled: ScaledRecipe) => Part) =>
  useSaved((state) => select(scaledFor(state, recipe)));
