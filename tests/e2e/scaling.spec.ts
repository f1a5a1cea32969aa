import { expect, screenTest as test } from './support/cook';

test('the eggs at hand set the servings, and spare whites those of the next dish', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/eggs-benedict');
  await cook.tap('I have');
  await cook.field('Eggs I have').fill('20');
  await expect(cook.text('Enough for 6 servings. Uses 18, 2 left.')).toBeVisible();
  await cook.tap('Leaves 6 whites');
  await expect(page.getByRole('checkbox', { name: '6 egg whites' })).toContainText(
    'About 192 g of white, as in 7 small eggs',
  );
  await expect(cook.text('1 tbsp is 15 ml')).toBeVisible();

  await page.goto('/recipes/pancakes');
  await cook.tap('More servings');
  await expect(page.getByRole('checkbox', { name: 'a scant ½ tsp fine salt' })).toBeVisible();
});

test('a recipe is printed and shared whole, at its servings and in its measures', async ({
  page,
  context,
  cook,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  await cook.radio('US').click();
  await page.goto('/recipes/french-omelette');
  await expect(cook.text('pasteurized')).toBeVisible();
  for (let taps = 0; taps < 5; taps++) await cook.tap('More servings');
  await cook.tap('Share recipe');
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(
    /^French omelette, 7 servings\n.*½\scup \+ 2\stbsp.*Round 7 of 7.*To finish/s,
  );

  const pdf = await page.pdf({ format: 'A5' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThan(1);
  await expect(cook.text('French omelette, 7 servings')).toHaveCount(0);

  await page.emulateMedia({ media: 'print' });
  const words = (text) => text.match(/[^\s•]+/g);
  expect(words(await page.locator('body').innerText())).toEqual(words(shared));
  await expect(cook.text('Round 7 of 7')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(page.getByRole('button')).toHaveCount(0);

  await page.emulateMedia({ media: 'screen' });
  await cook.tap('Back');
  await page.emulateMedia({ media: 'print' });
  await expect(cook.button('Boil an egg')).toBeVisible();
});
