import { expect, test } from 'vitest';
import { findRecipe, recipes } from '@/content/cookbook';
import { foods } from '@/content/foods';
import { findRecipeEntry } from '@/content/recipeIndex';
import { SERVING_COUNTS } from '@/domain/recipe';
import { VIEW_MODES } from '@/domain/scaling/options';
import { planRounds } from '@/domain/scaling/rounds';
import { pageOf, read } from '../../../scripts/content/pages';
import { readAmount } from '../../../scripts/content/readAmount';
import { eggs, of, scale, spaced } from './samples';

const inEachRound = (id, servings, order, measures = 'metric') =>
  pageOf(findRecipe(id), servings, measures)
    .stops.filter((stop) => stop.order === order)
    .map(({ compact }) => read(compact));

function scaleRound(ingredient, baseServings, step, round) {
  const rounds = { holds: 2, firstStep: 1, lastStep: 1, minutes: 1 };
  const steps = [
    { order: 1, action: 'Go', compactText: '', amountRefs: [0], timerSeconds: 60, ...step },
  ];
  return scale({ baseServings, ingredients: [ingredient], rounds, steps }, 7, 'metric', round);
}

test('fried eggs for 7 name all 14 once, and then each round’s own', () => {
  expect(inEachRound('fried-eggs', 7, 1)).toEqual([
    'Set out 14 eggs. For this round, crack 4 eggs into separate teacups.',
    'Crack 4 eggs into separate teacups.',
    'Crack 4 eggs into separate teacups.',
    'Crack 2 eggs into separate teacups.',
  ]);
});

test('seven omelettes are alike in US measures', () => {
  // Three eggs are 10 tbsp, and ⅔ cup would leave the seventh with under two eggs.
  expect(inEachRound('french-omelette', 7, 3, 'us')).toEqual(
    Array(7).fill(expect.stringContaining('Add ½ cup + 2 tbsp of the beaten egg')),
  );
});

test.each([
  ['french-omelette', 6, 'chives', '6 tbsp'],
  ['baked-eggs', 5, 'cheese', '½ cup + 2 tbsp'],
  ['scotch-eggs', 6, 'sausage', '1 lb 5 oz'],
  ['egg-fried-rice', 7, 'rice', '8¾ cups'],
  ['french-toast', 7, 'butter', '5 tbsp'],
])('the US list of %s for %i has the %s that its steps deal out', (id, servings, key, amount) => {
  const { ingredients } = pageOf(findRecipe(id), servings, 'us');
  expect(spaced(ingredients.find((line) => line.key === key).amount)).toBe(amount);
});

test('the last round takes what the rounding of the others left', () => {
  // The list has 115 g. A round's share is 33.3 g, and the last one's 16.7 g.
  const amount = (round) =>
    read(
      scaleRound(of(50, 'g', 'ham', 5), 3, { detailText: '{ham/round}' }, round).steps[0].detailed,
    );
  expect([1, 2, 3, 4].map(amount)).toEqual(['33 g ham', '33 g ham', '33 g ham', '16 g ham']);
});

test('in US measures too, the rounds use up the listed 5 tbsp', () => {
  const butter = inEachRound('french-toast', 7, 3, 'us').map((text) => /\S+ tb?sp/.exec(text)[0]);
  expect(butter).toEqual(['4¼ tsp', '4¼ tsp', '4¼ tsp', '2¼ tsp']);
});

test('what the rounds take by the spoon is listed in spoons', () => {
  const oil = of(1, 'tbsp', 'oil', 1, { food: 'olive-oil' });
  const listed = (amountRefs) =>
    spaced(scaleRound(oil, 1, { detailText: '', amountRefs }).ingredients[0].amount);
  expect([[0], []].map(listed)).toEqual(['7 tbsp', '100 ml']);
});

test('an action and a timer’s label are the same in every round', () => {
  const text = 'Fry the {eggs/round|egg|eggs}';
  const step = { detailText: text, action: text, timerLabel: text };
  const [{ detailed, action, timer }] = scaleRound(eggs(1), 1, step, 4).steps;
  expect([read(detailed), action, timer.label]).toEqual([
    'Fry the egg',
    'Fry the eggs',
    'Fry the eggs',
  ]);
});

test('a step that is done once keeps the first round’s amount', () => {
  const [first] = scale(findRecipe('egg-muffins'), 7, 'metric', 2).steps;
  expect(read(first.compact)).toMatch(/twelve muffin holes with 20 g butter\.$/);
});

/** The ingredients that a recipe's steps give by the round. */
const dealtOut = ({ ingredients, steps }) =>
  ingredients.filter(({ key }) =>
    steps.some(({ detailText }) => new RegExp(`\\{${key}(:\\w+)?/round[^|{]*\\}`).test(detailText)),
  );

test.each(recipes.filter((recipe) => dealtOut(recipe).length).map(({ id }) => id))(
  '%s: the rounds add up to the list, and the last is within a fifth of its share',
  (id) => {
    const recipe = findRecipe(id);
    const counts = SERVING_COUNTS.filter((servings) => planRounds(recipe, servings).count > 1);
    expect(counts).toContain(8);
    for (const servings of counts) {
      const { ingredients, stops } = pageOf(recipe, servings, 'metric');
      const { count, servings: each } = planRounds(recipe, servings);
      for (const { key, unit, food, qtyPerBase } of dealtOut(recipe)) {
        const amountOf = (text) => readAmount(text, unit, foods[food].gramsPerCup);
        const listed = amountOf(ingredients.find((line) => line.key === key).amount);
        for (const mode of VIEW_MODES) {
          const place = `${key} for ${servings}, ${mode}`;
          const parts = stops
            .flatMap((stop) => stop[mode])
            .filter(({ source }) => source?.key === key && source.share < 1);
          const sum = (spans) => spans.reduce((total, { text }) => total + amountOf(text), 0);
          const inRounds = parts.filter(({ source }) => source.perRound);
          expect(inRounds, place).toHaveLength(count);
          expect(sum(parts), place).toBeCloseTo(listed, 6);
          // Huevos rancheros uses some of its oil before the rounds.
          const forRounds =
            (qtyPerBase * servings) / recipe.baseServings - sum(parts) + sum(inRounds);
          const share = forRounds * (1 - (each * (count - 1)) / servings);
          expect(Math.abs(sum(inRounds.slice(-1)) / share - 1), place).toBeLessThanOrEqual(0.2);
        }
      }
    }
  },
);

test('the index plans the same rounds as the recipe', () => {
  expect(planRounds(findRecipeEntry('french-toast'), 7)).toEqual({
    count: 4,
    servings: 2,
    lastServings: 1,
  });
  expect(planRounds(findRecipeEntry('shakshuka'), 7).count).toBe(1);
});
