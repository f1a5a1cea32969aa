import { scaleRecipe } from '@/content/scaleRecipe';
import type { BoilConditions } from '@/domain/boil/boilTime';
import { SERVING_COUNTS, type Recipe } from '@/domain/recipe';
import { MEASURES, type Measures } from '@/domain/scaling/options';
import { planRounds } from '@/domain/scaling/rounds';
import type { ScaledRecipe, ScaledStep } from '@/domain/scaling/scaleRecipe';
import { plainText, type Span } from '@/domain/scaling/spans';

export const SEA_LEVEL: BoilConditions = {
  size: 'M',
  start: 'fridge',
  altitudeMetres: 0,
  tasteSec: 0,
};

/** One step in one round. */
export interface Stop extends ScaledStep {
  round: number;
}

/** A recipe as one cook sees it. */
export interface Page extends ScaledRecipe {
  /** In the order of cooking, with a repeated step once for each round. */
  stops: Stop[];
}

export function pageOf(
  recipe: Recipe,
  servings: number,
  measures: Measures,
  boil = SEA_LEVEL,
): Page {
  const scaled = (round: number) => scaleRecipe(recipe, { servings, measures, boil, round });
  const stops = Array.from({ length: planRounds(recipe, servings).count }, (_, index) => index + 1)
    .flatMap((round) => scaled(round).steps.map((step) => ({ ...step, round })))
    .filter(({ round, rounds }) => round <= rounds.count)
    .sort((a, b) => a.rounds.firstStep - b.rounds.firstStep);
  return { ...scaled(1), stops };
}

export const pagesOf = (recipe: Recipe): Page[] =>
  SERVING_COUNTS.flatMap((servings) =>
    MEASURES.map((measures) => pageOf(recipe, servings, measures)),
  );

/** With ordinary spaces, for matching. */
export const read = (spans: Span[]) => plainText(spans).replace(/\s/g, ' ');
