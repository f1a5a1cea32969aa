import type { Category, Difficulty, Recipe } from './recipe';

export interface RecipeFilters {
  query: string;
  category: Category | null;
  difficulty: Difficulty | null;
  maxMinutes: number | null;
  unreadOnly: boolean;
}

export const NO_FILTERS: RecipeFilters = {
  query: '',
  category: null,
  difficulty: null,
  maxMinutes: null,
  unreadOnly: false,
};

/** The dotless ı has no accent to strip, so it is mapped by hand. */
const words = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .split(/[\s,.;:'’"&()-]+/)
    .filter(Boolean);

/** "Tomatoes" should find "tomato". The other way round, the beginning of the word matches. */
const stem = (word: string) => (word.length > 3 ? word.replace(/(?:ies|es|s)$/, '') : word);

/** What else cooks call things that the book names the British way. */
const ALSO_KNOWN_AS = Object.entries({
  'boiled eggs': 'soft hard jammy',
  chilli: 'chili',
  coriander: 'cilantro',
  courgette: 'zucchini',
  devilled: 'deviled',
  prawn: 'shrimp',
  'spring onion': 'scallion green',
  yoghurt: 'yogurt',
});

function searchable(text: string) {
  const plain = words(text).join(' ');
  const others = ALSO_KNOWN_AS.filter(([name]) => plain.includes(name)).map(([, other]) => other);
  return [plain, ...others].join(' ');
}

const indexes = new WeakMap<Recipe, { title: string; all: string }>();

function indexOf(recipe: Recipe) {
  const known = indexes.get(recipe);
  if (known) return known;
  const names = recipe.ingredients.map(({ name, plural = '' }) => `${name} ${plural}`);
  const title = searchable(recipe.title);
  const index = { title, all: `${title} ${searchable(names.join(' '))}` };
  indexes.set(recipe, index);
  return index;
}

/** Recipes that match by title come before those that match by an ingredient. */
export function findRecipes(
  recipes: Recipe[],
  { query, category, difficulty, maxMinutes, unreadOnly }: RecipeFilters,
  isRead: (recipeId: string) => boolean,
): Recipe[] {
  const filtered = recipes.filter(
    (recipe) =>
      (category === null || recipe.category === category) &&
      (difficulty === null || recipe.difficulty === difficulty) &&
      (maxMinutes === null || recipe.totalMinutes <= maxMinutes) &&
      !(unreadOnly && isRead(recipe.id)),
  );
  if (query.trim() === '') return filtered;
  const wanted = words(query).map(stem);
  const matching = (field: 'title' | 'all') =>
    filtered.filter((recipe) => wanted.every((word) => indexOf(recipe)[field].includes(word)));
  return [...new Set([...matching('title'), ...matching('all')])];
}
