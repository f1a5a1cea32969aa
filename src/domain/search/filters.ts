import type { Category, Difficulty, RecipeEntry } from '../recipe';

/** Longer than any name. The rest of a pasted page is not read. */
export const MAX_QUERY_LENGTH = 120;

export const QUICK_MINUTES = 15;

export interface RecipeFilters {
  query: string;
  category: Category | null;
  difficulty: Difficulty | null;
  maxMinutes: number | null;
  meatFreeOnly: boolean;
  unreadOnly: boolean;
}

export const NO_FILTERS: RecipeFilters = {
  query: '',
  category: null,
  difficulty: null,
  maxMinutes: null,
  meatFreeOnly: false,
  unreadOnly: false,
};

export const filterRecipes = (
  entries: RecipeEntry[],
  { category, difficulty, maxMinutes, meatFreeOnly, unreadOnly }: Omit<RecipeFilters, 'query'>,
  isRead: (recipeId: string) => boolean,
) =>
  entries.filter(
    (entry) =>
      (category === null || entry.category === category) &&
      (difficulty === null || entry.difficulty === difficulty) &&
      (maxMinutes === null || entry.totalMinutes <= maxMinutes) &&
      (!meatFreeOnly || entry.meatFree) &&
      !(unreadOnly && isRead(entry.id)),
  );

export const countFilters = ({ query: _, ...chosen }: RecipeFilters) =>
  Object.values(chosen).filter(Boolean).length;
