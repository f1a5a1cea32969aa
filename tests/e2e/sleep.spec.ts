import { expect, test } from './support/cook';

test('a hidden tab rings and notifies at zero after the laptop has slept', async ({
  page,
  cook,
}) => {
  await page.goto('/timers');
  await cook.addTimer('Rice', '10');
  await expect(cook.countdowns().first()).toBeVisible();
  await cook.hideTab();
  // In sleep the date moves on and the timeouts do not.
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 595_000;
  });
  await expect.poll(() => page.evaluate(() => window.notified)).toEqual(['Rice']);
  await expect.poll(() => page.evaluate(() => window.isSounding())).toBe(true);
});
