import { storedKitchen, storedTimer, tenTimers } from '../fixtures/kitchens';
import { cookOn, expect, screenTest as test } from './support/cook';

test('pause, +1 min, a relaunch and Undo keep the time', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/timers');
  await cook.addTimer('  ', ' 7,5 ');
  await cook.wait(30);
  await cook.tap('Pause 7:30 timer');
  await cook.wait(600);
  await cook.tap('+1 min');
  await cook.tap('Resume');
  await page.reload();
  await expect(cook.countdowns()).toHaveText(['8:00']);
  for (const move of ['Close', 'Restart']) {
    await cook.tap(move);
    await cook.wait(2);
    await cook.tap('Undo');
  }
  await expect(cook.countdowns()).toHaveText(['7:56']);
});

test('a bad duration, a long label and an eleventh timer are refused, and nothing typed is lost', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ timers: tenTimers(600) }));
  await page.goto('/timers');
  await cook.addTimer('x'.repeat(41), 'ten');
  await expect(page.getByRole('alert')).toHaveText([
    /40 characters at most/,
    /Minutes must be a number/,
  ]);
  await cook.field('Label').fill('<b>Rice</b>');
  await cook.field('Minutes').fill('10');
  await cook.tap('Start');
  await expect(page.getByRole('alert')).toHaveText('Close a timer to add another.');
  await expect(cook.field('Label')).toHaveValue('<b>Rice</b>');
});

for (const path of [
  '/',
  '/boil',
  '/recipes',
  '/recipes/crepes',
  '/recipes/crepes/log',
  '/recipes/crepes/photo',
  '/timers',
  '/timers/other',
  '/add-timer',
  '/progress',
  '/settings',
  '/privacy',
  '/nowhere',
]) {
  test(`a ringing timer can be stopped on ${path}`, async ({ page, cook }) => {
    await cook.store(
      storedKitchen({ timers: [storedTimer('other', 'Rice', 600), storedTimer('tea', 'Tea', -5)] }),
    );
    await page.goto(path);
    await expect(cook.button('Stop Tea').last()).toBeInViewport();
    await cook.tap('Stop Tea');
    await expect(cook.button('Stop Tea')).toHaveCount(0);
  });
}

test('a timer that rings under a dialog can be stopped in it', async ({ page, cook }) => {
  await cook.holdClock();
  await page.goto('/timers');
  await cook.addTimer('Tea', '1');
  await cook.tap('Quick actions');
  await cook.wait(60);
  await cook.expectSounding(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Stop Tea' }).click();
  await cook.expectSounding(false);
});

test('a step timer leads back to its step and changes nothing, and Stop cooking closes it', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/french-toast');
  await cook.tap('More servings');
  const step = page.getByTestId('step-4');
  await step.getByRole('button', { name: /^Start timer/ }).click();
  await cook.tap('Another batch');
  await expect(step.getByRole('timer')).toHaveCount(2);
  await cook.tap('More servings');

  await page.goto('/timers');
  await cook.tap('Open recipe: French toast, step 4');
  await expect(step).toBeInViewport({ ratio: 0.7 });
  await expect(cook.text(/^4 servings$/)).toBeVisible();
  await cook.tap('Stop cooking');
  await expect(cook.countdowns()).toHaveCount(0);
  await expect(cook.text(/^2 servings$/)).toBeVisible();
});

test('a double tap acts once, whatever comes to lie under it', async ({ page, cook }) => {
  const timers = [
    storedTimer('a', 'Poach', -9),
    storedTimer('b', 'Toast', -5),
    storedTimer('c', 'Rice', 900),
    storedTimer('d', 'Tea', 600),
  ];
  await cook.store(storedKitchen({ timers }));
  await page.goto('/timers');
  await cook.button('Stop Poach').last().dblclick();
  await cook.tap('Stop Toast');
  await cook.button('Pause Tea').dblclick();
  await expect(cook.button('(Pause|Resume)')).toHaveText([/Pause/, /Resume/]);
  await cook.button('Close Tea').dblclick();
  await expect(cook.countdowns()).toHaveCount(1);

  await page.goto('/recipes/shakshuka');
  await cook.button('More servings').dblclick();
  await cook.button('I made this').dblclick();
  await expect(cook.button('Save')).toBeVisible();
  await expect(cook.text('4 servings')).toBeVisible();
});

test('a second tab takes up the first one’s changes', async ({ page, context, cook }) => {
  const otherPage = await context.newPage();
  const other = cookOn(otherPage);
  await page.goto('/timers');
  await otherPage.goto('/timers');
  await cook.addTimer('Rice', '10');
  await other.addTimer('Tea', '', '2');
  await expect(cook.countdowns()).toHaveCount(2);
  await cook.expectSounding(true);
  await other.tap('Stop Tea');
  await cook.expectSounding(false);
  await page.reload();
  await expect(cook.button('Close')).toHaveAccessibleName('Close Rice');
});

test('the screen is kept awake while cooking, and only then', async ({ page, cook }) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => (window.locks++, { release: () => window.locks-- });
  });
  const locks = () => page.evaluate(() => window.locks);
  await page.goto('/boil');
  await expect.poll(locks).toBe(1);
  await cook.tap('Back');
  await expect.poll(locks).toBe(0);
  await cook.openTab('Timers');
  await cook.addTimer('Rice', '10');
  await expect.poll(locks).toBe(1);
  await cook.tap('Close');
  await expect.poll(locks).toBe(0);
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('the timer still rings, and a banner says what will not happen', async ({ page, cook }) => {
    await cook.holdClock();
    await page.goto('/timers');
    await cook.addTimer('Tea', '1');
    await expect(cook.text(/no alert will fire in the background/i)).toBeVisible();
    await cook.wait(60);
    await cook.expectSounding(true);
  });
});

test('a sheet does not outlive its screen’s turn', async ({ page, cook }) => {
  await page.goto('/');
  await cook.openTab('Recipes');
  await cook.tap('Filters');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await cook.tap('Boil an egg');
  await expect(page).toHaveURL('/boil');
});
