import { SERVING_COUNTS, type Ingredient, type Recipe } from '@/domain/recipe';
import { splitFraction } from '@/domain/scaling/fractions';
import { scaleIngredient } from '@/domain/scaling/ingredientLine';
import { isWhole, MEASURES, scaleQuantity } from '@/domain/scaling/quantity';
import { readAmount } from './readAmount';

const MOST_ERROR = 0.1 + 1e-9;

function* fieldFaults(ingredient: Ingredient) {
  const { unit, qtyPerBase, roundTo, scalable, plural, egg, note } = ingredient;
  if ((unit === 'none') !== (qtyPerBase === null)) yield 'unit "none" goes with qtyPerBase null';
  if (scalable && (unit === 'none' || unit === 'pinch')) yield `unit "${unit}" cannot be scalable`;
  if ((unit === 'piece') !== (plural !== undefined)) yield 'plural goes with unit "piece"';
  if (egg && (unit !== 'piece' || roundTo !== 1)) yield 'an egg has unit "piece" and roundTo 1';
  if (qtyPerBase !== null && !isWhole(qtyPerBase / roundTo)) {
    yield 'qtyPerBase is not a multiple of roundTo';
  }
  if (note && /[\d{]/.test(note)) yield 'a note holds no figure or reference';
}

function* amountFaults(ingredient: Ingredient, baseServings: number) {
  const { unit, gramsPerCup } = ingredient;
  for (const servings of SERVING_COUNTS) {
    const quantity = scaleQuantity(ingredient, baseServings, servings);
    if (!quantity) return;
    if (unit === 'piece') {
      if (splitFraction(quantity.rounded).rest)
        yield `no kitchen fraction fits ${servings} servings`;
      continue;
    }
    for (const measures of MEASURES) {
      const { amount } = scaleIngredient(ingredient, baseServings, servings, measures);
      const shown = readAmount(amount, unit, gramsPerCup);
      if (shown !== null && !(Math.abs(shown / quantity.exact - 1) <= MOST_ERROR)) {
        yield `"${amount}" for ${servings} is over a tenth off ${quantity.exact.toFixed(3)} ${unit}`;
      }
      if (amount.split('+').length > 2) yield `"${amount}" for ${servings} takes three measures`;
    }
  }
}

export function* ingredientFaults({ id, ingredients, baseServings }: Recipe) {
  if (!ingredients.some(({ egg }) => egg)) yield 'no ingredient is marked as egg';
  for (const ingredient of ingredients) {
    const faults = [...fieldFaults(ingredient), ...amountFaults(ingredient, baseServings)];
    if (ingredient.recipeId !== id) faults.push(`recipeId is not "${id}"`);
    if (ingredients.find(({ key }) => key === ingredient.key) !== ingredient) {
      faults.push('the key is taken');
    }
    yield* faults.map((fault) => `ingredient "${ingredient.key}": ${fault}`);
  }
}
