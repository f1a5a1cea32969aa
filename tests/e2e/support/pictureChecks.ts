import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { Recipe } from '../../../src/domain/recipe';

const RECIPES = join(__dirname, '../../../src/content/recipes');

export const recipes: Recipe[] = readdirSync(RECIPES)
  .filter((name) => name.endsWith('.json'))
  .map((name) => JSON.parse(readFileSync(join(RECIPES, name), 'utf8')));

export const pictureOf = (page: Page, key: string) =>
  page.getByTestId(`picture-${key}`).filter({ visible: true }).first();

export async function expectDrawn(page: Page, key: string) {
  const image = pictureOf(page, key).locator('img');
  await expect(image, key).toHaveJSProperty('complete', true);
  await expect(image, key).not.toHaveJSProperty('naturalWidth', 0);
}

export const expectPlaceholder = (page: Page, key: string) =>
  expect(pictureOf(page, key).getByTestId('picture-placeholder')).toBeVisible();

/** For the Settings screen. */
export const expectAllDownloaded = (page: Page) =>
  expect(page.getByText(/All \d+ are on this device/)).toBeVisible({ timeout: 60_000 });

export const untilKeptOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
