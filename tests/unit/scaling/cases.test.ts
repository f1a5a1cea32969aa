import { describe, expect, test } from 'vitest';
import { amountAndName } from '@/domain/scaling/listLine';
import { eggs, lineOf, of, spaced } from './samples';

const yolks = (count) =>
  of(count, 'piece', 'egg yolk', 1, { food: 'egg-yolk', plural: 'egg yolks', egg: 'yolk' });
const onion = of(0.5, 'piece', 'onion', 1 / 4, { plural: 'onions' });
const oil = (tbsp) => of(tbsp, 'tbsp', 'oil', 1 / 4, { food: 'olive-oil' });
const tomatoes = (grams) => of(grams, 'g', 'tinned tomatoes', 50, { food: 'tinned-tomatoes' });
const shown = (...choice) => spaced(amountAndName(lineOf(...choice)));

describe('amounts', () => {
  test.each([
    ['4 eggs', eggs(2), 2, 4],
    ['1 egg', eggs(2), 2, 1],
    ['2 eggs', eggs(1), 2, 3],
    ['1 egg', eggs(1), 4, 1],
    ['2 egg yolks', yolks(3), 4, 2],
    ['1 onion', onion, 2, 4],
    ['1½ onions', onion, 2, 6],
    ['¾ onion', onion, 2, 3],
    ['a pinch of salt', of(1 / 4, 'tsp', 'salt', 1 / 16), 4, 1],
    ['a pinch of cayenne', of(1 / 8, 'tsp', 'cayenne', 1 / 16), 8, 1],
    ['a few drops of vanilla', of(1 / 4, 'tsp', 'vanilla', 1 / 16), 4, 1],
    ['a scant ½ tsp salt', of(1 / 4, 'tsp', 'salt', 1 / 8), 2, 3],
    ['a scant ½ tsp sugar', of(1, 'tsp', 'sugar', 1 / 3), 3, 1],
    ['a scant ¾ tsp salt', of(1 / 4, 'tsp', 'salt', 1 / 8), 2, 5],
    ['a scant ¾ tsp sugar', of(1, 'tsp', 'sugar', 1 / 3), 3, 2],
    ['1 tbsp sugar', of(1, 'tsp', 'sugar', 1 / 4), 1, 3],
    ['2 tbsp + 2 tsp sugar', of(1, 'tsp', 'sugar', 1 / 4), 1, 8],
    ['4 tsp sugar', of(1, 'tsp', 'sugar', 1 / 4), 1, 4],
    ['3½ tsp mustard', of(1 / 2, 'tsp', 'mustard', 1 / 4), 1, 7],
    ['1 tbsp mirin', of(60, 'ml', 'mirin', 5), 4, 1],
    ['55 g cornflour', of(1, 'tbsp', 'cornflour', 1), 1, 7],
    ['3 tbsp oil', oil(1.5), 2, 4],
    ['¾ tsp oil', oil(1), 4, 1],
    ['100 ml oil', oil(1), 1, 7],
    ['120 ml oil', oil(1), 1, 8],
    ['35 g cheese', of(100, 'g', 'cheese', 5), 3, 1],
    ['100 g rice', of(300, 'g', 'rice', 5), 3, 1],
    ['2 kg potatoes', of(250, 'g', 'potatoes', 25), 1, 8],
    ['1.25 kg potatoes', of(250, 'g', 'potatoes', 25), 1, 5],
    ['1125 g potatoes', of(225, 'g', 'potatoes', 25), 1, 5],
    ['1 litre stock', of(250, 'ml', 'stock', 10), 1, 4],
    ['1.5 litres stock', of(250, 'ml', 'stock', 10), 1, 6],
    ['a pinch of salt', of(1, 'pinch', 'salt', 1, { scalable: false }), 2, 8],
    ['water', of(null, 'none', 'water', 1, { scalable: false }), 2, 8],
  ])('metric: %s', (expected, ingredient, base, servings) => {
    expect(shown(ingredient, base, servings, 'metric')).toBe(expected);
  });

  test.each([
    ['⅓ cup milk', of(160, 'ml', 'milk', 5), 2, 1],
    ['a scant ½ tsp salt', of(1 / 4, 'tsp', 'salt', 1 / 8), 2, 3],
    ['6 tbsp milk', of(90, 'ml', 'milk', 5), 1, 1],
    ['¾ cup + 2 tbsp milk', of(210, 'ml', 'milk', 5), 1, 1],
    ['5 tbsp butter', of(10, 'g', 'butter', 5), 1, 7],
    ['1 stick (8 tbsp) butter', of(115, 'g', 'butter', 5), 1, 1],
    ['2 cans (14 oz each) of tomatoes', tomatoes(400), 2, 4],
    ['7 oz (½ of a 14 oz can) of tomatoes', tomatoes(400), 2, 1],
    ['1 can (14 oz) of tomatoes', tomatoes(400), 2, 2],
    ['1½ cans (14 oz each) of tomatoes', tomatoes(400), 2, 3],
    ['4½ cups milk', of(150, 'ml', 'milk', 5), 1, 7],
    ['12 cups milk', of(400, 'ml', 'milk', 5), 1, 7],
    ['5 oz (from a 14 oz can) of tomatoes', tomatoes(150), 1, 1],
    ['½ cup superfine sugar', of(50, 'g', 'caster sugar', 5, { food: 'caster-sugar' }), 1, 2],
    ['½ cup chives', of(1, 'tbsp', 'chives', 1, { garnish: true }), 1, 7],
    ['2 cups flour', of(125, 'g', 'flour', 5, { food: 'plain-flour' }), 1, 2],
    ['1 tbsp butter', of(15, 'g', 'butter', 5), 1, 1],
    ['20 g ham', of(20, 'g', 'ham', 5), 1, 1],
    ['3½ oz ham', of(100, 'g', 'ham', 5), 1, 1],
    ['1 lb potatoes', of(450, 'g', 'potatoes', 25), 1, 1],
    ['7 tbsp oil', oil(1), 1, 7],
    ['½ cup oil', oil(1), 1, 8],
    // From the unrounded 33.3 g, where the rounded 50 g would give 1¾ oz.
    ['1¼ oz cheese', of(100, 'g', 'cheese', 50), 3, 1],
  ])('US: %s', (expected, ingredient, base, servings) => {
    expect(shown(ingredient, base, servings, 'us')).toBe(expected);
  });

  test('a row says which way its eggs were rounded', () => {
    const rounding = (servings) => lineOf(eggs(3), 4, servings, 'metric').eggRounded;
    expect([2, 3, 4].map(rounding)).toEqual(['up', 'down', null]);
  });
});
