import { expect, test } from './support/cook';

const rowsOf = (page) => page.getByRole('button', { name: / · (Easy|Medium|Hard)/ });

test('search and filters narrow the list, and an empty one leads back', async ({ page, cook }) => {
  const rows = rowsOf(page);
  await page.goto('/');
  await cook.tap('Soups and steamed');
  await expect(rows).toHaveCount(4);
  await page.getByRole('searchbox').fill('  CREME caramel');
  await cook.tap('Show all recipes');
  await expect(rows).toHaveCount(41);
  await page.getByRole('searchbox').fill('  CREME caramel');
  await expect(rows).toHaveText([/Crème caramel/]);

  await page.getByRole('searchbox').fill('cheese');
  await expect(rows).toHaveCount(7);
  await cook.tap('Filters');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Meat-free' }).click();
  await cook.tap('Done');
  await expect(rows).toHaveCount(5);
  await expect(cook.text('5 recipes · 1 filter')).toBeVisible();
  await expect(cook.button('Quiche Lorraine')).toHaveCount(0);
});

test('a search outlasts other screens, and a category starts a new one', async ({ page, cook }) => {
  const rows = rowsOf(page);
  const field = page.getByRole('searchbox');
  async function expectSameSearch() {
    await expect(field).toHaveValue('tomato');
    await expect(rows).toHaveText([/stir-fry/, /Shakshuka/, /Egg curry/]);
  }
  await page.goto('/');
  await cook.tap('Mains');
  await field.fill('tomato');
  await expectSameSearch();

  for (const tab of ['Timers', 'Home', 'Recipes']) {
    await cook.openTab(tab);
    await cook.openTab('Recipes');
    await expectSameSearch();
  }
  await cook.openTab('Progress');
  await expect(page).toHaveURL(/progress/);
  await page.goBack();
  await expectSameSearch();
  await cook.tap('Shakshuka');
  await cook.tap('Back');
  await expectSameSearch();

  await cook.openTab('Home');
  await cook.tap('Mains');
  await expect(field).toHaveValue('');
  await expect(rows).toHaveCount(9);
});

test('a search says why it lists a dish, and what it guessed or left out', async ({
  page,
  cook,
}) => {
  const rows = rowsOf(page);
  const field = page.getByRole('searchbox');
  await page.goto('/recipes');
  await expect(cook.button('French omelette')).toContainText('10 min for 2');

  const unread = page.getByRole('checkbox', { name: 'Unread' });
  const places = () => Promise.all([unread.boundingBox(), rows.first().boundingBox()]);
  const before = await places();
  await unread.click();
  await expect(cook.text('41 recipes · 1 filter')).toBeVisible();
  await expect.poll(places).toEqual(before);

  await cook.button('Dutch baby').scrollIntoViewIfNeeded();
  await cook.openTab('Recipes');
  await expect.poll(places).toEqual(before);

  await field.fill('peppers');
  await expect(rows).toHaveText([/with long green pepper/, /with red pepper/, /with red pepper/]);
  await field.fill('basil');
  await expect(cook.text('No recipe matches')).toBeVisible();
  await field.fill('leftover ham');
  await expect(rows).toHaveText([/Eggs Benedict.*with ham/]);
  await field.fill('qiuche');
  await expect(cook.text('Searched for “quiche” instead of “qiuche”.')).toBeVisible();
  await field.fill('-cheese');
  await expect(cook.text('34 recipes')).toBeVisible();
  await field.fill('dairy free soup 15 min');
  await expect(rows).toHaveText([/Egg drop soup/]);
  await expect(cook.text('Check the labels of bought foods.')).toBeVisible();
  await field.fill('gluten free');
  await expect(cook.text('The book cannot tell')).toBeVisible();

  // The focus ring reaches 5 px beyond the field.
  const roomAbove = await field.evaluate((input) => {
    let clip = input.parentElement;
    while (getComputedStyle(clip).overflowY === 'visible') clip = clip.parentElement;
    return input.getBoundingClientRect().top - clip.getBoundingClientRect().top;
  });
  expect(roomAbove).toBeGreaterThanOrEqual(5);
});
