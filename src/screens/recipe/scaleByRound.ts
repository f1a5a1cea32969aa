import { scaleRecipe } from '@/content/scaleRecipe';
import type { Recipe } from '@/domain/recipe';
import type { ScaleChoice } from '@/domain/scaling/scaleRecipe';

/** The scaled recipe, and its steps in any round. A round is worked out once, when it is first shown. */
export function scaleByRound(recipe: Recipe, choice: ScaleChoice) {
  const scaled = scaleRecipe(recipe, choice);
  const rounds = [scaled.steps];
  const stepsIn = (round: number) =>
    (rounds[round - 1] ??= scaleRecipe(recipe, { ...choice, round }).steps);
  return { scaled, stepsIn };
}
