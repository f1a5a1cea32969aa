import type { Food } from '../food';
import type { Ingredient } from '../recipe';
import { formatAmount } from './amount';
import { isPlural } from './fractions';
import { roundFigure } from './metric';
import type { Measures } from './options';
import { EPSILON, scaleQuantity, type Quantity } from './quantity';
import { joinUnits, type Reword } from './wording';

/** An ingredient as it reads for one serving count. The list and every text share it. */
export interface IngredientLine {
  key: string;
  /** Empty where the cook judges the amount. */
  amount: string;
  /** The rounded amount in the recipe's own unit, whatever the measures; 0 where there is none. */
  quantity: number;
  name: string;
  note?: string;
  plural: boolean;
  /** Which way a fraction of an egg was rounded. */
  eggRounded: 'up' | 'down' | null;
}

export interface LineContext {
  foods: Record<string, Food>;
  baseServings: number;
  servings: number;
  measures: Measures;
  reword: Reword;
  /** What the repeated steps measure out. It stays in spoons, or the rounds would not add up to it. */
  repeated?: Ingredient[];
}

/** What one round or one dish takes of an ingredient. */
export interface Part {
  share: number;
  /** For the last round, the shares of those before it. It takes what they leave. */
  earlier?: number[];
}

/** The same egg is one size up on a US carton. */
const usEggSizes = (note: string) =>
  note.replace(/\b(?:medium|large)\b/g, (size) => (size === 'medium' ? 'large' : 'extra-large'));

function eggRounding({ exact, rounded }: Quantity): IngredientLine['eggRounded'] {
  if (Math.abs(rounded - exact) < EPSILON) return null;
  return rounded > exact ? 'up' : 'down';
}

/** A part comes from the unrounded amount, and may be finer than the list's `roundTo`. */
function partOf(ingredient: Ingredient, whole: Quantity, { share, earlier }: Part): Quantity {
  const exact = whole.exact * share;
  const taken = earlier?.reduce(
    (sum, each) => sum + partOf(ingredient, whole, { share: each }).rounded,
    0,
  );
  if (taken) return { exact, rounded: whole.rounded - taken };
  return { exact, rounded: ['g', 'ml'].includes(ingredient.unit) ? roundFigure(exact) : exact };
}

export function scaleIngredient(
  ingredient: Ingredient,
  { foods, baseServings, servings, measures, reword, repeated }: LineContext,
  part: Part = { share: 1 },
): IngredientLine {
  const { key, unit, egg, note } = ingredient;
  const food = foods[ingredient.food];
  if (!food) throw new Error(`"${ingredient.food}" is not in the table of foods`);
  const whole = scaleQuantity(ingredient, baseServings, servings);
  const quantity = whole && part.share < 1 ? partOf(ingredient, whole, part) : whole;
  const keepsSpoons = repeated?.includes(ingredient);
  const amount = quantity ? formatAmount(ingredient, food, quantity, measures, keepsSpoons) : '';
  const plural = unit === 'piece' && isPlural(quantity?.rounded ?? 0);
  const name = reword(plural ? (ingredient.plural ?? ingredient.name) : ingredient.name);
  return {
    key,
    amount: joinUnits(amount),
    quantity: quantity?.rounded ?? 0,
    name: /\bcans?\b/.test(amount) ? name.replace('canned ', '') : name,
    note: note && reword(egg && measures === 'us' ? usEggSizes(note) : note),
    plural,
    eggRounded: quantity && egg ? eggRounding(quantity) : null,
  };
}
