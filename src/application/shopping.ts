// Brings in every recipe, so it stays out of `createApp` and the browser's first script.
import { recipes } from '@/content/cookbook';
import { tables } from '@/content/scaleRecipe';
import { shoppingList, type ListedDish } from '@/domain/shopping/shoppingList';
import type { createApp } from './createApp';
import type { SavedState } from './saved/state';

/** In the book's order, so a dish that comes back has the place that it had. */
export const listedDishes = (dishes: SavedState['dishes']): ListedDish[] =>
  recipes.flatMap((recipe) => {
    const dish = dishes[recipe.id];
    return dish?.onShoppingList ? { ...dish, recipe } : [];
  });

export const shoppingListOf = ({ dishes, settings }: Pick<SavedState, 'dishes' | 'settings'>) =>
  shoppingList(tables, listedDishes(dishes), settings.measures);

/**
 * Copies to the new dish the ticks that still cover the larger totals, so that they stay when the
 * other dishes are removed.
 */
export function addToShoppingList(app: ReturnType<typeof createApp>, recipeId: string) {
  app.dishes.shopAnew(recipeId);
  const lines = shoppingListOf(app.saved.getState()).flatMap((group) => group.lines);
  app.dishes.setBought(
    lines.flatMap(({ foodId, ticked }) => (ticked ? foodId : [])),
    true,
  );
}
