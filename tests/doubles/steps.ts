import { findRecipe } from '@/content/cookbook';
import { scaleRecipe } from '@/content/scaleRecipe';

const boil = { size: 'M', start: 'fridge', altitudeMetres: 0, tasteSec: 0 };

export const stepsOf = (recipeId, servings = findRecipe(recipeId).baseServings) =>
  scaleRecipe(findRecipe(recipeId), { servings, measures: 'metric', boil }).steps;

/** Starts a step's timer as the recipe's page does, at the servings that the dish has. */
export function startStep(app, recipeId, order, anotherBatch = false) {
  const servings = app.saved.getState().dishes[recipeId]?.servings;
  return app.timers.startStep(recipeId, stepsOf(recipeId, servings), order, anotherBatch);
}
