import { expect, test } from './support/cook';

test('a recipe that is read is marked, and shows under recently opened', async ({ page, cook }) => {
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto('/recipes/fried-eggs');
  await expect(cook.text('5 eggs earned')).toBeVisible();
  await cook.tap('Back');
  await expect(cook.button('Fried eggs')).toHaveAccessibleName(/, read$/);
  await cook.openTab('Recipes');
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await expect(cook.button('Boiled eggs')).toBeVisible();
  await expect(cook.button('Fried eggs')).toHaveCount(0);
});

test('servings, ticks and measures outlast a relaunch, and the list is shared as it reads', async ({
  page,
  context,
  cook,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/recipes/french-toast');
  await cook.tap('I have');
  await cook.field('Eggs I have').fill('0');
  await expect(page.getByRole('alert')).toHaveText('One serving takes 1 egg.');
  await cook.field('Eggs I have').fill(' 6 ');
  await page.getByRole('checkbox', { name: '360 ml whole milk' }).click();
  await cook.radio('US').click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: '1½ cups whole milk' })).toBeChecked();
  await cook.tap('Share');
  await expect(cook.text('Copied, ready to paste.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^French toast, 6 servings\n• 6 eggs\. About .*\n• 1½\scups whole milk\n/,
  );
  await cook.tap('I made this');
  await expect(cook.text('6 servings')).toBeVisible();
});

test('changing the servings keeps the place, without the browser’s own anchoring', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/eggs-benedict');
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  const step = page.getByTestId('step-4');
  await step.evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const before = await step.boundingBox();
  for (let taps = 0; taps < 6; taps++) await cook.tap('More servings');
  expect(Math.abs((await step.boundingBox()).y - before.y)).toBeLessThan(48);
});

test.describe('in the US', () => {
  test.use({ locale: 'en-US' });

  test('measures start as US', async ({ page, cook }) => {
    await page.goto('/recipes/french-toast');
    await expect(cook.radio('US')).toBeChecked();
    await expect(page.getByTestId('step-4')).toContainText('160 °F');
  });
});

test('the browser’s Back and a reload follow the addresses', async ({ page, cook }) => {
  await page.goto('/');
  await cook.openTab('Recipes');
  await cook.tap('Boiled eggs');
  await cook.tap('Choose the yolk');
  await expect(page).toHaveURL('/boil?forDish=true');
  for (const [path, title] of [
    ['/recipes/boiled-eggs', 'Boiled eggs'],
    ['/recipes', 'Recipes'],
    ['/', 'Home'],
  ]) {
    await page.goBack();
    await expect(page).toHaveURL(path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await page.reload();
  }
});

for (const path of ['/recipes/constructor', '/timers/123', '/recipes/nope/log', '/a/b/c']) {
  test(`${path} is not found, with a way home`, async ({ page, cook }) => {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
    await cook.tap('Go home');
    await expect(cook.button('Boil an egg')).toBeVisible();
  });
}
