import type { Food } from '../food';
import type { Ingredient } from '../recipe';
import { formatFraction, isPlural } from './fractions';
import { formatGrams, formatMetricVolume, inMetricSpoons, roundFigure } from './metric';
import type { Measures } from './options';
import { GARNISH_TOLERANCE, TOLERANCE, type Quantity } from './quantity';
import { formatTrace, ML_PER_TSP, TSP_PER_CUP, TSP_PER_TBSP } from './spoons';
import { GRAMS_PER_OUNCE, inCans, inCups, inOunces, inSticks, type Measure } from './us';

export const TEASPOONS_IN = { ml: 1 / ML_PER_TSP, tsp: 1, tbsp: TSP_PER_TBSP };

type Measured = Ingredient & { unit: 'g' | keyof typeof TEASPOONS_IN };

export const isMeasured = (ingredient: Ingredient): ingredient is Measured =>
  ingredient.unit === 'g' || ingredient.unit in TEASPOONS_IN;

/** Written as a plain number, where other units take fractions. */
export const isFigure = ({ unit }: Ingredient) => unit === 'g' || unit === 'ml';

function metricAmount(
  { unit }: Measured,
  food: Food,
  rounded: number,
  keepsSpoons: boolean,
): Measure {
  if (unit === 'g') return { text: formatGrams(rounded), value: rounded };
  if (unit === 'ml') return { text: formatMetricVolume(rounded), value: rounded };
  const { text, value } = inMetricSpoons(rounded * TEASPOONS_IN[unit], food, keepsSpoons);
  return { text, value: value / TEASPOONS_IN[unit] };
}

/** The result's `value` is in the recipe's own unit. */
export function usMeasure(
  { unit }: Measured,
  food: Food,
  exact: number,
  tolerance: number,
): Measure {
  function by(measure: typeof inCups, factor: number): Measure {
    const { text, value } = measure(exact * factor, tolerance);
    return { text, value: value / factor };
  }
  function byVolume(teaspoonsEach: number): Measure {
    const trace = formatTrace(exact * teaspoonsEach, food.liquid);
    if (trace) return { text: trace, value: exact };
    return by(food.soldAs === 'stick' ? inSticks : inCups, teaspoonsEach);
  }
  if (unit !== 'g') return byVolume(TEASPOONS_IN[unit]);
  if (food.gramsPerCup) return byVolume(TSP_PER_CUP / food.gramsPerCup);
  if (exact >= GRAMS_PER_OUNCE)
    return by(food.soldAs === 'can' ? inCans : inOunces, 1 / GRAMS_PER_OUNCE);
  const value = roundFigure(exact, tolerance);
  return { text: formatGrams(value), value };
}

/**
 * The US amount for the ingredient list. An ingredient that is split into portions is listed as
 * their sum, since ⅓ cup does not give six servings 1 tbsp each. Butter keeps to the marks on its
 * wrapper.
 */
export function usListed(ingredient: Measured, food: Food, exact: number, portions = 1): Measure {
  const tolerance = ingredient.garnish ? GARNISH_TOLERANCE : TOLERANCE;
  if (portions === 1 || food.soldAs === 'stick')
    return usMeasure(ingredient, food, exact, tolerance);
  const each = usMeasure(ingredient, food, exact / portions, tolerance);
  return usMeasure(ingredient, food, each.value * portions, 0);
}

/** Metric prints the rounded quantity, and US converts from the unrounded one. */
export function listedMeasure(
  ingredient: Ingredient,
  food: Food,
  { exact, rounded }: Quantity,
  measures: Measures,
  /** The servings if the steps split this ingredient by round or serving, and otherwise 1. */
  portions = 1,
): Measure {
  if (ingredient.unit === 'pinch')
    return { text: isPlural(rounded) ? `${rounded} pinches of` : 'a pinch of', value: rounded };
  if (!isMeasured(ingredient)) return { text: formatFraction(rounded), value: rounded };
  return measures === 'us'
    ? usListed(ingredient, food, exact, portions)
    : metricAmount(ingredient, food, rounded, portions > 1);
}
