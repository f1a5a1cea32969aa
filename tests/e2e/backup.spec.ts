import { readFileSync } from 'node:fs';
import { storedKitchen } from '../fixtures/kitchens';
import { expect, screenTest as test } from './support/cook';

async function restore(page, cook, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await cook.tap('Restore a backup');
  await (await chooser).setFiles({ name: 'eggs.zip', mimeType: 'application/zip', buffer });
}

test('a backup brings back the log, its photo and the eggs, and a cut one is refused', async ({
  page,
  cook,
}) => {
  await cook.store(storedKitchen({ logs: 3 }));
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('<b>Thinner</b> 👍🏽');
  for (const words of ['Take photo', 'Take photo', 'Save to Photos']) await cook.tap(words);
  await expect(cook.text('Saved to your downloads')).toBeVisible();
  for (const words of ['Save', 'Settings']) await cook.tap(words);
  const download = page.waitForEvent('download', (file) =>
    /^egg-recipes-[\d-]{10}\.zip$/.test(file.suggestedFilename()),
  );
  await cook.tap('Save a backup');
  const zip = readFileSync(await (await download).path());
  await expect(cook.text('The backup is in your downloads')).toBeVisible();
  expect(await page.evaluate(() => caches.has('backup'))).toBe(false);

  await cook.tap('Reset progress');
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  await restore(page, cook, zip.subarray(0, zip.length / 2));
  await expect(cook.text('Nothing was restored. The file is not a whole backup')).toBeVisible();
  await restore(page, cook, zip);
  await expect(cook.text('4 log entries were added')).toBeVisible();
  await page.goto('/progress');
  await expect(cook.text(/^49 eggs$/)).toBeVisible();
  await expect(page.getByTestId('log-entry').first()).toContainText('<b>Thinner</b> 👍🏽');
  await expect(page.getByAltText('Your framed photo')).toHaveJSProperty('naturalWidth', 1080);
});

test('Save a backup says that it leaves out an unsaved entry, while there is one', async ({
  page,
  cook,
}) => {
  await page.goto('/recipes/crepes/log');
  await cook.field('Note').fill('Thinner');
  for (const words of ['Back', 'Settings']) await cook.tap(words);
  await expect(cook.button('Save a backup')).toContainText('Leaves out 1 unsaved entry');
  await cook.tap('Back');
  await cook.openTab('Progress');
  for (const words of ['Not saved yet', 'Save', 'Settings']) await cook.tap(words);
  await expect(cook.button('Save a backup')).toContainText('Your log, photos and progress');
});
