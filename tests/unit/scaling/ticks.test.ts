import { expect, test } from 'vitest';
import { findRecipe, recipes } from '@/content/cookbook';
import { scaleRecipe, tables } from '@/content/scaleRecipe';
import { SERVING_COUNTS } from '@/domain/recipe';
import { MEASURES } from '@/domain/scaling/options';
import { isIngredientTicked } from '@/domain/scaling/ticks';
import { readAmount } from '../../../scripts/content/readAmount';

const boil = { altitudeMetres: 0, tasteSec: 0 };
const linesOf = (recipe, servings, measures) =>
  scaleRecipe(recipe, { servings, measures, boil }).ingredients;

test.each([
  ['salt', 5, 6, true],
  ['eggs', 5, 6, false],
  ['eggs', 5, 1, true],
  ['eggs', undefined, 1, false],
])('French toast’s %s, ticked for %s, at %i servings: %s', (key, tickedFor, servings, ticked) => {
  const toast = findRecipe('french-toast');
  const line = linesOf(toast, servings, 'metric').find((each) => each.key === key);
  expect(isIngredientTicked(tables, toast, line, { tickedFor, measures: 'metric' })).toBe(ticked);
});

test.each(MEASURES)('in %s, any tick goes exactly when its printed amount grows', (measures) => {
  const wrong = recipes.flatMap((recipe) => {
    const lists = SERVING_COUNTS.map((servings) => linesOf(recipe, servings, measures));
    return recipe.ingredients.flatMap(({ key, unit, food }, index) => {
      const lineAt = (servings) => lists[servings - 1][index];
      const printed = (servings) =>
        readAmount(lineAt(servings).amount, unit, tables.foods[food].gramsPerCup) ?? 0;
      return SERVING_COUNTS.slice(1)
        .flatMap((count) => [
          [count - 1, count],
          [count, count - 1],
        ])
        .filter(
          ([tickedFor, now]) =>
            isIngredientTicked(tables, recipe, lineAt(now), { tickedFor, measures }) ===
            printed(now) > printed(tickedFor),
        )
        .map((counts) => `${recipe.id} ${key} ${counts.join(' to ')}`);
    });
  });
  expect(wrong).toEqual([]);
});
