import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium.mjs';

/** Each test's window would load the address bar's popups and a spare process, and use neither. */
const IDLE_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];

/** What Playwright itself turns off. Chromium reads only the last list that it is given. */
const PLAYWRIGHT_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

const chromium = launchOptions();
chromium.args.push(
  `--disable-features=${[...PLAYWRIGHT_FEATURES, ...IDLE_FEATURES].join()}`,
  // A test's page closes before optimised code has paid for its compiling.
  '--js-flags=--no-maglev --no-turbofan',
);

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/buildAndServe.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test keeps one core busy. A percentage would count cores that this process may not use.
  workers: Math.min(availableParallelism(), 8),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['notifications', 'camera'],
    // The full browser, as the headless shell has neither notifications nor a camera.
    channel: 'chromium',
    launchOptions: chromium,
  },
});
