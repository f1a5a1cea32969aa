import shakshuka from '../../src/content/recipes/shakshuka.json';
import { storedKitchen, storedTimer } from '../fixtures/kitchens';
import { cookOn, expect, test } from './support/cook';

const LATE_CODE = /\/screens-\w+\.js/;

// Requests then reach the routes below, and nothing comes from the offline copy.
test.use({ serviceWorkers: 'block' });

test('the page loads one script, which holds no recipe', async ({ request }) => {
  const html = await (await request.get('/')).text();
  const scripts = [...html.matchAll(/<script src="(.+?)"/g)].map(([, path]) => path);
  expect(scripts).toHaveLength(1);
  expect(await (await request.get(scripts[0]!)).text()).not.toContain(
    shakshuka.finishTip.slice(0, 30),
  );
});

test('a recipe opens offline in the first visit, before the app is kept for offline use', async ({
  page,
  context,
}) => {
  const cook = cookOn(page);
  const fetched = page.waitForEvent('requestfinished', (request) => LATE_CODE.test(request.url()));
  await page.goto('/');
  await fetched;
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await cook.tap('Fried eggs');
  await expect(cook.button('Start cooking')).toBeVisible();
});

test('screens that could not be fetched are fetched again at a visit and on reconnecting', async ({
  page,
  context,
}) => {
  const cook = cookOn(page);
  await page.route(LATE_CODE, (route) => route.abort(), { times: 2 });
  const failed = page.waitForEvent('requestfailed', (request) => LATE_CODE.test(request.url()));
  await page.goto('/');
  await failed;
  const failedAgain = page.waitForEvent('requestfailed', (request) =>
    LATE_CODE.test(request.url()),
  );
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await failedAgain;
  await expect(cook.text('This screen could not be loaded')).toBeVisible();

  await context.setOffline(true);
  await context.setOffline(false);
  await expect(cook.button('Fried eggs')).toBeVisible();
});

for (const [state, answer] of Object.entries({
  'is still loading': () => {},
  'could not be loaded': (route) => route.abort(),
})) {
  test(`an alarm is stopped and an egg is boiled while a recipe ${state}`, async ({ page }) => {
    const cook = cookOn(page);
    await page.route(LATE_CODE, answer);
    await page.addInitScript(
      (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
      storedKitchen({ timers: [storedTimer('rice', 'Rice', 1)] }),
    );
    await page.goto('/recipes/shakshuka', { waitUntil: 'commit' });
    await expect(page.getByRole('heading', { name: 'Shakshuka' })).toBeVisible();
    await cook.tap('Stop');
    await expect(cook.button('Stop')).toBeHidden();

    await cook.tap('Back');
    await cook.tap('Boil an egg');
    await page.getByRole('radio', { name: /^Jammy/ }).click();
    await cook.tap('Start');
    await expect(cook.button('Pause')).toBeVisible();
  });
}

test('offline, Try again does not reload a page that could not come back', async ({
  page,
  context,
}) => {
  const cook = cookOn(page);
  await page.route(LATE_CODE, (route) => route.abort());
  await page.goto('/recipes');
  await expect(cook.button('Try again')).toBeVisible();
  await context.setOffline(true);
  await cook.tap('Try again');
  await cook.openTab('Timers');
  await expect(cook.button('Add timer').first()).toBeVisible();
});
