// What follows from the recipes' own text, and so is written by `npm run recipe -- --write`.
import { readFileSync, writeFileSync } from 'node:fs';
import { foods } from '@/content/foods';
import { SERVING_COUNTS, type ActionWording, type Recipe, type RecipeEntry } from '@/domain/recipe';
import { pageOf } from './pages';
import { recipePath } from './recipeFiles';
import { amountRefsOf } from './templateFaults';

/**
 * Serving counts with the same wording share an entry, and an action that never varies is plain
 * text.
 */
function actionsOf(recipe: Recipe): ActionWording[] {
  const counts = SERVING_COUNTS.map((upTo) => ({
    upTo,
    metric: pageOf(recipe, upTo, 'metric').steps,
    us: pageOf(recipe, upTo, 'us').steps,
  }));
  return recipe.steps.map((_, index) => {
    const runs = counts
      .map(({ upTo, metric, us }) => {
        const [text = '', inUs] = [metric[index]?.action, us[index]?.action];
        return { upTo, text, us: inUs === text ? undefined : inUs };
      })
      .filter(({ text, us }, at, all) => text !== all[at + 1]?.text || us !== all[at + 1]?.us);
    const [first] = runs;
    return runs.length === 1 && first && !first.us ? first.text : runs;
  });
}

export const entryOf = (recipe: Recipe): RecipeEntry => ({
  id: recipe.id,
  title: recipe.title,
  category: recipe.category,
  baseServings: recipe.baseServings,
  totalMinutes: recipe.totalMinutes,
  difficulty: recipe.difficulty,
  imageKey: recipe.imageKey,
  meatFree: recipe.ingredients.every(({ food }) => foods[food]?.meatFree),
  boilingStep: recipe.steps.find(({ choosesDoneness }) => choosesDoneness)?.order ?? null,
  rounds: recipe.rounds && {
    holds: recipe.rounds.holds,
    firstStep: recipe.rounds.firstStep,
    lastStep: recipe.rounds.lastStep,
  },
  actions: actionsOf(recipe),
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
