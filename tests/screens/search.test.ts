import { expect, test } from '@jest/globals';
import { launch } from './support/cook';

const titles = (cook) =>
  cook
    .all('button', / · (Easy|Medium|Hard)/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('a search outlasts another tab, and a category starts a new one', async () => {
  const cook = await launch();
  await cook.tap('Mains');
  await cook.type('Search recipes', 'tomato');
  await cook.openTab('Timers');
  await cook.openTab('Recipes');
  expect(titles(cook)).toEqual(['Tomato and egg stir-fry', 'Shakshuka', 'Egg curry']);

  await cook.openTab('Home');
  await cook.tap('Mains');
  expect(cook.labelled('Search recipes')).toHaveDisplayValue('');
  expect(titles(cook)).toContain('Quiche Lorraine');

  await cook.type('Search recipes', 'cheese');
  await cook.tap('Filters');
  await cook.tap('Meat-free');
  await cook.tap('Done');
  expect(titles(cook)).toEqual(['Shakshuka', 'Pea and mint frittata']);
});
