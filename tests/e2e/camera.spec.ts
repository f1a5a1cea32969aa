import sharp from 'sharp';
import { storedEgg, storedKitchen } from '../fixtures/kitchens';
import { cookOn, expect, test } from './support/cook';

const CAMERA_CODE = /\/PhotoCapture-\w+\.js/;

/** Runs in the page: notes each stream, and lets a test delay the camera or make it busy. */
function watchCamera() {
  const { getUserMedia } = MediaDevices.prototype;
  window.camera = { tracks: [], isBusy: false, delay: null };
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    if (window.camera.isBusy) throw new DOMException('Device in use', 'NotReadableError');
    const stream = await getUserMedia.call(this, constraints);
    window.camera.tracks.push(...stream.getTracks());
    await window.camera.delay;
    return stream;
  };
}

/** Runs in the page: a camera that sees red in its top left quarter, and blue elsewhere. */
function filmRedCorner() {
  MediaDevices.prototype.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      Object.assign(pen, { fillStyle: 'blue' }).fillRect(0, 0, 640, 480);
      Object.assign(pen, { fillStyle: 'red' }).fillRect(0, 0, 320, 240);
    }, 30);
    return canvas.captureStream();
  };
}

const expectTracks = (page, states) =>
  expect
    .poll(() => page.evaluate(() => window.camera.tracks.map(({ readyState }) => readyState)))
    .toEqual(states);

test.beforeEach(({ context }) => context.addInitScript(watchCamera));

test('the camera is released behind another screen and in a hidden tab, and the shot waits', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ timers: [storedEgg('egg', -5)] }));
  await page.goto('/recipes/crepes/photo');
  await cook.tap('Take photo');
  await expectTracks(page, ['live']);
  await cook.tap('Take out');
  await expectTracks(page, ['ended']);
  await cook.tap('Back');
  await expectTracks(page, ['ended', 'live']);
  await expect(cook.button('Save to Photos')).toBeVisible();
  await cook.hideTab();
  await expectTracks(page, ['ended', 'ended']);
});

test('a camera that starts only after the cook has left is released', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/log');
  await page.evaluate(() => {
    window.camera.delay = new Promise((start) => (window.camera.start = start));
  });
  await cook.tap('Take photo');
  await expectTracks(page, ['live']);
  await cook.tap('Back');
  await expect(cook.field('Note')).toBeVisible();
  await page.evaluate(() => window.camera.start());
  await expectTracks(page, ['ended']);
});

test('a shot outlasts a relaunch before Save to Photos', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/photo');
  await cook.tap('Take photo');
  await expect(cook.button('Save to Photos')).toBeVisible();
  await page.reload();
  await expect(cook.button('Save to Photos')).toBeVisible();
  for (const words of ['Back', 'Add a frame', 'Save to Photos']) await cook.tap(words);
  await expect(page.getByAltText('Your framed photo')).toHaveJSProperty('naturalWidth', 1080);
});

test('a shot that is left for an alarm is in the one entry that is saved', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ timers: [storedEgg('egg', -5)] }));
  await page.goto('/recipes/boiled-eggs/log');
  for (const words of ['Take photo', 'Take photo']) await cook.tap(words);
  await expect(cook.button('Save to Photos')).toBeVisible();
  for (const words of ['Take out', 'Stop', 'Boiled eggs', 'I made this', 'Save'])
    await cook.tap(words);
  await expect(page).toHaveURL('/progress');
  await expect(page.getByTestId('log-entry')).toHaveCount(1);
  await expect(page.getByTestId('log-entry').getByAltText('Your photo')).toBeAttached();
});

test('a camera that stops during the preview says so', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/photo');
  await expect(cook.button('Take photo')).toBeEnabled();
  await page.evaluate(() => window.camera.tracks[0].stop());
  await expect(cook.text('The camera has stopped')).toBeVisible();
  for (const words of ['Try again', 'Take photo']) await cook.tap(words);
  await expect(cook.button('Save to Photos')).toBeVisible();
});

test('a busy camera says so, and works once it is free', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/log');
  await page.evaluate(() => (window.camera.isBusy = true));
  await cook.tap('Take photo');
  await expect(cook.text('The camera is busy')).toBeVisible();
  await page.evaluate(() => (window.camera.isBusy = false));
  for (const words of ['Try again', 'Take photo']) await cook.tap(words);
  await expect(cook.button('Save to Photos')).toBeVisible();
});

test('Take photo waits for the camera’s first frame', async ({ page, cook }) => {
  await page.goto('/recipes/crepes/log');
  await page.evaluate(() => {
    window.canvas = document.createElement('canvas');
    window.pen = window.canvas.getContext('2d');
    const track = new MediaStreamTrackGenerator({ kind: 'video' });
    window.film = track.writable.getWriter();
    MediaDevices.prototype.getUserMedia = async () => new MediaStream([track]);
  });
  await cook.tap('Take photo');
  await page.waitForFunction(() => document.querySelector('video')?.srcObject);
  await expect(cook.button('Take photo')).toBeDisabled();
  await page.evaluate(() => {
    window.pen.fillRect(0, 0, 300, 150);
    return window.film.write(new VideoFrame(window.canvas, { timestamp: 0 }));
  });
  await cook.tap('Take photo');
  await expect(cook.button('Save to Photos')).toBeVisible();
});

for (const turns of [0, 1, 2, 3]) {
  test(`Turn, tapped ${turns} times, turns the saved photo clockwise`, async ({ page, cook }) => {
    await page.addInitScript(filmRedCorner);
    await page.goto('/recipes/crepes/photo');
    await cook.tap('Take photo');
    for (let turn = 0; turn < turns; turn++) await cook.tap('Turn');
    const download = page.waitForEvent('download');
    await cook.tap('Save to Photos');
    const pixels = await sharp(await (await download).path())
      .raw()
      .toBuffer();
    const clockwise = [
      [360, 360],
      [720, 360],
      [720, 720],
      [360, 720],
    ];
    const isRed = clockwise.map(([x, y]) => pixels[(y * 1080 + x) * 3] > 200);
    expect(isRed).toEqual(clockwise.map((_, corner) => corner === turns));
  });
}

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('Photo Frame says why and what to do', async ({ page, cook }) => {
    await page.goto('/recipes/crepes/photo');
    await expect(cook.text(/needs the camera.*site settings/)).toBeVisible();
  });
});

test.describe('when the camera’s code', () => {
  test.use({ serviceWorkers: 'block' });

  for (const [fault, answer] of Object.entries({
    'does not arrive': (route) => route.abort(),
    'arrives as a page': (route) =>
      route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
  })) {
    test(`${fault}, Try again reloads the page and the note is kept`, async ({ page }) => {
      // The browser logs these failures, so the console is not checked.
      const cook = cookOn(page);
      await page.route(CAMERA_CODE, answer, { times: 2 });
      await page.goto('/recipes/crepes/log');
      await cook.field('Note').fill('Thinner next time');
      await cook.tap('Take photo');
      await expect(cook.text('This screen could not be loaded')).toBeVisible();
      for (const words of ['Try again', 'Try again', 'Take photo', 'Save to Photos'])
        await cook.tap(words);
      await expect(cook.button('Remove photo')).toBeVisible();
      await expect(cook.field('Note')).toHaveValue('Thinner next time');
    });
  }
});
