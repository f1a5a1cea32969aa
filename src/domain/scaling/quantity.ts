import type { Ingredient } from '../recipe';

/** Absorbs floating-point error, as in thirds that do not add up to one. */
export const EPSILON = 1e-6;

export const isWhole = (value: number) => Math.abs(value - Math.round(value)) < EPSILON;

/** Halves round up. */
export const roundToStep = (value: number, step: number) =>
  Math.floor(value / step + 0.5 + EPSILON) * step;

/** Rounded to each step in turn, and never to nothing. */
export const atSteps = (exact: number, steps: number[]) =>
  steps.map((step) => Math.max(step, roundToStep(exact, step)));

/** A tie goes to the later value, so halves round up in a rising list. */
export const nearest = (values: number[], exact: number) =>
  values.reduce((best, value) =>
    Math.abs(value - exact) <= Math.abs(best - exact) + EPSILON ? value : best,
  );

/** A rounder measure wins while it is this close to the exact amount. */
export const TOLERANCE = 0.07;
export const GARNISH_TOLERANCE = 0.15;

/** The last part absorbs the rounding errors of the others, and may be off by this fraction. */
const LAST_PART_TOLERANCE = 0.2;

/** The more times a share is measured out, the smaller its rounding error must be. */
export function partTolerance(share: number): number {
  const dealt = share * (Math.ceil(1 / share - EPSILON) - 1);
  return Math.min(TOLERANCE, (LAST_PART_TOLERANCE * (1 - dealt)) / dealt);
}

/**
 * The first of `choices`, ordered from coarse to fine, that is within the tolerance; failing that,
 * the nearest.
 */
export const roundest = (choices: number[], exact: number, tolerance = TOLERANCE) =>
  choices.find((choice) => Math.abs(choice - exact) <= exact * tolerance + EPSILON) ??
  nearest(choices, exact);

export interface Quantity {
  exact: number;
  rounded: number;
}

export function scaleQuantity(
  { qtyPerBase, scalable, roundTo, egg }: Ingredient,
  baseServings: number,
  servings: number,
): Quantity | null {
  if (qtyPerBase === null) return null;
  if (!scalable) return { exact: qtyPerBase, rounded: qtyPerBase };
  const exact = (qtyPerBase * servings) / baseServings;
  const step = egg ? 1 : roundTo;
  return { exact, rounded: Math.max(step, roundToStep(exact, step)) };
}
