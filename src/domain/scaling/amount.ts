import type { Food } from '../food';
import type { Ingredient } from '../recipe';
import { formatFraction, isPlural } from './fractions';
import { formatGrams, formatMetricSpoons, formatMetricVolume, roundFigure } from './metric';
import type { Measures } from './options';
import { GARNISH_TOLERANCE, TOLERANCE, type Quantity } from './quantity';
import { formatTrace, ML_PER_TSP, TSP_PER_CUP, TSP_PER_TBSP } from './spoons';
import { formatButter, formatCans, formatOunces, formatUsVolume, GRAMS_PER_OUNCE } from './us';

const TEASPOONS_IN = { ml: 1 / ML_PER_TSP, tsp: 1, tbsp: TSP_PER_TBSP };

type Measured = 'g' | keyof typeof TEASPOONS_IN;

function metricAmount(unit: Measured, food: Food, rounded: number, keepsSpoons?: boolean): string {
  if (unit === 'g') return formatGrams(rounded);
  if (unit === 'ml') return formatMetricVolume(rounded);
  return formatMetricSpoons(rounded * TEASPOONS_IN[unit], food, keepsSpoons);
}

function usAmount(unit: Measured, food: Food, exact: number, tolerance: number): string {
  const byVolume = (teaspoons: number) =>
    formatTrace(teaspoons, food.liquid) ??
    (food.soldAs === 'stick' ? formatButter(teaspoons) : formatUsVolume(teaspoons, tolerance));
  if (unit !== 'g') return byVolume(exact * TEASPOONS_IN[unit]);
  if (food.gramsPerCup) return byVolume((exact / food.gramsPerCup) * TSP_PER_CUP);
  const ounces = exact / GRAMS_PER_OUNCE;
  if (ounces < 1) return formatGrams(roundFigure(exact));
  return food.soldAs === 'can' ? formatCans(ounces) : formatOunces(ounces);
}

/** Metric prints the rounded quantity, and US converts from the unrounded one. */
export function formatAmount(
  { unit, garnish }: Ingredient,
  food: Food,
  { exact, rounded }: Quantity,
  measures: Measures,
  keepsSpoons?: boolean,
): string {
  if (unit === 'pinch') return isPlural(rounded) ? `${rounded} pinches of` : 'a pinch of';
  if (unit === 'piece' || unit === 'none') return formatFraction(rounded);
  return measures === 'us'
    ? usAmount(unit, food, exact, garnish ? GARNISH_TOLERANCE : TOLERANCE)
    : metricAmount(unit, food, rounded, keepsSpoons);
}
