import type { RecipeEntry } from './recipe';
import { planRounds } from './scaling/rounds';

/** One step in one round. A step that is done once is in round 1. */
export interface Stop {
  step: number;
  round: number;
}

/** A recipe's steps in the order of cooking, with the repeated ones once for each round. */
export type Route = Stop[];

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export function routeOf(
  recipe: Pick<RecipeEntry, 'stepCount' | 'rounds'>,
  servings: number,
): Route {
  const { stepCount, rounds: { firstStep, lastStep } = { firstStep: 1, lastStep: stepCount } } =
    recipe;
  const stops = (first: number, last: number, round: number) =>
    range(first, last).map((step) => ({ step, round }));
  return [
    ...stops(1, firstStep - 1, 1),
    ...range(1, planRounds(recipe, servings).count).flatMap((round) =>
      stops(firstStep, lastStep, round),
    ),
    ...stops(lastStep + 1, stepCount, 1),
  ];
}

export const isSameStop = (a?: Stop | null, b?: Stop | null) =>
  !!a && a.step === b?.step && a.round === b.round;

export const roundsOf = (route: Route, step: number) =>
  route.filter((stop) => stop.step === step).length;

/** The route's own stop for one that was noted at other servings: its step, in the nearest round. */
export const onRoute = (route: Route, stop?: Stop | null) =>
  route.findLast(({ step, round }) => step === stop?.step && round <= stop.round);

function indexOf(route: Route, stop?: Stop | null) {
  const own = onRoute(route, stop);
  return own ? route.indexOf(own) : -1;
}

/** What going from one stop straight to a later one passes over. */
export const stopsBetween = (route: Route, from: Stop, to: Stop) =>
  route.slice(indexOf(route, from) + 1, indexOf(route, to));

/** The stop that many on from this one, or back. Before cooking begins, the first is one on. */
export const stopAfter = (route: Route, stop?: Stop | null, count = 1): Stop | undefined =>
  route[indexOf(route, stop) + count];

/** Where a step's heading leads from the cook's place. */
export function nearestStop(route: Route, place: Stop | undefined, step: number) {
  if (!place) return onRoute(route, { step, round: 1 });
  const isPastRounds = step < place.step && roundsOf(route, place.step) === 1;
  return onRoute(route, { step, round: isPastRounds ? Infinity : place.round });
}

/** The stop that a step's timer is for. Within the rounds, a step that is behind comes again next. */
export const stopToTime = (route: Route, place: Stop | undefined, step: number) =>
  place && step < place.step && roundsOf(route, place.step) > 1
    ? onRoute(route, { step, round: place.round + 1 })
    : nearestStop(route, place, step);
