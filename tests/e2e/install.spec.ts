import sharp from 'sharp';
import { storedKitchen } from '../fixtures/kitchens';
import { expect, test } from './support/cook';
import { untilKeptOffline } from './support/pictureChecks';

test('Chromium finds the app installable', async ({ playwright, launchOptions, baseURL }) => {
  // A test's usual context is incognito, where nothing can be installed.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  await page.goto(`${baseURL}/recipes/shakshuka`);
  await expect(page.locator('link[rel="manifest"]')).toBeAttached();
  const session = await profile.newCDPSession(page);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await profile.close();
});

test('the page has a description, a colour for each theme and icons of the stated sizes', async ({
  page,
  request,
}) => {
  await page.goto('/recipes/shakshuka');
  await expect(page.locator('meta[name=description]')).toHaveAttribute('content', /egg cookbook/);
  for (const [colorScheme, colour] of [
    ['light', '#EFE6DA'],
    ['dark', '#2A1D15'],
  ]) {
    await page.emulateMedia({ colorScheme });
    const inForce = await page
      .locator('meta[name=theme-color]')
      .evaluateAll((all) =>
        all.filter(({ media }) => matchMedia(media).matches).map(({ content }) => content),
      );
    expect(inForce).toEqual([colour]);
  }

  const linked = (rel) => page.locator(`link[rel=${rel}]`).evaluate(({ href }) => href);
  const { icons } = await (await request.get(await linked('manifest'))).json();
  const apple = { src: await linked('apple-touch-icon'), sizes: '180x180' };
  for (const { src, sizes } of [...icons, apple]) {
    const { width, height } = await sharp(await (await request.get(src)).body()).metadata();
    expect(`${width}x${height}`, src).toBe(sizes);
  }
});

test.describe('persistent storage', () => {
  const requests = (page) => page.evaluate(() => window.persistRequests);

  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      window.persistRequests = 0;
      navigator.storage.persist = async () => (window.persistRequests++, false);
    }),
  );

  test('is asked for once, when there is first something to keep', async ({ page, cook }) => {
    await page.goto('/recipes/crepes/log');
    await untilKeptOffline(page);
    expect(await requests(page)).toBe(0);
    await cook.tap('Save');
    await expect.poll(() => requests(page)).toBe(1);
    await cook.openTab('Timers');
    await cook.addTimer('Rice', '10');
    await expect(cook.countdowns()).toHaveCount(1);
    expect(await requests(page)).toBe(1);
  });

  test('is asked for at launch by a cook who has a log already', async ({ page, cook }) => {
    await cook.store(storedKitchen({ logs: 1 }));
    await page.goto('/');
    await expect.poll(() => requests(page)).toBe(1);
  });
});

for (const [place, standalone, hasNotifications, advice] of [
  ['an iPhone tab', false, false, /Add to Home Screen/],
  ['an iPhone home screen app', true, true, /site settings/],
  ['Safari on a Mac', false, true, /site settings/],
]) {
  test(`without notifications, ${place} is told what would help`, async ({ page, cook }) => {
    await page.addInitScript(
      (safari) => {
        navigator.standalone = safari.standalone;
        if (safari.hasNotifications)
          Object.defineProperty(Notification, 'permission', { value: 'denied' });
        else window.Notification = undefined;
      },
      { standalone, hasNotifications },
    );
    await page.goto('/timers');
    await cook.addTimer('Rice', '10');
    await expect(cook.text('No alert will fire')).toHaveText(advice);
    await page.goto('/settings');
    await expect(cook.text('Notifications').first()).toBeVisible();
    await expect(cook.text('Add to Home Screen')).toHaveCount(hasNotifications ? 0 : 1);
  });
}
