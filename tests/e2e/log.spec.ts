import { storedEgg, storedKitchen, storedTimer } from '../fixtures/kitchens';
import { expect, test } from './support/cook';

const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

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
  await expect(page.getByRole('alert').last()).toContainText('1 too many');
  await cook.field('Note').fill(`<i>${'👨‍👩‍👧‍👦'.repeat(197)}`);
  await cook.button('Save').evaluate((button) => (button.click(), button.click()));
  await expect(page.getByTestId('log-entry')).toHaveText([/<i>👨‍👩‍👧‍👦/]);
  await cook.tap('Delete entry');
  await confirm(page, 'Delete');
  await expect(cook.text('Nothing logged yet')).toBeVisible();
  await expect(cook.text(/^10 eggs$/)).toBeVisible();
});

test('a note and a photo outlast Back and a relaunch, until they are discarded', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/crepes');
  await cook.tap('I made this');
  await cook.field('Note').pressSequentially('Thinner next time');
  for (const words of ['Take photo', 'Take photo', 'Save to Photos']) await cook.tap(words);
  await expect(cook.text('Saved to your downloads')).toBeVisible();
  await cook.tap('Back');
  await expect(page).toHaveURL('/recipes/crepes');
  await page.reload();
  await cook.tap('I made this');
  await expect(cook.field('Note')).toHaveValue('Thinner next time');
  await expect(page.getByAltText('Your framed photo')).toHaveJSProperty('naturalWidth', 1080);

  await cook.tap('Discard');
  await confirm(page, 'Discard');
  await expect(cook.field('Note')).toHaveValue('');
  const photos = () =>
    page.evaluate(async () => (await (await caches.open('photos')).keys()).length);
  await expect.poll(photos).toBe(0);
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('Thinner');
});

test('with one dish’s entry open, following another’s alarm logs that other dish', async ({
  page,
  cook,
}) => {
  const step = { order: 2, servings: 4 };
  const timers = [storedTimer('pan', 'Set the eggs', -5, { recipeId: 'frittata', step })];
  await cook.store(storedKitchen({ timers }));
  await page.goto('/recipes/fried-eggs/log');
  await page
    .getByRole('button', { name: /Set the eggs/ })
    .first()
    .click();
  await expect(page).toHaveURL('/timers/pan');
  await page
    .getByRole('button', { name: /frittata/i })
    .last()
    .click();
  for (const words of ['I made this', 'Save']) await cook.tap(words);
  await expect(page.getByTestId('log-entry')).toHaveText([/frittata/i]);
  await expect(cook.button('Stop')).toHaveCount(0);
});

test('Save says in view why a long note is refused, however the page is scrolled', async ({
  page,
  cook,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('x'.repeat(239));
  for (const words of ['Take photo', 'Take photo', 'Save to Photos']) await cook.tap(words);
  await cook.button('Discard').scrollIntoViewIfNeeded();
  await expect(cook.text('39 too many')).not.toBeInViewport();
  await cook.tap('Save');
  await expect(cook.text('39 too many').last()).toBeInViewport({ ratio: 1 });
});

for (const logs of [0, 60]) {
  test(`after Save the entry is in view, above ${logs} others and wherever the log was left`, async ({
    page,
    cook,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await cook.store(storedKitchen({ logs }));
    await page.goto('/recipes');
    for (const [note, scroll] of [
      ['First go', 4000],
      ['Second go', -9000],
      ['Third go', 0],
    ]) {
      await cook.openTab('Recipes');
      await cook.tap('Boiled eggs');
      await cook.tap('I made this');
      await cook.field('Note').fill(note);
      await cook.tap('Save');
      const entry = page.getByTestId('log-entry').filter({ hasText: note });
      await expect(entry).toBeInViewport({ ratio: 1 });
      await expect.poll(async () => (await entry.boundingBox()).y).toBeLessThan(568 / 2);
      await page.mouse.move(160, 200);
      await page.mouse.wheel(0, scroll);
      if (logs && scroll) await expect(entry).not.toBeInViewport({ ratio: 1 });
    }
  });
}

test('an entry opens its recipe, which shows the latest note that is left', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ logs: 26 }));
  await page.goto('/progress');
  await cook.text('Dish 26.').click();
  await expect(page).toHaveURL('/recipes/shakshuka');
  await expect(page.getByTestId('latest-note')).toContainText('Dish 26.');
  for (const words of ['Back', 'Delete entry: Shakshuka']) await cook.tap(words);
  await confirm(page, 'Delete');
  await cook.tap('Shakshuka');
  await expect(page.getByTestId('latest-note')).toContainText('Dish 20.');
});

test('a double click on a bin only asks, even where Delete comes up under it', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ logs: 26 }));
  await page.goto('/progress');
  await cook.tap('Delete entry');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/Shakshuka, .*\d{4}\./);
  await dialog.getByRole('button', { name: 'Delete' }).hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await confirm(page, 'Cancel');
  await expect(cook.text('Dish 26.')).toBeVisible();
});

test('a photo whose file has gone, or is no picture, says so', async ({ page, cook }) => {
  const withPhotos = ({ name, value }) => ({
    name,
    value: value
      .replace('"photoPath":null', '"photoPath":"gone.jpg"')
      .replace('"photoPath":null', '"photoPath":"bad.jpg"'),
  });
  await cook.store(storedKitchen({ logs: 2 }).map(withPhotos));
  await page.evaluate(async () =>
    (await caches.open('photos')).put('/photos/bad.jpg', new Response('bad')),
  );
  await page.goto('/progress');
  await expect(cook.text('This photo is no longer on this device')).toHaveCount(2);
});

test('a note stays with its own recipe when an alarm leads to another', async ({ page, cook }) => {
  await cook.store(storedKitchen({ timers: [storedEgg('egg', -5)] }));
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('Thinner next time');
  for (const words of ['Take out', 'Stop', 'Boiled eggs', 'I made this']) await cook.tap(words);
  await expect(page).toHaveURL('/recipes/boiled-eggs/log');
  await expect(cook.field('Note')).toHaveValue('');
  await page.goto('/recipes/crepes/log');
  await expect(cook.field('Note')).toHaveValue('Thinner next time');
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

test('Reset progress names all that goes, and leaves the timers', async ({ page, cook }) => {
  await cook.store(storedKitchen({ logs: 3, timers: [storedTimer('rice', 'Rice', 600)] }));
  await page.goto('/progress');
  await expect(cook.text(/^39 eggs$/)).toBeVisible();
  await cook.tap('Settings');
  await cook.tap('Reset progress');
  await expect(page.getByRole('dialog')).toContainText(
    /eggs, badges, read marks and Recently opened.*log with its photos, unsaved notes/,
  );
  await confirm(page, 'Reset');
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

test('an unsaved entry waits on Progress with its servings, and the log is in view', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ logs: 3 }));
  await page.goto('/recipes/french-toast/log');
  for (let tap = 0; tap < 3; tap++) await cook.tap('More servings');
  await page.goto('/progress');
  await expect(cook.text('Dish 3.')).toBeInViewport();
  for (const words of ['Not saved yet: French toast', 'Save']) await cook.tap(words);
  await expect(page.getByTestId('log-entry').first()).toContainText('5 servings');
  await expect(cook.button('Not saved yet')).toHaveCount(0);
});

test('a huge paste is refused and loses nothing, and many line breaks make a short card', async ({
  page,
  cook,
}) => {
  const note = `Top${'\n'.repeat(150)}Foot`;
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill(note);
  await page.keyboard.insertText('x'.repeat(1_000_000));
  await expect(cook.text('far too long')).toBeVisible();
  await expect(cook.field('Note')).toHaveValue(note);
  await cook.tap('Save');
  const card = page.getByTestId('log-entry');
  await expect(card).toContainText('Top Foot');
  expect((await card.boundingBox()).height).toBeLessThan(200);
});

test('the recipes and the log fill without scrolling, though the browser is never idle', async ({
  page,
  cook,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await cook.store(storedKitchen({ logs: 8 }));
  await page.goto('/');
  await cook.openTab('Recipes');
  await expect(page.getByRole('button', { name: / · (Easy|Medium|Hard)/ })).toHaveCount(41);
  await cook.openTab('Progress');
  await expect(page.getByTestId('log-entry')).toHaveCount(8);
});
