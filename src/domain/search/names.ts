import type { Food } from '../food';
import type { Category, Ingredient, Recipe } from '../recipe';
import { QUICK_MINUTES } from './filters';
import { stemOf, wordsOf } from './words';

/** How a name leads to a dish, the best first. */
export const ROLES = [
  'title',
  'dish',
  'category',
  'food',
  'ingredient',
  'otherFood',
  'substitute',
] as const;
export type Role = (typeof ROLES)[number];

export type Trait = 'meatFree' | 'easy' | 'quick';

/** Why a name leads to a dish. A `food` is the British name of what the dish lists. */
export type Reason =
  | { by: 'title' }
  | { by: 'dish'; name: string }
  | { by: 'category'; category: Category }
  | { by: 'trait'; trait: Trait }
  | { by: 'food'; food: string; otherName?: string }
  | { by: 'substitute'; food: string; substitute: string };

export interface Name {
  role: Role;
  words: string[];
  reason: Reason;
  recipeIds: Set<string>;
}

export interface Book {
  recipes: Recipe[];
  foods: Record<string, Food>;
  categoryNames: (category: Category) => string[];
  /** To refuse one of `names` is to refuse `foods` too: there is wheat in pasta. */
  families: { names: string[]; foods: string[] }[];
}

export const isDish = ({ role }: Name) => role === 'title' || role === 'dish';
export const isFood = (name: Name) => !isDish(name) && name.role !== 'category';

type Naming = [role: Role, texts: string[], reason: Reason];

const saysMore = (name: string, than: string) =>
  wordsOf(name).some((word) => !wordsOf(than).map(stemOf).includes(stemOf(word)));

function namingsOfFood(ingredient: Ingredient, row: Food): Naming[] {
  const { name: food, usName = food, kind, otherNames, substitutes } = row;
  return [
    ['food', [food, usName, kind, ...(kind === 'cheese' ? ['dairy'] : [])], { by: 'food', food }],
    ['ingredient', [ingredient.name], { by: 'food', food: ingredient.name }],
    ...otherNames.map((otherName): Naming => [
      'otherFood',
      [otherName],
      { by: 'food', food, ...(saysMore(otherName, food) && { otherName }) },
    ]),
    ...substitutes.map((substitute): Naming => [
      'substitute',
      [substitute],
      { by: 'substitute', food, substitute },
    ]),
  ];
}

function namingsOf(recipe: Recipe, { foods, categoryNames }: Book): Naming[] {
  const { category, ingredients } = recipe;
  const used = ingredients.flatMap(({ food }) => foods[food] ?? []);
  // Only their sugar tells the sweets from the sauces in the category that they share.
  const course = used.some(({ kind }) => kind === 'sugar') ? ['dessert', 'sweet'] : ['sauce'];
  const isMeatFree = used.every(({ meatFree }) => meatFree);
  const traits: [Trait, string[]][] = [
    ['meatFree', isMeatFree ? ['vegetarian', 'veggie'] : []],
    ['easy', recipe.difficulty === 1 ? ['easy', 'simple'] : []],
    ['quick', recipe.totalMinutes <= QUICK_MINUTES ? ['quick', 'fast'] : []],
  ];
  return [
    ['title', [recipe.title], { by: 'title' }],
    ...recipe.otherNames.map((name): Naming => ['dish', [name], { by: 'dish', name }]),
    ['dish', category === 'sweets' ? course : [], { by: 'category', category }],
    ['category', categoryNames(category), { by: 'category', category }],
    ...traits.map(([trait, texts]): Naming => ['category', texts, { by: 'trait', trait }]),
    ...ingredients.flatMap((ingredient) => {
      const row = foods[ingredient.food];
      return row ? namingsOfFood(ingredient, row) : [];
    }),
  ];
}

/** Every name in the book, once for each reason, with the dishes that it leads to. */
export function collectNames(book: Book): Name[] {
  const names = new Map<string, Name>();
  for (const recipe of book.recipes) {
    for (const [role, texts, reason] of namingsOf(recipe, book)) {
      for (const text of texts) {
        const key = [role, text, ...Object.values(reason)].join();
        const name = names.get(key) ?? { role, words: wordsOf(text), reason, recipeIds: new Set() };
        name.recipeIds.add(recipe.id);
        names.set(key, name);
      }
    }
  }
  return [...names.values()];
}
