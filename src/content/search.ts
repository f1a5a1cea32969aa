// This module loads every recipe, the foods and MiniSearch, so use it only once something is typed.
import type { Category } from '@/domain/recipe';
import { createSearch } from '@/domain/search/createSearch';
import { t } from '@/i18n';
import { recipes } from './cookbook';
import families from './foodFamilies.json';
import { foods } from './foods';

const OTHER_CATEGORY_NAMES: Record<Category, string[]> = {
  basics: ['beginner'],
  breakfast: ['brunch'],
  mains: ['main course', 'lunch', 'dinner', 'supper'],
  soups: [],
  snacks: ['starter', 'appetiser', 'appetizer'],
  sweets: [],
};

export const searchRecipes = createSearch({
  recipes,
  foods,
  families,
  categoryNames: (category) => [
    t(`recipes.category.${category}`),
    ...OTHER_CATEGORY_NAMES[category],
  ],
});
