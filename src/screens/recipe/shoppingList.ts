import { servingsOf } from '@/application/dishes';
import type { SavedState } from '@/application/saved/state';
import type { Recipe } from '@/domain/recipe';
import { listLine } from '@/domain/scaling/ingredientLine';
import { t } from '@/i18n';
import { scaledFor } from './useScaled';

export function shoppingList(state: SavedState, recipe: Recipe): string {
  const count = servingsOf(state, recipe);
  const { ingredients } = scaledFor(state, recipe);
  const heading = `${recipe.title}, ${t('recipe.servings', { count })}`;
  return [heading, ...ingredients.map((line) => `• ${listLine(line)}`)].join('\n');
}
