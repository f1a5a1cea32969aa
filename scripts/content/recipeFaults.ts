import * as v from 'valibot';
import { findRecipe } from '@/content/cookbook';
import type { Recipe } from '@/domain/recipe';
import { spareEggParts } from '@/domain/scaling/scaleRecipe';
import { dishFaults, dishFieldFaults } from './dishFaults';
import { ingredientFaults, listFaults } from './ingredientFaults';
import { pagesOf, type Page } from './pages';
import { recipePath } from './recipeFiles';
import { recipeSchema } from './schema';
import { shareFaults } from './shareFaults';
import { templateFaults } from './templateFaults';
import { timeFaults, timerFieldFaults } from './timeFaults';
import { titleFaults, wordFaults } from './wordFaults';

function* leftoverFaults(recipe: Recipe) {
  const part = spareEggParts(recipe, recipe.baseServings)?.part;
  const user = findRecipe(recipe.leftoverRecipeId ?? null);
  if (part && !user?.ingredients.some(({ egg }) => egg === part)) {
    yield `leftoverRecipeId should name a recipe that uses the spare ${part}s`;
  }
  if (!part && recipe.leftoverRecipeId) yield 'it has a leftoverRecipeId, but leaves nothing';
}

function* pageFaults(recipe: Recipe, page: Page) {
  yield* listFaults(recipe, page);
  yield* shareFaults(recipe, page);
  yield* timeFaults(page);
  yield* wordFaults(page);
  yield* dishFaults(recipe, page);
}

/** A fault that many pages share is given once, with their counts. */
function* faultsOfPages(recipe: Recipe) {
  const counts = new Map<string, Set<number>>();
  for (const page of pagesOf(recipe)) {
    for (const fault of pageFaults(recipe, page)) {
      counts.set(fault, (counts.get(fault) ?? new Set<number>()).add(page.servings));
    }
  }
  for (const [fault, servings] of counts) yield `${fault} (for ${[...servings].join(', ')})`;
}

function* faultsOf(id: string, content: unknown) {
  const parsed = v.safeParse(recipeSchema, content);
  if (!parsed.success) {
    return yield* parsed.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  }
  const recipe = parsed.output;
  if (recipe.id !== id || recipe.imageKey !== id) yield `id and imageKey should be "${id}"`;
  yield* titleFaults(recipe);
  yield* ingredientFaults(recipe);
  yield* templateFaults(recipe);
  yield* leftoverFaults(recipe);
  yield* dishFieldFaults(recipe);
  try {
    yield* timerFieldFaults(recipe);
    yield* faultsOfPages(recipe);
  } catch (error) {
    yield (error as Error).message;
  }
}

/** Each fault names its file. */
export const recipeFaults = (id: string, content: unknown) =>
  [...new Set(faultsOf(id, content))].map((fault) => `${recipePath(id)}: ${fault}`);
