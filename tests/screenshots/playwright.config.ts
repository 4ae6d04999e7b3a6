import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const EVENING_HOUR = 19;

/** Returns a time zone in which it is evening now, so that the times on screen suit a festival. */
function getEveningTimeZone(): string {
  const offsetHours = ((EVENING_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of the offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../e2e/support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  use: { timezoneId: getEveningTimeZone() },
});
