import type { Food } from '../food';
import type { Category, Recipe } from '../recipe';
import { QUICK_MINUTES } from './filters';
import { wordsOf } from './words';

/** How a name leads to a dish, the best first. */
export const ROLES = ['title', 'dish', 'category', 'food', 'otherFood', 'substitute'] as const;
export type Role = (typeof ROLES)[number];

export interface Name {
  role: Role;
  words: string[];
  recipeIds: Set<string>;
}

export interface Book {
  recipes: Recipe[];
  foods: Record<string, Food>;
  categoryNames: (category: Category) => string[];
}

function namesOf(recipe: Recipe, { foods, categoryNames }: Book): Record<Role, string[]> {
  const used = recipe.ingredients.flatMap(({ food }) => foods[food] ?? []);
  // Only their sugar tells the sweets from the sauces in the category that they share.
  const course = used.some(({ kind }) => kind === 'sugar') ? ['dessert', 'sweet'] : ['sauce'];
  return {
    title: [recipe.title],
    dish: [...recipe.otherNames, ...(recipe.category === 'sweets' ? course : [])],
    category: [
      ...categoryNames(recipe.category),
      ...(used.every(({ meatFree }) => meatFree) ? ['vegetarian', 'veggie'] : []),
      ...(recipe.difficulty === 1 ? ['easy', 'simple'] : []),
      ...(recipe.totalMinutes <= QUICK_MINUTES ? ['quick', 'fast'] : []),
    ],
    food: used.flatMap(({ name, usName = name, kind }) => [name, usName, kind]),
    otherFood: [
      ...used.flatMap(({ otherNames }) => otherNames),
      ...recipe.ingredients.map(({ name }) => name),
    ],
    substitute: used.flatMap(({ substitutes }) => substitutes),
  };
}

/** Every name in the book, once for each role, with the dishes that it leads to. */
export function collectNames(book: Book): Name[] {
  const names = new Map<string, Name>();
  for (const recipe of book.recipes) {
    const byRole = namesOf(recipe, book);
    for (const role of ROLES) {
      for (const text of byRole[role]) {
        const key = `${role} ${text}`;
        const name = names.get(key) ?? { role, words: wordsOf(text), recipeIds: new Set() };
        name.recipeIds.add(recipe.id);
        names.set(key, name);
      }
    }
  }
  return [...names.values()];
}
