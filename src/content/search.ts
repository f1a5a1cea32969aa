// Brings in every recipe, the foods and MiniSearch, so call it only once something is typed.
import type { Category } from '@/domain/recipe';
import { createSearch } from '@/domain/search/createSearch';
import { t } from '@/i18n';
import { recipes } from './cookbook';
import { foods } from './foods';

const OTHER_CATEGORY_NAMES: Record<Category, string[]> = {
  basics: ['beginner'],
  breakfast: ['brunch'],
  mains: ['main course', 'main meal', 'lunch', 'dinner', 'supper'],
  soups: [],
  snacks: ['starter', 'appetiser', 'appetizer'],
  sweets: [],
};

/** The ids of the recipes that a query finds, the best first. */
export const searchRecipes = createSearch({
  recipes,
  foods,
  categoryNames: (category) => [
    t(`recipes.category.${category}`),
    ...OTHER_CATEGORY_NAMES[category],
  ],
});
