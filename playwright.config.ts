import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/globalSetup.ts',
  forbidOnly: true,
  // A result closes on a real timer, so a stalled CI machine can miss it. A retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker starts its own API process and database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
