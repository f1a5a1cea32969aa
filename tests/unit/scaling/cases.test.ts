import { describe, expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { servingsForEggs } from '@/domain/scaling/eggsNeeded';
import { amountAndName, scaleIngredient } from '@/domain/scaling/ingredientLine';
import { plainText, renderTemplate } from '@/domain/scaling/template';

const of = (qtyPerBase, unit, name, roundTo, more = {}) => ({
  qtyPerBase,
  unit,
  name,
  roundTo,
  scalable: true,
  ...more,
});
const eggs = (count) => of(count, 'piece', 'egg', 1, { plural: 'eggs', egg: 'whole' });
const yolks = (count) => of(count, 'piece', 'egg yolk', 1, { plural: 'egg yolks', egg: 'yolk' });
const onion = of(0.5, 'piece', 'onion', 1 / 4, { plural: 'onions' });
const oil = (tbsp) => of(tbsp, 'tbsp', 'oil', 1 / 4, { liquid: true });
const shown = (ingredient, base, servings, measures) =>
  amountAndName(scaleIngredient(ingredient, base, servings, measures));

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
    ['a few drops of vanilla', of(1 / 4, 'tsp', 'vanilla', 1 / 16, { liquid: true }), 4, 1],
    ['¼ tsp + ⅛ tsp salt', of(1 / 8, 'tsp', 'salt', 1 / 8), 1, 3],
    ['1 tbsp sugar', of(1, 'tsp', 'sugar', 1 / 4), 1, 3],
    ['2 tbsp + 2 tsp sugar', of(1, 'tsp', 'sugar', 1 / 4), 1, 8],
    ['3 tbsp oil', oil(1.5), 2, 4],
    ['¾ tsp oil', oil(1), 4, 1],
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
    ['⅓ cup + 1 tbsp milk', of(95, 'ml', 'milk', 5), 1, 1],
    ['2 cups flour', of(125, 'g', 'flour', 5, { gramsPerCup: 125 }), 1, 2],
    ['1 tbsp butter', of(15, 'g', 'butter', 5, { gramsPerCup: 227 }), 1, 1],
    ['20 g feta', of(20, 'g', 'feta', 5), 1, 1],
    ['3½ oz feta', of(100, 'g', 'feta', 5), 1, 1],
    ['1 lb potatoes', of(450, 'g', 'potatoes', 25), 1, 1],
    ['5 tbsp oil', oil(1), 1, 5],
    ['½ cup oil', oil(1), 1, 8],
    // From the unrounded 33.3 g, where the rounded 50 g would give 1¾ oz.
    ['1¼ oz cheese', of(100, 'g', 'cheese', 50), 3, 1],
  ])('US: %s', (expected, ingredient, base, servings) => {
    expect(shown(ingredient, base, servings, 'us')).toBe(expected);
  });

  test('a row says which way its eggs were rounded', () => {
    const rounding = (servings) => scaleIngredient(eggs(3), 4, servings, 'metric').eggRounded;
    expect([2, 3, 4].map(rounding)).toEqual(['up', 'down', null]);
  });
});

describe('texts', () => {
  const variants = {
    pan: [
      { upTo: 2, text: 'a {size:20} pan' },
      { upTo: 8, text: 'two pans' },
    ],
  };
  const render = (template, servings, measures) => {
    const lines = [scaleIngredient({ ...eggs(1), key: 'eggs' }, 1, servings, measures)];
    return plainText(renderTemplate(template, { lines, variants, servings, measures }));
  };

  test.each([
    ['{oven:190} and {oven:220}', 8, 'us', '375 °F and 425 °F'],
    ['{oven:190}', 8, 'metric', '190 °C'],
    ['{temp:71}', 1, 'us', '160 °F'],
    ['Heat {@pan}.', 1, 'us', 'Heat an 8-inch pan.'],
    ['Heat {@pan}.', 2, 'metric', 'Heat a 20 cm pan.'],
    ['Heat {@pan}.', 3, 'metric', 'Heat two pans.'],
    ['a {size:18} tin, {length:0.5} deep', 1, 'metric', 'an 18 cm tin, 5 mm deep'],
    ['a {capacity:180} ramekin', 1, 'metric', 'a 180 ml ramekin'],
    ['Crack {eggs} and beat {eggs|it|them}.', 1, 'metric', 'Crack 1 egg and beat it.'],
    ['Crack {eggs} and beat {eggs|it|them}.', 3, 'metric', 'Crack 3 eggs and beat them.'],
    ['{each:2|pancake|pancakes}', 3, 'metric', '6 pancakes'],
  ])('%s for %i in %s', (template, servings, measures, expected) => {
    expect(render(template, servings, measures)).toBe(expected);
  });
});

describe('"I have N eggs"', () => {
  test.each([
    [0, null],
    [3, 3],
    [30, 8],
  ])('%i eggs make French toast for %s', (count, servings) => {
    expect(servingsForEggs(findRecipe('french-toast'), count)).toBe(servings);
  });

  test('goes by the unrounded need', () => {
    // Three servings need 2¼ eggs, although the list rounds that to 2.
    expect(servingsForEggs({ baseServings: 4, ingredients: [eggs(3)] }, 2)).toBe(2);
  });

  test('takes a yolk and a white from the same egg', () => {
    const ingredients = [eggs(1), yolks(1), { ...yolks(1), egg: 'white' }];
    expect(servingsForEggs({ baseServings: 1, ingredients }, 6)).toBe(3);
  });
});
