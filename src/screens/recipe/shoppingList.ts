import { servingsOf } from '@/application/dishes';
import type { SavedState } from '@/application/saved/state';
import type { Recipe } from '@/domain/recipe';
import { listLine } from '@/domain/scaling/ingredientLine';
import { scaleRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';

export function shoppingList(state: SavedState, recipe: Recipe): string {
  const count = servingsOf(state, recipe);
  const { ingredients } = scaleRecipe(recipe, count, state.settings.measures);
  const heading = `${recipe.title}, ${t('recipe.servings', { count })}`;
  return [heading, ...ingredients.map((line) => `• ${listLine(line)}`)].join('\n');
}
