import { storedEgg, storedKitchen, storedTimer } from '../fixtures/kitchens';
import { expect, test } from './support/cook';

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler-${key++}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });

const freeStorage = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('filler'))
      .forEach((key) => localStorage.removeItem(key)),
  );

test('a note is counted in whole emoji, Save twice logs once, and deleting keeps the eggs', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('👨‍👩‍👧‍👦'.repeat(201));
  await cook.tap('Save');
  await expect(page.getByRole('alert')).toContainText('1 too many');
  await cook.field('Note').fill(`<i>${'👨‍👩‍👧‍👦'.repeat(197)}`);
  await cook.button('Save').evaluate((button) => (button.click(), button.click()));
  await expect(page.getByTestId('log-entry')).toHaveText([/<i>👨‍👩‍👧‍👦/]);
  await cook.tap('Delete entry');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(cook.text('Nothing logged yet')).toBeVisible();
  await expect(cook.text(/^10 eggs$/)).toBeVisible();
});

test('a typed note is not lost without a question', async ({ page, cook }) => {
  await page.goto('/recipes/crepes');
  await cook.tap('I made this');
  await cook.field('Note').fill('Thinner next time');
  await page.goBack();
  await cook.tap('Cancel');
  await expect(cook.field('Note')).toHaveValue('Thinner next time');
  await cook.tap('Back');
  await cook.tap('Discard');
  await expect(cook.button('I made this')).toBeVisible();
});

test('an entry outlasts a visit to a ringing timer and its recipe', async ({ page, cook }) => {
  await cook.store(storedKitchen({ timers: [storedEgg('egg', -5)] }));
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('Thinner next time');
  for (const words of ['Take out', 'Stop', 'Boiled eggs', 'I made this']) await cook.tap(words);
  await expect(cook.field('Note')).toHaveValue('Thinner next time');
  await expect(page).toHaveURL('/recipes/crepes/log');
});

test('a save into full storage says so and keeps what was typed', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('Thinner next time');
  await fillStorage(page);
  await cook.tap('Save');
  await expect(cook.text('The entry could not be saved')).toBeVisible();
  await freeStorage(page);
  await cook.tap('Save');
  await expect(page.getByTestId('log-entry')).toHaveText([/Thinner next time/]);
});

test('a log of 2,000 draws only what is near the screen, newest first, as far as one scrolls', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ logs: 2000 }));
  await page.goto('/progress');
  const entries = page.getByTestId('log-entry');
  await expect(entries.first()).toContainText('Dish 2000.');
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    const [, oldestShown] = /Dish (\d+)/.exec(await entries.last().innerText());
    expect(Number(oldestShown)).toBeLessThan(1900);
  }).toPass({ intervals: [100] });
  expect(await entries.count()).toBeLessThan(50);
});

test('Reset progress asks first, and leaves the timers', async ({ page, cook }) => {
  await cook.store(storedKitchen({ logs: 3, timers: [storedTimer('rice', 'Rice', 600)] }));
  await page.goto('/progress');
  await expect(cook.text(/^39 eggs$/)).toBeVisible();
  await cook.tap('Settings');
  await cook.tap('Reset progress');
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  await cook.tap('Back');
  await expect(cook.text(/^0 eggs$/)).toBeVisible();
  await expect(cook.text('Nothing logged yet')).toBeVisible();
  await cook.openTab('Timers');
  await expect(cook.countdowns()).toHaveCount(1);
});

for (const [value, message] of [
  ['{"version":1,"timers":[', 'damaged data is kept'],
  ['{"version":99}', 'newer version'],
]) {
  test(`state that cannot be used stays, and the notice says “${message}”`, async ({
    page,
    cook,
  }) => {
    await cook.store([{ name: 'kitchen', value }]);
    await page.goto('/timers');
    await expect(page.getByRole('alert')).toContainText(message);
    await cook.addTimer('Rice', '10');
    await expect(cook.countdowns()).toHaveCount(1);
    expect(await page.evaluate(() => Object.values(localStorage))).toContain(value);
  });
}

test.describe('without the camera', () => {
  test.use({ permissions: [] });

  test('Photo Frame says why and what to do', async ({ page, cook }) => {
    await page.goto('/recipes/crepes/photo');
    await expect(cook.text(/needs the camera.*site settings/)).toBeVisible();
  });
});
