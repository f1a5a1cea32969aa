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

test('a search says why it lists a dish, and what it guessed or left out', async () => {
  const cook = await launch({ path: '/recipes', region: 'US' });
  async function search(query) {
    await cook.type('Search recipes', query);
    return cook.reads().join('\n');
  }
  expect(cook.reads()).toEqual(expect.arrayContaining(['41 recipes', '10 min for 2 · Easy']));

  expect(await search('peppers')).toMatch(/3 recipes[^]*Shakshuka\n.*\nwith red bell pepper/);
  expect(await search('cooked prawns')).toMatch(/1 recipe\n[^]*with shrimp/);
  expect(await search('basil')).toContain('No recipe matches');
  expect(await search('qiuche')).toContain('Searched for “quiche” instead of “qiuche”.');
  expect(await search('no cheese')).toContain('34 recipes');
  expect(await search('no nuts')).toContain('The book cannot tell');
  expect(await search('dairy free soup 15 min')).toContain('Check the labels of bought foods.');
  expect(titles(cook)).toEqual(['Egg drop soup']);

  await cook.tap('Unread');
  expect(cook.reads()).toContain('1 recipe · 1 filter');
});
