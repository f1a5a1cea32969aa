import { expect, test } from 'vitest';
import { recipes } from '@/content/cookbook';
import { findRecipes, NO_FILTERS } from '@/domain/search';

const find = (filters, read = []) =>
  findRecipes(recipes, { ...NO_FILTERS, ...filters }, (id) => read.includes(id)).map(
    ({ id }) => id,
  );

test.each([
  ['  CREME   caramel ', 'creme-caramel'],
  ['crêpes', 'crepes'],
  ['cilbir', 'cilbir'],
  ['ÇILBIR', 'cilbir'],
  ['deviled', 'deviled-eggs'],
  ['toast french', 'french-toast'],
  ['hard-boiled egg', 'boiled-eggs'],
  ['zucchini', 'frittata'],
  ['yogurt', 'cilbir'],
  ['guanciale', 'carbonara'],
  ['tomatoes', 'tomato-egg-stir-fry'],
])('%j finds %s first', (query, id) => expect(find({ query })[0]).toBe(id));

test.each(['zzz', '.*', '[(', '寿司'])('%j finds nothing', (query) =>
  expect(find({ query })).toEqual([]),
);

test('filters narrow one another', () => {
  expect(find({})).toHaveLength(41);
  expect(find({ category: 'soups' })).toHaveLength(4);
  expect(find({ category: 'soups', unreadOnly: true }, ['chawanmushi'])).toHaveLength(3);
  const quickAndEasy = find({ difficulty: 1, maxMinutes: 15 });
  expect(quickAndEasy).toContain('fried-eggs');
  expect(quickAndEasy).not.toContain('french-omelette');
  expect(quickAndEasy).not.toContain('soy-marinated-eggs');
});
