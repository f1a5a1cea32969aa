import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Playwright only runs these. It cannot drive a stock Firefox, so Puppeteer does.
export default defineConfig({
  ...base,
  testDir: '.',
  // Each test starts a Firefox of its own, which keeps two cores busy.
  workers: Math.ceil(availableParallelism() / 2),
  outputDir: '../../test-results/firefox',
  globalSetup: '../e2e/support/buildAndServe.ts',
});
