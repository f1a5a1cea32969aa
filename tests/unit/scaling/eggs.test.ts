import { describe, expect, test } from 'vitest';
import { findRecipe, recipes } from '@/content/cookbook';
import { SERVING_COUNTS } from '@/domain/recipe';
import { eggsNeeded, servingsForEggs } from '@/domain/scaling/eggsNeeded';
import { eggNote } from '@/screens/recipe/recipeWords';
import { pageOf } from '../../../scripts/content/pages';
import { eggs, spaced } from './samples';

describe('"I have N eggs"', () => {
  test.each([
    [0, 'french-toast', null],
    [3, 'french-toast', 3],
    [5, 'shakshuka', 2],
    [24, 'deviled-eggs', 8],
    // The coating's 1¼ eggs are listed as 1.
    [6, 'scotch-eggs', 5],
  ])('%i eggs make %s for %s', (count, id, servings) => {
    expect(servingsForEggs(findRecipe(id), count)).toBe(servings);
  });

  test('picks the most servings whose printed list the eggs cover, in every recipe', () => {
    for (const recipe of recipes) {
      const printed = SERVING_COUNTS.map((servings) =>
        pageOf(recipe, servings, 'metric')
          .ingredients.filter((_, index) => recipe.ingredients[index].egg)
          .reduce((sum, { amount }) => sum + Number(amount), 0),
      );
      expect(SERVING_COUNTS.map((servings) => eggsNeeded(recipe, servings))).toEqual(printed);
      for (let count = 0; count <= 25; count++) {
        const covered = printed.filter((listed) => listed <= count).length;
        expect(servingsForEggs(recipe, count) ?? 0, `${recipe.id}, ${count}`).toBe(covered);
      }
    }
  });

  test('takes a yolk and a white from the same egg', () => {
    const ingredients = ['whole', 'yolk', 'white'].map((egg) => ({ ...eggs(1), egg }));
    expect(servingsForEggs({ baseServings: 1, ingredients }, 6)).toBe(3);
  });
});

test.each([
  ['quiche-lorraine', 4, 'metric', 'About 200 g without shells, or 5 small eggs'],
  ['quiche-lorraine', 8, 'metric', 'About 400 g without shells, or 10 small eggs'],
  ['quiche-lorraine', 2, 'metric', 'About 100 g without shells'],
  ['quiche-lorraine', 4, 'us', 'About 7 oz without shells, or 5 medium eggs'],
  ['meringues', 6, 'metric', 'About 192 g of white, as in 7 small eggs'],
  ['lemon-curd', 4, 'metric', 'About 72 g of yolk, as in 5 small eggs'],
  ['lemon-curd', 1, 'us', 'About 18 g of yolk'],
  ['mayonnaise', 6, 'metric', 'Rounded up to whole eggs'],
  ['fried-eggs', 4, 'metric', ''],
])('the eggs of %s for %i in %s say "%s"', (id, servings, measures, expected) => {
  const { ingredients } = pageOf(findRecipe(id), servings, measures);
  expect(spaced(ingredients.map((line) => eggNote(line, measures)).join(''))).toBe(expected);
});
