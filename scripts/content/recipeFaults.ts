import * as v from 'valibot';
import { findRecipe } from '@/content/cookbook';
import { SERVING_COUNTS, type Recipe } from '@/domain/recipe';
import { eggsNeeded, spareEggParts } from '@/domain/scaling/eggsNeeded';
import { dishFaults, dishFieldFaults } from './dishFaults';
import { ingredientFaults, listFaults } from './ingredientFaults';
import { pagesOf, type Page } from './pages';
import { recipePath } from './recipeFiles';
import { recipeSchema } from './schema';
import { shareFaults } from './shareFaults';
import { templateFaults } from './templateFaults';
import { timeFaults, timerFieldFaults } from './timeFaults';
import { titleFaults, wordFaults } from './wordFaults';

/** The link opens the other recipe at the servings that use up what this one leaves. */
function* leftoverFaults(recipe: Recipe, { servings }: Page) {
  const spare = spareEggParts(recipe, servings);
  const leftoverRecipe = findRecipe(recipe.leftoverRecipeId ?? null);
  if (!spare) {
    if (recipe.leftoverRecipeId) yield 'it has a leftoverRecipeId, but leaves nothing';
  } else if (!leftoverRecipe?.ingredients.every(({ egg }) => !egg || egg === spare.part)) {
    yield `leftoverRecipeId should name a recipe that uses the spare ${spare.part}s, and no other egg`;
  } else if (!SERVING_COUNTS.some((count) => eggsNeeded(leftoverRecipe, count) === spare.count)) {
    yield `no count of "${leftoverRecipe.id}" uses up the spare ${spare.part}s`;
  }
}

function* pageFaults(recipe: Recipe, page: Page) {
  yield* listFaults(recipe, page);
  yield* shareFaults(recipe, page);
  yield* leftoverFaults(recipe, page);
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
