import { describe, expect, test } from 'vitest';
import { badges } from '@/content/badges';
import { recipes } from '@/content/cookbook';
import { donenessLevels } from '@/content/doneness';
import remote from '@/content/pictures/remote.json';
import { SERVING_COUNTS } from '@/domain/recipe';
import { amountAndName } from '@/domain/scaling/ingredientLine';
import { MEASURES } from '@/domain/scaling/quantity';
import { scaleRecipe, VIEW_MODES } from '@/domain/scaling/scaleRecipe';
import icons from '@/theme/icons.json';
import { readdirSync } from 'node:fs';
import { readRecipeFile, recipeFaults, recipeIds } from '../../../scripts/content/recipeFaults';

test('the cookbook lists all 41 recipe files, 8 of them with bundled pictures', () => {
  expect(recipes.map(({ id }) => id).sort()).toEqual(recipeIds().sort());
  expect(recipes).toHaveLength(41);
  expect(recipes.filter(({ bundledImage }) => bundledImage)).toHaveLength(8);
});

test.each(recipeIds())('%s.json has no fault', (id) => {
  expect(recipeFaults(id, readRecipeFile(id))).toEqual([]);
});

test.each(recipes)('$id: list and steps agree at every count, mode and system', (recipe) => {
  for (const servings of SERVING_COUNTS) {
    for (const measures of MEASURES) {
      const { ingredients, steps } = scaleRecipe(recipe, servings, measures);
      for (const { step, ...texts } of steps) {
        const listed = step.amountRefs
          .map((index) => ingredients[index])
          .filter(({ amount }) => amount);
        for (const mode of VIEW_MODES) {
          const amounts = texts[mode].filter((span) => span.ingredientKey).map(({ text }) => text);
          expect(new Set(amounts)).toEqual(new Set(listed.map(amountAndName)));
        }
      }
    }
  }
});

test('every dish, thumbnail and step has its picture, bundled or not as its recipe says', () => {
  const keysOf = (bundled) =>
    recipes
      .filter(({ bundledImage }) => bundledImage === bundled)
      .flatMap(({ imageKey, steps }) => [
        imageKey,
        `${imageKey}-thumb`,
        ...steps.map((step) => step.imageKey),
      ])
      .sort();
  const bundledDishes = readdirSync('assets/pictures')
    .map((file) => file.replace('.webp', ''))
    .filter((key) => !/^(hero$|yolk-|category-)/.test(key));
  expect(bundledDishes.sort()).toEqual(keysOf(true));
  expect(Object.keys(remote).sort()).toEqual(keysOf(false));
});

test('every badge has an icon, and the hardest can just be earned', () => {
  expect(Object.keys(icons)).toEqual(expect.arrayContaining(badges.map(({ icon }) => icon)));
  const hardest = (type) =>
    Math.max(...badges.filter(({ rule }) => rule.type === type).map(({ rule }) => rule.threshold));
  expect([hardest('readCount'), hardest('donenessAll')]).toEqual([
    recipes.length,
    donenessLevels.length,
  ]);
});

describe('the check names the file and the fault', () => {
  test.each([
    ['difficulty', (recipe) => (recipe.difficulty = 4)],
    ['{cream} does not resolve', (recipe) => (recipe.finishTip = 'Add {cream}.')],
    ['amountRefs should be [5]', (recipe) => (recipe.steps[1].amountRefs = [4])],
    ['no step uses {berries}', (recipe) => recipe.steps.pop()],
    ['typed amount "2"', (recipe) => (recipe.steps[0].detailText += ' Add 2 more.')],
    ["does not state the timer's 150 s", (recipe) => (recipe.steps[1].timerSeconds = 150)],
    ['totalMinutes does not cover', (recipe) => (recipe.totalMinutes = 5)],
    ['over a tenth off', (recipe) => (recipe.ingredients[1].roundTo = 40)],
    ['"each of the 1 "', (recipe) => (recipe.finishTip = 'Fill each of the {each:1|cup|cups}.')],
  ])('%s', (fault, spoil) => {
    const recipe = readRecipeFile('french-toast');
    spoil(recipe);
    const named = recipeFaults('french-toast', recipe).find((found) => found.includes(fault));
    expect(named).toMatch(/^src\/content\/recipes\/french-toast\.json: /);
  });
});
