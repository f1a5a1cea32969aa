import { readdirSync } from 'node:fs';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { badges } from '@/content/badges';
import { recipes } from '@/content/cookbook';
import { donenessLevels } from '@/content/doneness';
import { foods } from '@/content/foods';
import remote from '@/content/pictures/remote.json';
import { findRecipeEntry, recipeIndex } from '@/content/recipeIndex';
import { scaleRecipe } from '@/content/scaleRecipe';
import { SERVING_COUNTS } from '@/domain/recipe';
import { MEASURES } from '@/domain/scaling/options';
import { actionOf } from '@/domain/stepAction';
import icons from '@/theme/icons.json';
import { entryOf } from '../../../scripts/content/derived';
import { SEA_LEVEL } from '../../../scripts/content/pages';
import { recipeFaults } from '../../../scripts/content/recipeFaults';
import { readRecipeFile, recipeIds } from '../../../scripts/content/recipeFiles';
import { foodSchema } from '../../../scripts/content/schema';

test('the cookbook lists all 41 recipe files, 8 of them with bundled pictures', () => {
  expect(recipes.map(({ id }) => id).sort()).toEqual(recipeIds().sort());
  expect(recipes).toHaveLength(41);
  expect(recipes.filter(({ bundledImage }) => bundledImage)).toHaveLength(8);
});

test.each(recipeIds())('%s.json has no fault', (id) => {
  expect(recipeFaults(id, readRecipeFile(id))).toEqual([]);
});

test('the index says what the files say', () => {
  expect(recipeIndex, 'run: npm run recipe -- --write').toEqual(recipes.map(entryOf));
});

test.each(MEASURES)('the index names every step as its recipe does, in %s', (measures) => {
  for (const recipe of recipes) {
    const entry = findRecipeEntry(recipe.id);
    for (const servings of SERVING_COUNTS) {
      const { steps } = scaleRecipe(recipe, { servings, measures, boil: SEA_LEVEL });
      expect(steps.map(({ order }) => actionOf(entry, order, servings, measures))).toEqual(
        steps.map(({ action }) => action),
      );
    }
  }
});

test('meat, fish and their stock keep a dish off the meat-free list', () => {
  const ids = ['shakshuka', 'carbonara', 'egg-drop-soup', 'tamagoyaki'];
  expect(ids.map((id) => findRecipeEntry(id).meatFree)).toEqual([true, false, false, false]);
});

test('every food has the fields of a food', () => {
  expect(Object.keys(foods).filter((id) => !v.is(foodSchema, foods[id]))).toEqual([]);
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
