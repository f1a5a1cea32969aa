import { expect, test } from 'vitest';
import { findRecipe } from '@/content/cookbook';
import { listLine } from '@/domain/scaling/listLine';
import { pageOf, read, SEA_LEVEL } from '../../../scripts/content/pages';

const page = (id, servings, measures = 'metric', boil = SEA_LEVEL) =>
  pageOf(findRecipe(id), servings, measures, boil);

test('French toast for 4 shows 4 eggs in the list and in step 1', () => {
  const { ingredients, steps } = page('french-toast', 4);
  expect(ingredients[0]).toMatchObject({ amount: '4', name: 'eggs', quantity: 4 });
  expect(steps[0].detailed).toContainEqual(expect.objectContaining({ text: '4 eggs' }));
  expect(steps[0].compact).toContainEqual(expect.objectContaining({ text: '4 eggs' }));
});

test('a step knows how often it is done, and with which others', () => {
  const rounds = (servings) => page('french-toast', servings).steps.map((step) => step.rounds);
  expect(rounds(7).map(({ count }) => count)).toEqual([1, 4, 4, 4, 1]);
  expect(rounds(7)[2]).toEqual({ count: 4, firstStep: 2 });
  expect(rounds(2)[2]).toEqual({ count: 1, firstStep: 3 });
});

test('the total follows the rounds, and hands-on time shows only beside a long wait', () => {
  expect(page('french-omelette', 2)).toMatchObject({ totalMinutes: 10, handsOnMinutes: null });
  expect(page('french-omelette', 8).totalMinutes).toBe(30);
  expect(page('french-toast', 8).totalMinutes).toBe(45);
  expect(page('soy-marinated-eggs', 4)).toMatchObject({ totalMinutes: 275, handsOnMinutes: 20 });
});

test.each([
  [1, 90, '90 seconds'],
  [8, 300, '5 minutes'],
])('hollandaise for %i whisks for %i s', (servings, seconds, words) => {
  const { timer, detailed } = page('hollandaise', servings).steps[2];
  expect(timer.seconds).toBe(seconds);
  expect(read(detailed)).toContain(words);
});

test('altitude reaches a boiling step, but the last pot’s size and start do not', () => {
  const boil = { ...SEA_LEVEL, size: 'L', start: 'room', altitudeMetres: 1000 };
  const { timer, compact } = page('soy-marinated-eggs', 4, 'metric', boil).steps[1];
  expect(timer.seconds).toBe(495);
  expect(read(compact)).toContain('8 min 15 sec');
});

test('a recipe says what it makes and what it leaves', () => {
  expect(page('hollandaise', 4)).toMatchObject({
    makes: 'about 250\u00a0ml',
    leftover: { count: 4, part: 'white', recipeId: 'meringues' },
  });
  expect(page('mayonnaise', 7, 'us').makes).toBe('about 1¼\u00a0cups');
  expect(page('tamagoyaki', 7).makes).toBe('4 rolls');
  expect(page('meringues', 3).leftover).toMatchObject({ count: 3, part: 'yolk' });
  expect(page('french-toast', 4)).toMatchObject({ makes: null, leftover: null });
});

test('US words reach the list, the tools and the actions', () => {
  const { ingredients, tools, steps } = page('soy-marinated-eggs', 4, 'us');
  expect(listLine(ingredients[0])).toBe('4 eggs, large and fridge-cold');
  expect(tools.slice(0, 3)).toEqual([
    '1½-quart saucepan',
    'Slotted spoon',
    'Heatproof measuring cup',
  ]);
  expect(steps[2].action).toBe('Move the eggs to ice water');
});
