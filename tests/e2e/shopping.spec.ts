import { expect, screenTest as test } from './support/cook';

test('a brunch for six is one list, whose rows hold still', async ({ page, context, cook }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const line = (name) => page.getByRole('checkbox', { name });
  for (const id of ['eggs-benedict', 'shakshuka', 'pancakes']) {
    await page.goto(`/recipes/${id}`);
    for (let taps = 0; taps < 4; taps++) await cook.tap('More servings');
    await cook.tap('Add to shopping list');
  }
  await page.goto('/');
  await cook.tap('Shopping list · 3 dishes');
  await expect(page).toHaveURL('/shopping');
  await expect(line('butter')).toHaveCount(1);
  await line('36 eggs').click();
  await page.reload();
  await expect(line('36 eggs')).toBeChecked();

  const rows = () =>
    Promise.all(['Eggs Benedict', 'Shakshuka'].map((name) => cook.button(name).boundingBox()));
  const before = await rows();
  await cook.tap('Remove Eggs Benedict');
  await expect(line('18 eggs')).toBeChecked();
  expect(await rows()).toEqual(before);
  await cook.tap('Undo');
  await expect(line('36 eggs')).toBeChecked();
  await cook.tap('More servings Shakshuka');
  await expect(line('38 eggs')).not.toBeChecked();

  await cook.tap('Shakshuka');
  await expect(cook.text('7 servings')).toBeVisible();
  await cook.radio('US').click();
  await page.goBack();
  await cook.tap('Share the list');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Shakshuka, 7 servings\n.*• 38 eggs.*• 4\scans/s);
});
