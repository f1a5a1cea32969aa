import type { Food } from '../food';
import type { Ingredient } from '../recipe';
import { isFigure, isMeasured, listedMeasure, usListed, usMeasure } from './amount';
import { roundFigure } from './metric';
import type { Measures } from './options';
import { partTolerance, type Quantity } from './quantity';
import type { Measure } from './us';

/** The part of an ingredient that one round or one portion takes. */
export interface Part {
  share: number;
  /** For the last round, the shares of those before it. It takes what they leave. */
  earlier: number[];
}

interface Whole extends Quantity {
  ingredient: Ingredient;
  food: Food;
  portions: number;
}

const takenFrom = (
  listed: number,
  { share, earlier }: Part,
  measured: (share: number) => number,
) =>
  earlier.length ? earlier.reduce((left, each) => left - measured(each), listed) : measured(share);

/** From the unrounded amount, so it may be finer than the list's `roundTo`. */
function metricPart(whole: Whole, part: Part): Measure {
  const { ingredient, food, exact, rounded, portions } = whole;
  const measured = (share: number) =>
    isFigure(ingredient) ? roundFigure(exact * share, partTolerance(share)) : exact * share;
  const value = takenFrom(rounded, part, measured);
  const quantity = { exact: value, rounded: value };
  return { value, text: listedMeasure(ingredient, food, quantity, 'metric', portions).text };
}

/** The result's `value` is in the recipe's own unit. */
export function partOf(whole: Whole, part: Part, measures: Measures): Measure {
  const { ingredient, food, exact, portions } = whole;
  if (measures === 'metric' || !isMeasured(ingredient)) return metricPart(whole, part);
  if (portions === 1)
    return usMeasure(ingredient, food, exact * part.share, partTolerance(part.share));

  // The list's US measure may be some way off the exact amount, and it is what the cook has set out.
  const listed = usListed(ingredient, food, exact, portions).value;
  const nearest = (amount: number) => usMeasure(ingredient, food, amount, 0);
  return nearest(takenFrom(listed, part, (share) => nearest(listed * share).value));
}
