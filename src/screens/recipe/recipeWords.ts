// What the page says around the recipe's own text. The shared and printed copies say the same.
import { durationText } from '@/components/recipes/durationText';
import { recipeFacts } from '@/components/recipes/recipeFacts';
import { recipeTitle } from '@/content/recipeIndex';
import type { Recipe } from '@/domain/recipe';
import type { IngredientLine } from '@/domain/scaling/ingredientLine';
import type { Measures } from '@/domain/scaling/options';
import type { Leftover, ScaledRecipe } from '@/domain/scaling/scaleRecipe';
import { t } from '@/i18n';

export const factsText = (
  { difficulty }: Recipe,
  { totalMinutes, handsOnMinutes, makes }: ScaledRecipe,
) =>
  [
    recipeFacts({ totalMinutes, difficulty }),
    handsOnMinutes && t('recipe.handsOn', { time: durationText(handsOnMinutes) }),
    makes && t('recipe.makes', { what: makes }),
  ]
    .filter(Boolean)
    .join(' · ');

/** Eggs that are weighed are never rounded, so a row has one note at most. */
export function eggNote({ eggRounded, eggWeight }: IngredientLine, measures: Measures) {
  if (!eggWeight) return eggRounded && t(`recipe.eggRounded.${eggRounded}`);
  const { part, weight, smallEggs } = eggWeight;
  const weighed = t(`recipe.eggWeight.${part}`, { weight });
  if (!smallEggs) return weighed;
  const size = t(`boil.sizes.${measures}.S`).toLowerCase();
  return t(`recipe.orSmallEggs.${part === 'whole' ? part : 'separated'}`, {
    weighed,
    smallEggs,
    size,
  });
}

export const leftoverText = ({ count, part, recipeId }: Leftover) =>
  t(`recipe.leaves.${part}`, { count, title: recipeTitle(recipeId) });
