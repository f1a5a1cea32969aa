import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: '../../test-results/upgrade',
  globalSetup: ['../../scripts/build-last-release.ts', '../e2e/support/buildAndServe.ts'],
  timeout: 240_000,
});
