import type { EggPart } from '../recipe';
import { formatGrams } from './metric';
import type { Measures } from './options';
import { roundToStep } from './quantity';
import { GRAMS_PER_OUNCE, inOunces } from './us';
import { joinUnits } from './wording';

/** Without the shell, in the size that the recipes are written for. */
const GRAMS: Record<EggPart, number> = { whole: 50, white: 32, yolk: 18 };
const SMALL_EGG_GRAMS = 42;
/** Closer than other ounces, since eggs are weighed to do better than counting them. */
const OUNCE_TOLERANCE = 0.03;

export interface EggWeight {
  part: EggPart;
  weight: string;
  /** How many small eggs give as much, where that is another number. */
  smallEggs: number | null;
}

export function eggWeight(part: EggPart, count: number, measures: Measures): EggWeight {
  const grams = count * GRAMS[part];
  const weight =
    measures === 'us' && grams >= GRAMS_PER_OUNCE
      ? inOunces(grams / GRAMS_PER_OUNCE, OUNCE_TOLERANCE).text
      : formatGrams(grams);
  const small = roundToStep((count * GRAMS.whole) / SMALL_EGG_GRAMS, 1);
  return { part, weight: joinUnits(weight), smallEggs: small === count ? null : small };
}
