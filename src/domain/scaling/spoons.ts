import { formatFraction, nearestFraction } from './fractions';
import { EPSILON, isWhole, nearest, roundToStep } from './quantity';

export const TSP_PER_TBSP = 3;
export const TSP_PER_CUP = 48;
export const ML_PER_TSP = 5;
export const SMALLEST_SPOON = 1 / 8;

const HALF_TBSP = TSP_PER_TBSP / 2;

/** Under 2 tbsp an amount is one measure. From there, whole teaspoons may be added. */
export function measurable(teaspoons: number): number {
  if (teaspoons < 1) return nearestFraction(teaspoons);
  if (teaspoons < 2 * TSP_PER_TBSP) return roundToStep(teaspoons, 1 / 4);
  return nearest([roundToStep(teaspoons, 1), roundToStep(teaspoons, HALF_TBSP)], teaspoons);
}

/** No set of spoons has thirds. */
const withoutThirds = (fraction: string) =>
  fraction.replace('⅓', 'a scant ½').replace('⅔', 'a scant ¾');

export function formatSpoons(exact: number): string {
  const teaspoons = measurable(exact);
  const tablespoons = teaspoons / TSP_PER_TBSP;
  if (tablespoons >= 1 && isWhole(tablespoons * 2)) return `${formatFraction(tablespoons)} tbsp`;
  if (tablespoons < 2) return `${withoutThirds(formatFraction(teaspoons))} tsp`;
  return `${Math.floor(tablespoons)} tbsp + ${teaspoons % TSP_PER_TBSP} tsp`;
}

export const isOneMeasure = (teaspoons: number) => !formatSpoons(teaspoons).includes('+');

/** The words for less than any spoon holds, or null for more. */
export function formatTrace(teaspoons: number, liquid?: boolean): string | null {
  if (teaspoons >= SMALLEST_SPOON - EPSILON) return null;
  return liquid ? 'a few drops of' : 'a pinch of';
}
