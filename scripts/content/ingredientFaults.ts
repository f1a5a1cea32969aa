import { foods } from '@/content/foods';
import type { Ingredient, Recipe } from '@/domain/recipe';
import { GARNISH_TOLERANCE, isWhole, scaleQuantity, TOLERANCE } from '@/domain/scaling/quantity';
import type { Page } from './pages';
import { isForbiddenSum, readAmount, smallestSpoon } from './readAmount';

const METRIC_TOLERANCE = 0.1;
const CUT = /\b(chop|slic|dic|grat|crush|snip|cub|shred)(?:p|d)?ed\b/;

function* fieldFaults(ingredient: Ingredient) {
  const { food, unit, qtyPerBase, roundTo, scalable, plural, egg, weighed, note } = ingredient;
  const { kind, soldAs } = foods[food] ?? {};
  if ((unit === 'none') !== (qtyPerBase === null)) yield 'unit "none" goes with qtyPerBase null';
  if (scalable && (unit === 'none' || unit === 'pinch')) yield `unit "${unit}" cannot be scalable`;
  if (!scalable && ['g', 'ml', 'piece'].includes(unit)) yield 'list what the count really uses';
  if (food === 'salt' && unit === 'pinch') yield 'a pinch does not salt eight servings: use tsp';
  if ((unit === 'piece') !== (plural !== undefined)) yield 'plural goes with unit "piece"';
  if ((kind === 'egg') !== (egg !== undefined)) yield 'egg goes with a food that is egg';
  if (weighed && !egg) yield 'weighed goes with egg';
  if (egg && /\b(?:small|large|jumbo)\b/.test(`${ingredient.name} ${note}`)) {
    yield 'the page says that eggs are medium';
  }
  if (unit === 'piece' && !isWhole(roundTo * (soldAs === 'whole' ? 1 : 2))) {
    yield `roundTo should give ${soldAs === 'whole' ? 'whole ones' : 'halves or whole ones'}`;
  }
  if (qtyPerBase !== null && !isWhole(qtyPerBase / roundTo)) {
    yield 'qtyPerBase is not a multiple of roundTo';
  }
  if (note && /[\d{]/.test(note)) yield 'a note holds no figure or reference';
}

/** The step that first calls for something sliced or chopped has to say so. */
function* cutFaults({ note = '' }: Ingredient, index: number, { steps }: Recipe) {
  const [cut, stem = ''] = CUT.exec(note.split(/\bor /)[0] ?? '') ?? [];
  const first = steps.find(({ amountRefs }) => amountRefs.includes(index));
  if (cut && first && !first.detailText.toLowerCase().includes(stem)) {
    yield `step ${first.order} does not say that it is ${cut}`;
  }
}

/** Whether a printed amount is as near to `exact` as its system of measure has to be. */
export function isNearEnough(ingredient: Ingredient, printed: string, exact: number, page: Page) {
  const { food, unit, garnish } = ingredient;
  const { gramsPerCup } = foods[food] ?? {};
  const shown = readAmount(printed, unit, gramsPerCup);
  if (shown === null) return true;
  const strict = page.measures === 'us' ? TOLERANCE : METRIC_TOLERANCE;
  const allowed = Math.max(
    exact * (garnish ? GARNISH_TOLERANCE : strict),
    unit === 'piece' ? 0 : smallestSpoon(unit, gramsPerCup),
  );
  return Math.abs(shown - exact) <= allowed + 1e-9;
}

export function* ingredientFaults(recipe: Recipe) {
  const { id, ingredients } = recipe;
  if (!ingredients.some(({ egg }) => egg)) yield 'no ingredient is marked as egg';
  for (const [index, ingredient] of ingredients.entries()) {
    const faults = [...fieldFaults(ingredient), ...cutFaults(ingredient, index, recipe)];
    if (ingredient.recipeId !== id) faults.push(`recipeId is not "${id}"`);
    if (ingredients.findIndex(({ key }) => key === ingredient.key) !== index) {
      faults.push('the key is taken');
    }
    yield* faults.map((fault) => `ingredient "${ingredient.key}": ${fault}`);
  }
}

export function* listFaults({ ingredients, baseServings }: Recipe, page: Page) {
  for (const [index, ingredient] of ingredients.entries()) {
    const { amount = '', eggRounded } = page.ingredients[index] ?? {};
    const exact = scaleQuantity(ingredient, baseServings, page.servings)?.exact;
    const named = `ingredient "${ingredient.key}": "${amount}"`;
    if (exact && ingredient.unit !== 'piece' && !isNearEnough(ingredient, amount, exact, page)) {
      yield `${named} is too far off ${Number(exact.toFixed(2))} ${ingredient.unit}`;
    }
    if (ingredient.weighed && eggRounded) yield `${named} is rounded, which skews the ratio`;
    if (isForbiddenSum(amount)) yield `${named} is a sum that no cook would write`;
    if (/\d{4}/.test(amount)) yield `${named} needs a roundTo that gives a rounder figure`;
  }
}
