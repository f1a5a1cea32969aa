import type { RecipeEntry } from './recipe';
import type { Measures } from './scaling/options';
import { forCount } from './scaling/times';

/** Names a step from the index alone, so that an alarm need not load its recipe. */
export function actionOf(
  { actions }: RecipeEntry,
  order: number,
  servings: number,
  measures: Measures,
): string {
  const action = actions[order - 1] ?? '';
  if (typeof action === 'string') return action;
  const { text = '', us = text } = forCount(action, servings) ?? {};
  return measures === 'us' ? us : text;
}
