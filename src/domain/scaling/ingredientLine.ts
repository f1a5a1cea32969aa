import type { Ingredient } from '../recipe';
import { formatFraction, isPlural } from './fractions';
import { formatGrams, formatMillilitres } from './metric';
import { EPSILON, isWhole, scaleQuantity, type Measures, type Quantity } from './quantity';
import { formatSpoons, ML_PER_TSP, SMALLEST_SPOON, TSP_PER_TBSP } from './spoons';
import { formatOunces, formatUsSpoons, formatUsVolume, GRAMS_PER_OUNCE, TSP_PER_CUP } from './us';

/** An ingredient as it reads for one serving count. The list and every text share it. */
export interface IngredientLine {
  key: string;
  /** Empty where the cook judges the amount. */
  amount: string;
  name: string;
  note?: string;
  plural: boolean;
  /** Which way a fraction of an egg was rounded. */
  eggRounded: 'up' | 'down' | null;
}

/** From here on a jug is quicker than a spoon. */
const JUG_TEASPOONS = 6 * TSP_PER_TBSP;

function orPinch(teaspoons: number, liquid: boolean | undefined, format: typeof formatSpoons) {
  if (teaspoons >= SMALLEST_SPOON - EPSILON) return format(teaspoons);
  return liquid ? 'a few drops of' : 'a pinch of';
}

function formatSpooned({ liquid }: Ingredient, teaspoons: number, measures: Measures): string {
  if (measures === 'us') return orPinch(teaspoons, liquid, formatUsSpoons);
  if (liquid && teaspoons >= JUG_TEASPOONS && isWhole(teaspoons)) {
    return formatMillilitres(teaspoons * ML_PER_TSP);
  }
  return orPinch(teaspoons, liquid, formatSpoons);
}

function formatUsWeight({ gramsPerCup }: Ingredient, { exact, rounded }: Quantity): string {
  if (gramsPerCup) return orPinch((exact / gramsPerCup) * TSP_PER_CUP, false, formatUsVolume);
  return exact < GRAMS_PER_OUNCE ? formatGrams(rounded) : formatOunces(exact / GRAMS_PER_OUNCE);
}

function formatAmount(ingredient: Ingredient, quantity: Quantity, measures: Measures): string {
  const { exact, rounded } = quantity;
  switch (ingredient.unit) {
    case 'g':
      return measures === 'us' ? formatUsWeight(ingredient, quantity) : formatGrams(rounded);
    case 'ml':
      return measures === 'us'
        ? orPinch(exact / ML_PER_TSP, true, formatUsVolume)
        : formatMillilitres(rounded);
    case 'tsp':
      return formatSpooned(ingredient, rounded, measures);
    case 'tbsp':
      return formatSpooned(ingredient, rounded * TSP_PER_TBSP, measures);
    case 'pinch':
      return isPlural(rounded) ? `${rounded} pinches of` : 'a pinch of';
    case 'piece':
    case 'none':
      return formatFraction(rounded);
  }
}

function eggRounding({ exact, rounded }: Quantity): IngredientLine['eggRounded'] {
  if (Math.abs(rounded - exact) < EPSILON) return null;
  return rounded > exact ? 'up' : 'down';
}

export function scaleIngredient(
  ingredient: Ingredient,
  baseServings: number,
  servings: number,
  measures: Measures,
): IngredientLine {
  const quantity = scaleQuantity(ingredient, baseServings, servings);
  const plural = ingredient.unit === 'piece' && isPlural(quantity?.rounded ?? 0);
  return {
    key: ingredient.key,
    amount: quantity ? formatAmount(ingredient, quantity, measures) : '',
    name: plural ? (ingredient.plural ?? ingredient.name) : ingredient.name,
    note: ingredient.note,
    plural,
    eggRounded: quantity && ingredient.egg ? eggRounding(quantity) : null,
  };
}

export const amountAndName = ({ amount, name }: IngredientLine) => `${amount} ${name}`.trim();

export const listLine = (line: IngredientLine) =>
  line.note ? `${amountAndName(line)}, ${line.note}` : amountAndName(line);
