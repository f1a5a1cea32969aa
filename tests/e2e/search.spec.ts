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
