import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import { listLine } from '@/domain/scaling/listLine';
import { t } from '@/i18n';

export const shoppingList = (title: string, servings: number, ingredients: IngredientLine[]) =>
  [
    `${title}, ${t('recipe.servings', { count: servings })}`,
    ...ingredients.map((line) => `• ${listLine(line)}`),
  ].join('\n');
