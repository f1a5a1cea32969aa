// What follows from the recipes' own text, and so is written by `npm run recipe -- --write`.
import { readFileSync, writeFileSync } from 'node:fs';
import { foods } from '@/content/foods';
import type { Recipe, RecipeEntry } from '@/domain/recipe';
import { recipePath } from './recipeFiles';
import { amountRefsOf } from './templateFaults';

export const entryOf = (recipe: Recipe): RecipeEntry => ({
  id: recipe.id,
  title: recipe.title,
  category: recipe.category,
  baseServings: recipe.baseServings,
  totalMinutes: recipe.totalMinutes,
  difficulty: recipe.difficulty,
  imageKey: recipe.imageKey,
  stepCount: recipe.steps.length,
  meatFree: recipe.ingredients.every(({ food }) => foods[food]?.meatFree),
  boilingStep: recipe.steps.find(({ choosesDoneness }) => choosesDoneness)?.order ?? null,
});

/** A blank line between rows lets git merge changes to neighbouring recipes. */
export function writeIndex(recipes: Recipe[]) {
  const rows = recipes.map((recipe) => `  ${JSON.stringify(entryOf(recipe))}`);
  writeFileSync('src/content/recipeIndex.json', `[\n${rows.join(',\n\n')}\n]\n`);
}

/** Changes the text in place, so that the rest of the file keeps its layout. */
export function writeAmountRefs(recipe: Recipe) {
  const refs = recipe.steps.map(({ detailText }) => amountRefsOf(detailText, recipe).join(', '));
  const path = recipePath(recipe.id);
  const text = readFileSync(path, 'utf8');
  writeFileSync(
    path,
    text.replace(/(?<="amountRefs": \[)[^\]]*/g, () => refs.shift() ?? ''),
  );
}
