export interface RecipeProgress {
  recipeId: string;
  read: boolean;
  firstReadAt: string | null;
  openCount: number;
  lastOpenedAt: string;
}

export interface Progress {
  eggs: number;
  /** Every dish ever logged, deleted entries included. */
  cookCount: number;
  boiledLevels: number[];
  recipes: Record<string, RecipeProgress>;
  /** When each unlocked badge was unlocked, by its id. */
  badges: Record<string, string>;
}

export const NO_PROGRESS: Progress = {
  eggs: 0,
  cookCount: 0,
  boiledLevels: [],
  recipes: {},
  badges: {},
};

export const EGGS_PER_LEVEL = 100;

export const levelOf = (eggs: number) => Math.floor(eggs / EGGS_PER_LEVEL) + 1;

export const readCount = ({ recipes }: Progress) =>
  Object.values(recipes).filter(({ read }) => read).length;

export const recentlyOpened = ({ recipes }: Progress) =>
  Object.values(recipes)
    .sort((a, b) => Date.parse(b.lastOpenedAt) - Date.parse(a.lastOpenedAt))
    .map(({ recipeId }) => recipeId);

export function changeRecipe(
  progress: Progress,
  recipeId: string,
  at: string,
  change: (before: RecipeProgress) => Partial<RecipeProgress>,
): Progress {
  const before = progress.recipes[recipeId] ?? {
    recipeId,
    read: false,
    firstReadAt: null,
    openCount: 0,
    lastOpenedAt: at,
  };
  return {
    ...progress,
    recipes: { ...progress.recipes, [recipeId]: { ...before, ...change(before) } },
  };
}

export const countOpening = (progress: Progress, recipeId: string, at: string) =>
  changeRecipe(progress, recipeId, at, ({ openCount }) => ({
    openCount: openCount + 1,
    lastOpenedAt: at,
  }));

const uniteRecipe = (own: RecipeProgress, other = own): RecipeProgress => ({
  ...own,
  read: own.read || other.read,
  firstReadAt: [own.firstReadAt, other.firstReadAt].filter(Boolean).sort()[0] ?? null,
  openCount: Math.max(own.openCount, other.openCount),
});

/** Every mark and badge of either, and the greater of each count. Doing it twice adds nothing. */
export function uniteProgress(own: Progress, other: Progress): Progress {
  const recipes = Object.entries(own.recipes).map(([id, recipe]) => [
    id,
    uniteRecipe(recipe, other.recipes[id]),
  ]);
  return {
    eggs: Math.max(own.eggs, other.eggs),
    cookCount: Math.max(own.cookCount, other.cookCount),
    boiledLevels: [...new Set([...own.boiledLevels, ...other.boiledLevels])],
    recipes: { ...other.recipes, ...Object.fromEntries(recipes) },
    badges: { ...other.badges, ...own.badges },
  };
}
