import type { Recipe } from '../recipe';
import { scaleIngredient, type IngredientLine } from './ingredientLine';
import type { Measures } from './options';
import { EPSILON } from './quantity';
import { lineContext, type Tables } from './scaleRecipe';

type Shown = Pick<IngredientLine, 'key' | 'amount' | 'quantity'>;

/** A tick holds until the amount that its row shows has grown past what it showed when ticked. */
export const isCoveredBy = (ticked: Shown[]) => (now: Shown) =>
  ticked.some(
    ({ key, amount, quantity }) =>
      key === now.key && (amount === now.amount || quantity + EPSILON >= now.quantity),
  );

export function isIngredientTicked(
  tables: Tables,
  recipe: Recipe,
  line: IngredientLine,
  { tickedFor, measures }: { tickedFor?: number; measures: Measures },
) {
  const ingredient = recipe.ingredients.find(({ key }) => key === line.key);
  if (!ingredient || !tickedFor) return false;
  const context = lineContext(tables, recipe, { servings: tickedFor, measures });
  return isCoveredBy([scaleIngredient(ingredient, context)])(line);
}
