import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Playwright only runs these. It cannot drive a stock Firefox, so Puppeteer does.
export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: '../../test-results/firefox',
  globalSetup: '../e2e/support/buildAndServe.ts',
});
