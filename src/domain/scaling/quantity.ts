import type { Ingredient } from '../recipe';

export const MEASURES = ['metric', 'us'] as const;
export type Measures = (typeof MEASURES)[number];

/** Absorbs floating-point error, as in thirds that do not add up to one. */
export const EPSILON = 1e-6;

export const isWhole = (value: number) => Math.abs(value - Math.round(value)) < EPSILON;

/** Halves round up. */
export const roundToStep = (value: number, step: number) =>
  Math.floor(value / step + 0.5 + EPSILON) * step;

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
