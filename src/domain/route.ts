import type { RecipeEntry } from './recipe';
import type { Measures } from './scaling/options';
import { stepRounds } from './scaling/rounds';
import { actionOf } from './stepAction';

/** One step in one round. A step that is done once is in round 1. */
export interface Stop {
  step: number;
  round: number;
}

export interface RouteStop extends Stop {
  /** How many times its step is done. */
  rounds: number;
  action: string;
}

/** A recipe's steps in the order of cooking, with the repeated ones once for each round. */
export type Route = RouteStop[];

export const routeOf = (recipe: RecipeEntry, servings: number, measures: Measures): Route =>
  recipe.actions
    .flatMap((_, index) => {
      const step = index + 1;
      const { count, firstStep } = stepRounds(recipe, step, servings);
      const stop = {
        step,
        firstStep,
        rounds: count,
        action: actionOf(recipe, step, servings, measures),
      };
      return Array.from({ length: count }, (_, before) => ({ ...stop, round: before + 1 }));
    })
    .sort((a, b) => a.firstStep - b.firstStep || a.round - b.round || a.step - b.step);

export const isSameStop = (a?: Stop | null, b?: Stop | null) =>
  !!a && a.step === b?.step && a.round === b.round;

/** A stop that was noted at other servings keeps its step, and takes the nearest round. */
const indexOn = (route: Route, stop?: Stop | null) =>
  route.findLastIndex(({ step, round }) => step === stop?.step && round <= stop.round);

/**
 * Finds `stop` on the route, or the stop `offset` after it. With no `stop`, an offset of 1 gives
 * the first.
 */
export const onRoute = (route: Route, stop?: Stop | null, offset = 0): RouteStop | undefined =>
  route[indexOn(route, stop) + offset];

/** What going from one stop straight to a later one passes over. */
export const stopsBetween = (route: Route, from: Stop | undefined, to: Stop) =>
  from ? route.slice(indexOn(route, from) + 1, indexOn(route, to)) : [];

/** The stop that a tap on a step's heading goes to, given the cook's place. */
export function nearestStop(route: Route, place: RouteStop | undefined, step: number) {
  const isPastRounds = place?.rounds === 1 && step < place.step;
  return onRoute(route, { step, round: isPastRounds ? Infinity : (place?.round ?? 1) });
}

/**
 * The stop that a step's timer is for. During the rounds, a step before the cook's place is timed
 * for the next round.
 */
export const stopToTime = (route: Route, place: RouteStop | undefined, step: number) =>
  place && place.rounds > 1 && step < place.step
    ? onRoute(route, { step, round: place.round + 1 })
    : nearestStop(route, place, step);
