import { SERVING_COUNTS, type Ingredient, type Recipe } from '../recipe';
import { EPSILON, scaleQuantity } from './quantity';

/** Unrounded. One separated egg gives both a yolk and a white. */
export function eggsNeeded(recipe: Recipe, servings: number): number {
  const need = (part: Ingredient['egg']) =>
    recipe.ingredients
      .filter(({ egg }) => egg === part)
      .reduce(
        (sum, each) => sum + (scaleQuantity(each, recipe.baseServings, servings)?.exact ?? 0),
        0,
      );
  return need('whole') + Math.max(need('yolk'), need('white'));
}

/** The most servings that so many eggs cover, or null if they do not cover one. */
export const servingsForEggs = (recipe: Recipe, eggs: number) =>
  SERVING_COUNTS.findLast((servings) => eggsNeeded(recipe, servings) <= eggs + EPSILON) ?? null;
