import { SERVING_COUNTS, type EggPart, type Recipe } from '../recipe';
import { scaleQuantity } from './quantity';

function listedEggs({ ingredients, baseServings }: Recipe, servings: number) {
  const listed = (part: EggPart) =>
    ingredients
      .filter(({ egg }) => egg === part)
      .reduce((sum, each) => sum + (scaleQuantity(each, baseServings, servings)?.rounded ?? 0), 0);
  return { whole: listed('whole'), yolks: listed('yolk'), whites: listed('white') };
}

/** Counts the ingredient list's rounded amounts. One separated egg gives both a yolk and a white. */
export function eggsNeeded(recipe: Recipe, servings: number): number {
  const { whole, yolks, whites } = listedEggs(recipe, servings);
  return whole + Math.max(yolks, whites);
}

/** The most servings that so many eggs cover, or null if they do not cover one. */
export const servingsForEggs = (recipe: Recipe, eggs: number) =>
  SERVING_COUNTS.findLast((servings) => eggsNeeded(recipe, servings) <= eggs) ?? null;

/** The whites that outnumber the yolks used, or the other way round. */
export function spareEggParts(recipe: Recipe, servings: number) {
  const { yolks, whites } = listedEggs(recipe, servings);
  if (yolks === whites) return null;
  return { count: Math.abs(yolks - whites), part: yolks > whites ? 'white' : 'yolk' } as const;
}
