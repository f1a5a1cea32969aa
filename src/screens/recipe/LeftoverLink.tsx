import { app } from '@/application/app';
import { Button } from '@/components/common/Button';
import { findRecipe } from '@/content/cookbook';
import { servingsForEggs } from '@/domain/scaling/eggsNeeded';
import type { Leftover } from '@/domain/scaling/scaleRecipe';
import { openRecipe } from '@/navigation/actions';
import { leftoverText } from './recipeWords';

function openFor({ recipeId, count }: Leftover) {
  const recipe = findRecipe(recipeId);
  const servings = recipe && servingsForEggs(recipe, count);
  if (servings) app.cooking.scaleToSpare(recipeId, servings);
  openRecipe(recipeId);
}

export const LeftoverLink = (leftover: Leftover) => (
  <Button
    variant="plain"
    title={`${leftoverText(leftover)}\u00a0›`}
    onPress={() => openFor(leftover)}
  />
);
