import { formatFraction, splitFraction } from './fractions';
import { EPSILON, isWhole, roundToStep } from './quantity';

export const TSP_PER_TBSP = 3;
export const ML_PER_TSP = 5;
export const SMALLEST_SPOON = 1 / 8;

/** No spoon holds ⅜, so such an amount takes two: "¼ tsp + ⅛ tsp". */
function formatTeaspoons(teaspoons: number): string {
  const { text, rest } = splitFraction(teaspoons);
  if (rest === 0) return `${text} tsp`;
  const eighths = roundToStep(teaspoons, SMALLEST_SPOON);
  return splitFraction(eighths).rest === 0
    ? `${formatFraction(eighths)} tsp`
    : `${formatFraction(eighths - SMALLEST_SPOON)} tsp + ⅛ tsp`;
}

export function formatSpoons(teaspoons: number): string {
  const tablespoons = teaspoons / TSP_PER_TBSP;
  if (tablespoons < 1 - EPSILON) return formatTeaspoons(teaspoons);
  if (isWhole(tablespoons * 2)) return `${formatFraction(tablespoons)} tbsp`;
  const whole = Math.floor(tablespoons);
  const rest = teaspoons - whole * TSP_PER_TBSP;
  return rest < SMALLEST_SPOON - EPSILON
    ? `${whole} tbsp`
    : `${whole} tbsp + ${formatTeaspoons(rest)}`;
}
