import { dishRoute } from '@/application/dishes';
import { findRecipe } from '@/content/cookbook';
import { scaleRecipe } from '@/content/scaleRecipe';
import { stopToTime } from '@/domain/route';

const boil = { altitudeMetres: 0, tasteSec: 0 };

/** Taps a step's Start timer as the recipe's page does, or its Another batch for `round`. */
export function startStep(app, recipeId, order, round = undefined) {
  const state = app.saved.getState();
  const recipe = findRecipe(recipeId);
  const servings = state.dishes[recipeId]?.servings ?? recipe.baseServings;
  const { timer } = scaleRecipe(recipe, { servings, measures: 'metric', boil }).steps[order - 1];
  const { route, place } = dishRoute(state, recipeId);
  const stop = round ? { step: order, round } : stopToTime(route, place, order);
  return app.cooking.startStep(recipeId, stop, timer);
}
