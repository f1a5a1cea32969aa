import { scaleRecipe } from '@/content/scaleRecipe';
import type { BoilConditions } from '@/domain/boil/boilTime';
import { SERVING_COUNTS, type Recipe } from '@/domain/recipe';
import { MEASURES, type Measures } from '@/domain/scaling/options';
import type { ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { plainText, type Span } from '@/domain/scaling/spans';

export const SEA_LEVEL: BoilConditions = {
  size: 'M',
  start: 'fridge',
  altitudeMetres: 0,
  tasteSec: 0,
};

/** A recipe as one cook sees it. */
export interface Page extends ScaledRecipe {
  servings: number;
  measures: Measures;
}

export const pageOf = (recipe: Recipe, servings: number, measures: Measures, boil = SEA_LEVEL) => ({
  ...scaleRecipe(recipe, { servings, measures, boil }),
  servings,
  measures,
});

export const pagesOf = (recipe: Recipe): Page[] =>
  SERVING_COUNTS.flatMap((servings) =>
    MEASURES.map((measures) => pageOf(recipe, servings, measures)),
  );

/** With ordinary spaces, for matching. */
export const read = (spans: Span[]) => plainText(spans).replace(/\s/g, ' ');
