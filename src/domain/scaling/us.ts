import { countOf, formatFraction } from './fractions';
import { isWhole, roundToStep } from './quantity';
import { formatSpoons, SMALLEST_SPOON, TSP_PER_TBSP } from './spoons';

export const TSP_PER_CUP = 48;
export const GRAMS_PER_OUNCE = 28.35;
const OUNCES_PER_POUND = 16;

/** A rounder measure wins while it is this close to the exact amount. */
const TOLERANCE = 0.065;
const CUP_MARKS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];
const SPOON_STEPS = [TSP_PER_TBSP, TSP_PER_TBSP / 2, 1, 1 / 2, 1 / 4];
const OUNCE_STEPS = [1, 1 / 2, 1 / 4];

const isClose = (value: number, exact: number, whole = exact) =>
  Math.abs(value - exact) <= whole * TOLERANCE;

/** Rounds `value`, a part of `whole`, to the coarsest of `steps` that keeps the whole close. */
const roundCoarsely = (value: number, steps: number[], whole = value) =>
  steps.map((step) => roundToStep(value, step)).find((near) => isClose(near, value, whole));

export function formatUsVolume(teaspoons: number): string {
  const spoons = (part: number) =>
    formatSpoons(roundCoarsely(part, SPOON_STEPS, teaspoons) ?? roundToStep(part, SMALLEST_SPOON));
  const cups = teaspoons / TSP_PER_CUP;
  const marks = CUP_MARKS.map((mark) => Math.floor(cups) + mark);
  const nearest = marks.reduce((best, mark) =>
    Math.abs(mark - cups) < Math.abs(best - cups) ? mark : best,
  );
  if (isClose(nearest, cups)) return countOf(nearest, 'cup', 'cups');
  const below = marks.findLast((mark) => mark <= cups);
  if (!below) return spoons(teaspoons);
  return `${countOf(below, 'cup', 'cups')} + ${spoons(teaspoons - below * TSP_PER_CUP)}`;
}

/** Spoons are US measures already, so they turn into cups only where that is exact. */
export function formatUsSpoons(teaspoons: number): string {
  const cups = Math.floor((teaspoons / TSP_PER_CUP) * 4) / 4;
  const rest = teaspoons - cups * TSP_PER_CUP;
  const fewEnough = teaspoons < TSP_PER_CUP / 2 && (cups === 0 || rest > 0);
  if (fewEnough || !isWhole(teaspoons / TSP_PER_TBSP)) return formatSpoons(teaspoons);
  return countOf(cups, 'cup', 'cups') + (rest < 1 ? '' : ` + ${formatSpoons(rest)}`);
}

export function formatOunces(ounces: number): string {
  const pounds = roundCoarsely(ounces / OUNCES_PER_POUND, [1 / 4]);
  if (pounds !== undefined && pounds >= 1) return `${formatFraction(pounds)} lb`;
  // Quarters are too coarse only just above one ounce, where ⅛ exists.
  const eighths = ounces < 1.25 ? 1 / 8 : 1 / 4;
  const rounded = roundCoarsely(ounces, OUNCE_STEPS) ?? roundToStep(ounces, eighths);
  if (rounded < OUNCES_PER_POUND) return `${formatFraction(rounded)} oz`;
  return `${Math.floor(rounded / OUNCES_PER_POUND)} lb ${rounded % OUNCES_PER_POUND} oz`;
}
