import { expect } from '@playwright/test';
import remote from '../../src/content/pictures/remote.json';
import { faultyReplies, type Fault } from '../doubles/faultyReplies';
import { test } from './support/appHost';
import {
  expectAllDownloaded,
  expectDrawn,
  expectPlaceholder,
  pictureOf,
  recipes,
  untilKeptOffline,
} from './support/pictureChecks';

const DISH = 'deviled-eggs';
const DISH_FILE = `/pictures/${DISH}.${remote[DISH]}.webp`;
const TOTAL = Object.keys(remote).length;

test('acceptance 8: Image recovery', async ({ page, host }) => {
  host.faultFor = () => 'a stall';
  await page.goto(host.url);
  await untilKeptOffline(page);
  await host.setOffline(true);
  await page.goto(`${host.url}/recipes/${DISH}`);
  await expectPlaceholder(page, DISH);
  await expect(page.getByTestId('step-1')).toContainText('Step 1');
  const placeholderBox = await pictureOf(page, DISH).boundingBox();
  const launchedAt = await page.evaluate(() => performance.timeOrigin);

  host.faultFor = () => null;
  await host.setOffline(false);

  await expectDrawn(page, DISH);
  expect(await pictureOf(page, DISH).boundingBox()).toEqual(placeholderBox);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchedAt);
});

test('all 41 recipes show their pictures offline after one spell online', async ({
  page,
  host,
}) => {
  test.slow();
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', ({ message }) => errors.push(message));
  await page.goto(`${host.url}/settings`);
  await expectAllDownloaded(page);
  await untilKeptOffline(page);
  await host.setOffline(true);

  expect(recipes).toHaveLength(41);
  for (const { id, imageKey, steps } of recipes) {
    await page.goto(`${host.url}/recipes/${id}`);
    for (const key of [imageKey, ...steps.map((step) => step.imageKey)])
      await expectDrawn(page, key);
  }

  await page.setViewportSize({ width: 390, height: 6000 });
  await page.goto(`${host.url}/recipes`);
  for (const { imageKey } of recipes) await expectDrawn(page, `${imageKey}-thumb`);
  expect(errors).toEqual([]);
});

test('each picture is asked for once, and none after a relaunch', async ({ page, host }) => {
  await page.goto(`${host.url}/settings`);
  await expectAllDownloaded(page);
  expect(host.pictureRequests).toHaveLength(TOTAL);
  await page.reload();
  await expectAllDownloaded(page);
  await page.goto(`${host.url}/recipes/${DISH}`);
  await expectDrawn(page, DISH);
  expect(host.pictureRequests).toHaveLength(TOTAL);
});

test('Settings counts wrong replies as failed, and Retry repairs them', async ({ page, host }) => {
  const faults = (Object.keys(faultyReplies) as Fault[]).filter((name) => name !== 'a stall');
  const paths = Object.entries(remote).map(([key, hash]) => `/pictures/${key}.${hash}.webp`);
  host.faultFor = (path) => faults[paths.indexOf(path)] ?? null;
  await page.clock.install();
  await page.goto(`${host.url}/settings`);
  const summary = `${TOTAL - faults.length} of ${TOTAL} downloaded. ${faults.length} failed.`;
  await expect(page.getByText(summary)).toBeVisible({ timeout: 60_000 });

  // Stopping the clock leaves Retry as the only way to another attempt.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  host.faultFor = () => null;
  // A wrong reply may still have been on its way at the first tap.
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(async () => {
    if (await retry.count()) await retry.dispatchEvent('click');
    await expect(retry).toHaveCount(0, { timeout: 3000 });
  }).toPass();
  await expectAllDownloaded(page);
});

test('a placeholder that has given up offers Retry', async ({ page, host }) => {
  host.faultFor = (path) => (path === DISH_FILE ? (Object.keys(faultyReplies)[0] as Fault) : null);
  await page.clock.install();
  await page.goto(`${host.url}/recipes/${DISH}`);
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(async () => {
    await page.clock.fastForward(20_000);
    expect(await retry.count()).toBe(1);
  }).toPass({ intervals: [200] });
  expect(host.pictureRequests.filter((path) => path === DISH_FILE)).toHaveLength(5);
  host.faultFor = () => null;
  await retry.click();
  await expectDrawn(page, DISH);
});

test('a reply of 100 MB is dropped at the limit, and the placeholder stays', async ({
  page,
  host,
}) => {
  host.faultFor = (path) => (path === DISH_FILE ? '100 MB of no stated length' : null);
  const dropped = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith(DISH_FILE),
  );
  await page.goto(`${host.url}/recipes/${DISH}`);
  expect((await dropped).failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect.poll(() => page.evaluate(() => localStorage.pictures)).toContain('over 1 MB');
  await expectPlaceholder(page, DISH);
});

test('a damaged picture is fetched again, and an unused one is removed', async ({ page, host }) => {
  await page.goto(`${host.url}/settings`);
  await expectAllDownloaded(page);
  await page.evaluate(
    async (paths) => {
      const cache = await caches.open('pictures');
      for (const path of paths) await cache.put(path, new Response('damaged'));
    },
    [DISH_FILE, '/pictures/dropped.0123456789ab.webp'],
  );

  await page.goto(`${host.url}/recipes/${DISH}`);
  await expect.poll(() => host.pictureRequests.slice(TOTAL)).toEqual([DISH_FILE]);
  await expectDrawn(page, DISH);
  const kept = await page.evaluate(
    async () => (await (await caches.open('pictures')).keys()).length,
  );
  expect(kept).toBe(TOTAL);
});

test('leaving a recipe frees its pictures', async ({ page, host }) => {
  await page.goto(`${host.url}/recipes/${DISH}`);
  await expectDrawn(page, DISH);
  const uri = await pictureOf(page, DISH).locator('img').getAttribute('src');
  const isHeld = () =>
    page.evaluate(
      (blob) =>
        fetch(blob!).then(
          () => true,
          () => false,
        ),
      uri,
    );
  expect(await isHeld()).toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(isHeld).toBe(false);
});

test('after reconnecting, the open recipe’s pictures in view are asked for first', async ({
  page,
  host,
}) => {
  host.faultFor = () => 'a stall';
  await page.goto(host.url);
  await untilKeptOffline(page);
  await host.setOffline(true);
  await page.goto(`${host.url}/recipes/tea-eggs?step=4`);
  const { steps } = recipes.find(({ id }) => id === 'tea-eggs')!;
  const inView = steps.slice(3, 5).map(({ imageKey }) => imageKey);
  await expect(page.getByTestId('step-5')).toBeInViewport();
  await expect(page.getByTestId('step-6')).not.toBeInViewport();

  // The stalls fill every slot of the queue, so these are all that it chose first.
  const before = host.pictureRequests.length;
  await host.setOffline(false);
  await expect.poll(() => host.pictureRequests.length - before).toBe(3);
  const asked = host.pictureRequests.slice(before).map((path) => path.split(/[/.]/)[2]);
  expect(asked).toEqual(expect.arrayContaining(inView));
  expect(asked).not.toContain('tea-eggs');
});
