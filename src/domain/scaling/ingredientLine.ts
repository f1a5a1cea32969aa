import type { Food } from '../food';
import type { Ingredient } from '../recipe';
import { listedMeasure } from './amount';
import { eggWeight, type EggWeight } from './eggWeight';
import { isPlural } from './fractions';
import type { Measures } from './options';
import { partOf, type Part } from './parts';
import { EPSILON, scaleQuantity, type Quantity } from './quantity';
import { joinUnits, type Reword } from './wording';

/** An ingredient as it reads for one serving count. The list and every text share it. */
export interface IngredientLine {
  key: string;
  /** Empty where the cook judges the amount. */
  amount: string;
  /** How much `amount` says, in the recipe's own unit; 0 where there is none. */
  quantity: number;
  name: string;
  note?: string;
  plural: boolean;
  /** Which way a fraction of an egg was rounded. */
  eggRounded: 'up' | 'down' | null;
  /** Only for an ingredient that is marked `weighed`. */
  eggWeight?: EggWeight;
}

export interface LineContext {
  foods: Record<string, Food>;
  baseServings: number;
  servings: number;
  measures: Measures;
  reword: Reword;
  /**
   * The ingredients that the steps split by round or serving. The parts must add up to the listed
   * amount.
   */
  portioned?: Ingredient[];
}

/** The same egg is one size up on a US carton. */
const usEggSize = (note: string) => note.replace('medium', 'large');

function eggRounding({ exact, rounded }: Quantity): IngredientLine['eggRounded'] {
  if (Math.abs(rounded - exact) < EPSILON) return null;
  return rounded > exact ? 'up' : 'down';
}

export function scaleIngredient(
  ingredient: Ingredient,
  { foods, baseServings, servings, measures, reword, portioned }: LineContext,
  part?: Part,
): IngredientLine {
  const { key, unit, egg, note } = ingredient;
  const food = foods[ingredient.food];
  if (!food) throw new Error(`"${ingredient.food}" is not in the table of foods`);
  const whole = scaleQuantity(ingredient, baseServings, servings);
  const portions = portioned?.includes(ingredient) ? servings : 1;
  const measureOf = (all: Quantity) =>
    part
      ? partOf({ ...all, ingredient, food, portions }, part, measures)
      : listedMeasure(ingredient, food, all, measures, portions);
  const { text, value } = whole ? measureOf(whole) : { text: '', value: 0 };
  const plural = unit === 'piece' && isPlural(value);
  const name = reword(plural ? (ingredient.plural ?? ingredient.name) : ingredient.name);
  return {
    key,
    amount: joinUnits(text),
    quantity: value,
    name: /\bcans?\b/.test(text) ? name.replace('canned ', '') : name,
    note: note && reword(egg && measures === 'us' ? usEggSize(note) : note),
    plural,
    eggRounded: whole && egg ? eggRounding(whole) : null,
    eggWeight: egg && ingredient.weighed ? eggWeight(egg, value, measures) : undefined,
  };
}
