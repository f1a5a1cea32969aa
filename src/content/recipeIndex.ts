import type { RecipeEntry } from '@/domain/recipe';
import rows from './recipeIndex.json';

/** In the book's order. `npm run recipe -- --write` makes the rows from the recipe files. */
export const recipeIndex = rows as RecipeEntry[];

export const findRecipeEntry = (id: string | null) => recipeIndex.find((entry) => entry.id === id);

/** A recipe that has left the book goes by its id: "French toast" for `french-toast`. */
export const recipeTitle = (id: string) =>
  findRecipeEntry(id)?.title ?? id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' ');
