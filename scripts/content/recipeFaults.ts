import { readdirSync, readFileSync } from 'node:fs';
import { ingredientFaults } from './ingredientFaults';
import { recipeSchema } from './schema';
import { textFaults } from './textFaults';

const FOLDER = 'src/content/recipes';

export const recipeIds = () => readdirSync(FOLDER).map((file) => file.replace(/\.json$/, ''));

export const readRecipeFile = (id: string): unknown =>
  JSON.parse(readFileSync(`${FOLDER}/${id}.json`, 'utf8'));

function* faultsOf(id: string, content: unknown) {
  const { data: recipe, error } = recipeSchema.safeParse(content);
  if (error) return yield* error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

  if (recipe.id !== id || recipe.imageKey !== id) yield `id and imageKey should be "${id}"`;
  const timed = recipe.steps.reduce((sum, { timerSeconds }) => sum + (timerSeconds ?? 0), 0);
  if (timed > recipe.totalMinutes * 60) {
    yield `totalMinutes does not cover the timers' ${Math.ceil(timed / 60)} minutes`;
  }
  yield* ingredientFaults(recipe);
  yield* textFaults(recipe);
}

/** Each fault names its file. */
export const recipeFaults = (id: string, content: unknown) =>
  [...new Set(faultsOf(id, content))].map((fault) => `${FOLDER}/${id}.json: ${fault}`);
