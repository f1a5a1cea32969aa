import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { writeServiceWorker } from '../../scripts/service-worker';
import { test } from './support/appHost';
import { expectDrawn, untilKeptOffline } from './support/pictureChecks';
import { cachedPathsHolding, installRelease } from './support/releases';

const NEXT_SCRIPT = '/_expo/static/js/web/next-0123.js';
const NEXT_SOUND = '/assets/next.0123.wav';

const filesIn = (site: string, folder: string) =>
  readdirSync(join(site, folder)).map((name) => `/${folder}/${name}`);

test('a deep path reloads offline after one visit', async ({ page, host }) => {
  await page.goto(host.url);
  await untilKeptOffline(page);
  await host.setOffline(true);
  const failures: string[] = [];
  page.on('requestfailed', (request) => {
    // The browser cancels what is still loading when the page is left.
    if (request.failure()?.errorText !== 'net::ERR_ABORTED') failures.push(request.url());
  });

  await page.goto(`${host.url}/recipes/shakshuka?step=2`);
  await page.reload();
  await expectDrawn(page, 'shakshuka');
  await page.goto(`${host.url}/recipes/shakshuka/photo`);
  await expect(page.locator('video')).toBeVisible();
  expect(failures.filter((url) => !url.startsWith(`${host.url}/pictures/`))).toEqual([]);
});

test('the alarm sound is served offline in the ranges that a player asks for', async ({
  page,
  host,
}) => {
  const [sound] = filesIn(host.folder, 'assets/assets/sounds');
  const bytes = readFileSync(join(host.folder, sound!));
  await page.goto(host.url);
  await untilKeptOffline(page);
  await host.setOffline(true);

  const read = (range: string) =>
    page.evaluate(
      async ([path, Range]) => {
        const reply = await fetch(path, { headers: { Range } });
        return [reply.status, reply.headers.get('Content-Range'), (await reply.blob()).size];
      },
      [sound!, range] as const,
    );
  expect(await read('bytes=0-1')).toEqual([206, `bytes 0-1/${bytes.length}`, 2]);
  expect(await read('bytes=44-')).toEqual([
    206,
    `bytes 44-${bytes.length - 1}/${bytes.length}`,
    bytes.length - 44,
  ]);
});

test('a new release replaces the cached one, and leaves an open page working', async ({
  page,
  host,
}) => {
  await page.goto(`${host.url}/boil`);
  await untilKeptOffline(page);
  await page.getByRole('radio', { name: /^Jammy/ }).click();
  await page.getByRole('button', { name: /^Start/ }).click();
  const countdown = page.getByRole('timer').filter({ visible: true }).first();
  await expect(countdown).toBeVisible();
  const launchedAt = await page.evaluate(() => performance.timeOrigin);

  const index = join(host.folder, 'index.html');
  const html = readFileSync(index, 'utf8');
  writeFileSync(index, html.replace('<body>', '<body data-release="next">'));
  const oldChunk = filesIn(host.folder, '_expo/static/js/web').find(
    (path) => !html.includes(path),
  )!;
  const oldCode = readFileSync(join(host.folder, oldChunk), 'utf8');
  rmSync(join(host.folder, oldChunk));
  await writeServiceWorker(host.folder);

  expect(await installRelease(page)).toBe('activated');
  await untilKeptOffline(page);
  await host.setOffline(true);

  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchedAt);
  expect(await page.evaluate(async (path) => (await fetch(path)).text(), oldChunk)).toBe(oldCode);
  await expect(countdown).toBeVisible();

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(countdown).toBeVisible();
});

/** Puts up a release whose page is marked by a new script, and which has a new sound. */
async function deployNextRelease(site: string) {
  const index = join(site, 'index.html');
  const before = readFileSync(index);
  writeFileSync(join(site, NEXT_SCRIPT), "document.body.dataset.release = 'next';");
  writeFileSync(join(site, NEXT_SOUND), 'RIFF');
  writeFileSync(
    index,
    String(before).replace('</body>', `<script src="${NEXT_SCRIPT}"></script></body>`),
  );
  await writeServiceWorker(site);
  return before;
}

for (const [file, path] of Object.entries({
  script: NEXT_SCRIPT,
  sound: NEXT_SOUND,
  page: '/index.html',
})) {
  test(`the old release goes on while a deploy answers for its ${file} with the old page`, async ({
    page,
    host,
  }) => {
    await page.goto(`${host.url}/recipes/shakshuka`);
    await untilKeptOffline(page);
    host.wrongFiles.set(path, await deployNextRelease(host.folder));

    expect(await installRelease(page)).toBe('redundant');
    await host.setOffline(true);
    await page.reload();
    await expectDrawn(page, 'shakshuka');
    await expect(page.locator('body')).not.toHaveAttribute('data-release');

    host.wrongFiles.clear();
    await host.setOffline(false);
    expect(await installRelease(page)).toBe('activated');
    await host.setOffline(true);
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  });
}

test('a first visit during a deploy keeps no wrong file, and the next visit repairs it', async ({
  page,
  host,
}) => {
  const html = readFileSync(join(host.folder, 'index.html'));
  const [sound] = filesIn(host.folder, 'assets/assets/sounds');
  host.wrongFiles.set(sound!, html);
  await page.goto(host.url);

  expect(await installRelease(page)).toBe('redundant');
  expect(await cachedPathsHolding(page, String(html))).not.toContain(sound);

  host.wrongFiles.clear();
  await page.reload();
  await untilKeptOffline(page);
  expect(await cachedPathsHolding(page, String(html))).toEqual(['/index.html']);
});

test('a click on a notification closes it and focuses the app', async ({ page, context, host }) => {
  await page.goto(host.url);
  await untilKeptOffline(page);
  const [worker] = context.serviceWorkers();

  // A test cannot click the system's notification, and a browser lets only a real click move focus.
  const outcome = await worker!.evaluate(`(async () => {
    const done = [];
    Client.prototype.postMessage = ({ clickedTag }) => done.push('told ' + clickedTag);
    WindowClient.prototype.focus = async function () { done.push('focused ' + this.url); };
    await new Promise((resolve) => {
      const notification = { tag: 'rice', close: () => done.push('closed') };
      dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil: resolve }));
    });
    return done;
  })()`);
  expect(outcome).toEqual(['closed', 'told rice', `focused ${host.url}/`]);
});
