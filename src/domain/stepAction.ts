import type { RecipeEntry } from './recipe';
import type { Measures } from './scaling/options';

/** Names a step from the index alone, so that an alarm need not load its recipe. */
export function actionOf(
  { actions }: RecipeEntry,
  order: number,
  servings: number,
  measures: Measures,
): string {
  const action = actions[order - 1] ?? '';
  if (typeof action === 'string') return action;
  const { text = '', us = text } = action.find(({ upTo }) => servings <= upTo) ?? {};
  return measures === 'us' ? us : text;
}
