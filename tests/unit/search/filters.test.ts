import { expect, test } from 'vitest';
import { recipeIndex } from '@/content/recipeIndex';
import { countFilters, filterRecipes, NO_FILTERS } from '@/domain/search/filters';

const shown = (filters, read = []) =>
  filterRecipes(recipeIndex, { ...NO_FILTERS, ...filters }, (id) => read.includes(id)).map(
    ({ id }) => id,
  );

test('filters narrow one another', () => {
  expect(shown({})).toHaveLength(41);
  expect(shown({ category: 'soups' })).toHaveLength(4);
  expect(shown({ category: 'soups', unreadOnly: true }, ['chawanmushi'])).toHaveLength(3);
  const quickAndEasy = shown({ difficulty: 1, maxMinutes: 15 });
  expect(quickAndEasy).toContain('fried-eggs');
  expect(quickAndEasy).not.toContain('french-omelette');
  expect(quickAndEasy).not.toContain('soy-marinated-eggs');
});

test('typed words are not counted as a filter', () => {
  expect(countFilters({ ...NO_FILTERS, query: 'feta' })).toBe(0);
  expect(countFilters({ ...NO_FILTERS, category: 'soups', unreadOnly: true })).toBe(2);
});

test('meat-free leaves out meat, fish and their stock', () => {
  const meatFree = shown({ meatFreeOnly: true });
  expect(meatFree).toContain('shakshuka');
  for (const id of ['carbonara', 'chawanmushi', 'egg-drop-soup', 'tamagoyaki']) {
    expect(meatFree).not.toContain(id);
  }
});
