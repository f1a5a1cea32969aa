import type { Stop } from './route';

export interface Place extends Stop {
  /** This stop's timer has rung and been ended. */
  rang: boolean;
}

/** A recipe that is being shopped for or cooked. */
export interface Dish {
  servings: number;
  /** For each ingredient that is ticked off, the servings that it was ticked for. */
  ticked: Record<string, number>;
  /** The same for each food that is ticked off on the shopping list. */
  bought: Record<string, number>;
  onShoppingList: boolean;
  /** Null until cooking starts. */
  place: Place | null;
  touchedAt: string;
}

const HOUR_MS = 60 * 60 * 1000;
const PLACE_LAPSES_MS = 12 * HOUR_MS;
/** A week, so that a shopping list made days ahead is still there. */
const DISH_LAPSES_MS = 7 * 24 * HOUR_MS;

/** When an idle dish loses its place or, if it has none, is forgotten. In epoch milliseconds. */
export const lapsesAt = ({ place, touchedAt }: Dish) =>
  Date.parse(touchedAt) + (place ? PLACE_LAPSES_MS : DISH_LAPSES_MS);

/** What is left of an idle dish: the same object if nothing has lapsed, and null if all has. */
export function afterIdling(dish: Dish, now: number): Dish | null {
  if (now < lapsesAt(dish)) return dish;
  return dish.place && afterIdling({ ...dish, place: null }, now);
}
