import { dishRoute, servingsOf } from '@/application/dishes';
import { useSaved } from '@/application/app';
import { scaleRecipe } from '@/content/scaleRecipe';
import type { Recipe } from '@/domain/recipe';
import type { ScaleChoice } from '@/domain/scaling/scaleRecipe';

/** A round's steps are worked out once, when they are first shown. */
function scaleByRound(recipe: Recipe, choice: ScaleChoice) {
  const scaled = scaleRecipe(recipe, choice);
  const rounds = [scaled.steps];
  const stepIn = (order: number, round: number) =>
    (rounds[round - 1] ??= scaleRecipe(recipe, { ...choice, round }).steps)[order - 1];
  return { scaled, stepIn };
}

export type ShownDish = ReturnType<typeof useDish>;

/** All that a recipe's page is drawn from: its amounts, its route and the cook's place. */
export function useDish(recipe: Recipe) {
  const dishes = useSaved((state) => state.dishes);
  const settings = useSaved((state) => state.settings);
  const boil = useSaved((state) => state.boil);
  const servings = useSaved((state) => servingsOf(state, recipe));
  const amounts = scaleByRound(recipe, { servings, measures: settings.measures, boil });
  const hasRung = !!dishes[recipe.id]?.place?.rang;
  return { recipe, servings, hasRung, ...amounts, ...dishRoute({ dishes, settings }, recipe.id) };
}
