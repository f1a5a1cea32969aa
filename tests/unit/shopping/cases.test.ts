import { expect, test } from 'vitest';
import { recipes } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { printedList } from './printed';

const BRUNCH = { 'eggs-benedict': 6, shakshuka: 6, pancakes: 6 };

test.each(
  [
    [BRUNCH, /egg/, ['36 eggs. Allows for 6 egg yolks']],
    [BRUNCH, /butter/, ['330 g unsalted butter']],
    [BRUNCH, /butter/, ['3 sticks (24 tbsp) unsalted butter'], 'us'],
    [BRUNCH, /water/, []],
    [{ hollandaise: 2, meringues: 2 }, /egg/, ['2 eggs. Allows for 2 egg yolks, 2 egg whites']],
    [
      { 'egg-fried-rice': 2, 'tea-eggs': 4 },
      /soy/,
      ['110 ml light soy sauce', '4 tsp dark soy sauce'],
    ],
    [{ shakshuka: 2, 'deviled-eggs': 4 }, /paprika/, ['1 tsp sweet paprika', 'smoked paprika']],
    [{ shakshuka: 2, 'egg-curry': 2 }, /cumin/, ['1 tsp ground cumin', '½ tsp cumin seeds']],
    [{ pancakes: 2, 'creme-caramel': 4 }, /granulated/, ['125 g granulated sugar']],
    [
      { avgolemono: 4, oyakodon: 2 },
      /thigh/,
      ['4 boneless chicken thighs + 200 g boneless chicken thigh'],
    ],
    [{ shakshuka: 1, 'egg-curry': 1 }, /onion/, ['1 onion']],
    [{ pancakes: 8, 'tea-eggs': 3, 'soy-marinated-eggs': 1 }, /sugar/, ['120 g granulated sugar']],
    [{ pancakes: 1, 'chinese-steamed-egg': 7 }, /fine salt/, ['1¼ tsp fine salt']],
    [
      { avgolemono: 4, oyakodon: 4, 'egg-fried-rice': 4 },
      /grain/,
      ['485 g uncooked short-grain rice', '320 g uncooked long-grain rice'],
    ],
    [{ 'quiche-lorraine': 6 }, /Gruyère/, ['3 oz Gruyère'], 'us'],
    [{ shakshuka: 3 }, /onion/, ['2 onions']],
    [{ shakshuka: 2, 'egg-curry': 2 }, /tomato/, ['800 g (2 tins) of chopped tomatoes']],
    [{ shakshuka: 2, 'egg-curry': 2 }, /tomato/, ['2 cans (14 oz each) of chopped tomatoes'], 'us'],
    [
      { shakshuka: 1, 'egg-muffins': 4 },
      /red pepper/,
      ['2 red peppers. Allows for 160 g red pepper'],
    ],
    [
      { 'lemon-curd': 4, 'dutch-baby': 2 },
      /lemon/,
      ['3 lemons. Allows for 2 tsp lemon zest, 80 ml lemon juice, 2 lemon wedges'],
    ],
    [
      { 'egg-curry': 2, 'scotch-eggs': 4 },
      /oil/,
      ['2 tbsp vegetable oil. Plus extra: enough for deep-frying'],
    ],
  ].map(([plan, food, lines, measures]) => ({ plan, food, lines, measures })),
)('$plan lists $food as $lines', ({ plan, food, lines, measures }) => {
  const texts = printedList(plan, measures).map(({ text }) => text);
  expect(texts.filter((text) => food.test(text))).toEqual(lines);
});

test('lines are grouped as a shop is, and what has no amount comes last', () => {
  expect(
    printedList({ 'scrambled-eggs': 2 }).map(({ group, text }) => `${group}: ${text}`),
  ).toEqual([
    'produce: 1 tbsp chives',
    'bakery: 2 slices of bread',
    'dairy: 4 eggs',
    'dairy: 20 g unsalted butter',
    'spices: ¼ tsp fine salt',
    'unmeasured: black pepper',
  ]);
});

test('every food that is bought by the piece has `countedAs`', () => {
  const counted = recipes
    .flatMap(({ ingredients }) => ingredients)
    .flatMap(({ food, unit }) => [unit === 'piece' && food, foods[food].boughtAs?.food]);
  expect(counted.filter((id) => id && !foods[id].countedAs)).toEqual([]);
});
