import { BASE_UNITS, type BaseUnit, type Food } from '../food';
import type { Ingredient, Unit } from '../recipe';
import { isFigure, listedMeasure, TEASPOONS_IN } from '../scaling/amount';
import { countOf } from '../scaling/fractions';
import type { IngredientLine } from '../scaling/ingredientLine';
import { formatGrams } from '../scaling/metric';
import type { Measures } from '../scaling/options';
import { EPSILON } from '../scaling/quantity';
import { ML_PER_TSP, SMALLEST_SPOON, TSP_PER_CUP } from '../scaling/spoons';
import { GRAMS_PER_OUNCE, inCans, OUNCES_PER_CAN, type Measure } from '../scaling/us';

/** One row of one dish's ingredient list. */
export interface Need {
  ingredient: Ingredient;
  food: Food;
  line: IngredientLine;
}

export type Needs = [Need, ...Need[]];

const GRAMS_PER_TIN = { metric: 400, us: OUNCES_PER_CAN * GRAMS_PER_OUNCE };
const TEASPOONS: Partial<Record<Unit, number>> = { ...TEASPOONS_IN, pinch: SMALLEST_SPOON };
/** The factor by which `atLeast` raises an amount. Small enough to skip no measure. */
const NEXT_TRY = 1.002;

export const roundUp = (value: number, step = 1) => Math.ceil(value / step - EPSILON) * step;

/** Needs of one food can be added up where this is the same. */
export function baseUnitOf({ ingredient: { unit }, food }: Need): BaseUnit {
  if (unit === 'piece') return unit;
  return unit === 'g' || food.gramsPerCup ? 'g' : 'ml';
}

/** One of `unit`, in the food's base unit. */
function sizeOf(unit: Unit, { gramsPerCup }: Food) {
  const teaspoons = TEASPOONS[unit];
  return teaspoons ? teaspoons * (gramsPerCup ? gramsPerCup / TSP_PER_CUP : ML_PER_TSP) : 1;
}

/** A pinch or a scant spoon counts as the next eighth of a teaspoon. */
function inBaseUnit(quantity: number, unit: Unit, food: Food) {
  const teaspoons = quantity * (TEASPOONS[unit] ?? Infinity);
  return teaspoons < 1
    ? roundUp(teaspoons, SMALLEST_SPOON) * sizeOf('tsp', food)
    : quantity * sizeOf(unit, food);
}

export const totalOf = (needs: Need[]) =>
  needs.reduce(
    (sum, { ingredient, food, line }) => sum + inBaseUnit(line.quantity, ingredient.unit, food),
    0,
  );

function inWholeTins(grams: number, measures: Measures): Measure {
  const tins = roundUp(grams / GRAMS_PER_TIN[measures]);
  const value = tins * GRAMS_PER_TIN[measures];
  const text =
    measures === 'us'
      ? inCans(tins * OUNCES_PER_CAN, 0).text
      : `${formatGrams(value)} (${countOf(tins, 'tin', 'tins')}) of`;
  return { text, value };
}

/** A recipe's measure may round down, so this takes the first one that holds the whole total. */
function atLeast(total: number, ingredient: Ingredient, food: Food, measures: Measures): Measure {
  for (let exact = total / sizeOf(ingredient.unit, food); ; exact *= NEXT_TRY) {
    const rounded = isFigure(ingredient) ? roundUp(exact, exact > 1000 ? 50 : 5) : exact;
    const { text, value } = listedMeasure(ingredient, food, { exact, rounded }, measures);
    const held = inBaseUnit(value, ingredient.unit, food);
    if (held >= total - EPSILON) return { text, value: held };
  }
}

const weighed: typeof atLeast = (grams, ingredient, food, measures) =>
  atLeast(grams, { ...ingredient, unit: 'g', garnish: false }, food, measures);

/** Cooked rice becomes the dry rice that makes it. Any other need stays as it is. */
export function uncooked(need: Need, foods: Record<string, Food>, measures: Measures): Need {
  const from = need.food.cookedFrom;
  const food = from && foods[from.food];
  if (!food) return need;
  const ingredient = { ...need.ingredient, food: from.food, unit: 'g' } as const;
  const { text, value } = weighed(totalOf([need]) / from.yields, ingredient, food, measures);
  return { ingredient, food, line: { ...need.line, amount: text, quantity: value } };
}

/** For needs of one food and base unit, which is the unit of the result's value. */
export function sumOf(needs: Needs, measures: Measures): Measure {
  const [{ ingredient, food, line }, ...others] = needs;
  const total = totalOf(needs);
  if (food.soldAs === 'can') return inWholeTins(total, measures);
  if (food.soldAs === 'weight')
    return weighed(total, ingredient, { ...food, gramsPerCup: undefined }, measures);
  if (others.length === 0)
    return { text: line.amount, value: line.quantity * sizeOf(ingredient.unit, food) };
  const isUsed = (unit: Unit) => needs.some((need) => need.ingredient.unit === unit);
  const unit = BASE_UNITS.find(isUsed) ?? 'tsp';
  return atLeast(total, { ...ingredient, unit, garnish: false }, food, measures);
}
