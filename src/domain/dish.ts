/** A recipe that is being cooked. */
export interface Dish {
  servings: number;
  /** The keys of the ingredients that are ticked off. */
  ticked: string[];
  touchedAt: string;
}

const IDLE_LIMIT_MS = 12 * 60 * 60 * 1000;

export const isAbandoned = ({ touchedAt }: Dish, now: number) =>
  now - Date.parse(touchedAt) >= IDLE_LIMIT_MS;
