import type { ScaledStep } from './scaling/scaleRecipe';

/** A step that the cook is led to. It carries its own words, so that an alarm needs no recipe. */
export interface StepLink {
  order: number;
  action: string;
  /** Set where the step is done again, for this round. */
  round: number | null;
}

/** A recipe that is being shopped for or cooked. */
export interface Dish {
  servings: number;
  /** For each ingredient that is ticked off, the servings that it was ticked for. */
  ticked: Record<string, number>;
  /** The current step. Null until cooking starts. */
  step: number | null;
  /** The round that the cook was last led to. Timers that were started may be further on. */
  round: number;
  /** A step's order, once for each time that its timer has rung and been ended. */
  timed: number[];
  /** Where the alarm that was stopped last leads, until the cook moves on. */
  upNext: StepLink | null;
  touchedAt: string;
}

export const NOT_COOKING = {
  step: null,
  round: 1,
  timed: [],
  upNext: null,
} satisfies Partial<Dish>;

const HOUR_MS = 60 * 60 * 1000;
const STEP_LAPSES_MS = 12 * HOUR_MS;
/** Friday's shopping is still there on Sunday. */
const DISH_LAPSES_MS = 7 * 24 * HOUR_MS;

/** What is left of an idle dish: the same object if nothing has lapsed, and null if all has. */
export function afterIdling(dish: Dish, now: number): Dish | null {
  const idleMs = now - Date.parse(dish.touchedAt);
  if (idleMs >= DISH_LAPSES_MS) return null;
  return idleMs >= STEP_LAPSES_MS && dish.step !== null ? { ...dish, ...NOT_COOKING } : dish;
}

const timesTimed = (dish: Dish | undefined, order: number) =>
  dish?.timed.filter((each) => each === order).length ?? 0;

/** The round that a step's next timer is for, with `active` of them under way. */
export const roundToTime = (dish: Dish | undefined, { order, rounds }: Steps[number], active = 0) =>
  Math.max(rounds.count > 1 ? (dish?.round ?? 1) : 1, timesTimed(dish, order) + active + 1);

/** The round that a step is in. `timing` has a step's order for each of the dish's active timers. */
export function roundAt(dish: Dish, { order, rounds }: Steps[number], timing: number[]) {
  const begun = [...dish.timed, ...timing].filter(
    (each) => each >= rounds.firstStep && each <= order,
  );
  const counts = begun.map((step) => begun.filter((each) => each === step).length);
  return Math.min(rounds.count, Math.max(dish.round, ...counts));
}

type Steps = Pick<ScaledStep, 'order' | 'action' | 'rounds'>[];

export function linkTo(steps: Steps, order: number, round: number | null = null): StepLink | null {
  const step = steps[order - 1];
  return step ? { order, action: step.action, round } : null;
}

/** What follows a step in its `round`: the next round while any remain, or else the next step. */
export function linkAfter(steps: Steps, order: number, round: number) {
  const rounds = steps[order - 1]?.rounds;
  return rounds?.lastStep === order && round < rounds.count
    ? linkTo(steps, rounds.firstStep, round + 1)
    : linkTo(steps, order + 1);
}

/** Where Next step leads: where the last alarm does, unless the cook is there already. */
export function nextLink(steps: Steps, { step, upNext }: Pick<Dish, 'step' | 'upNext'>) {
  return upNext && (upNext.round || upNext.order !== step)
    ? upNext
    : linkTo(steps, (step ?? 0) + 1);
}
