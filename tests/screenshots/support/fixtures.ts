import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as baseTest } from '../../e2e/support/fixtures';
import type { Phone } from '../../e2e/support/phone';
import type { TestEvent } from '../../support/serverOrganizer';
import { createFestival } from './festival';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

// The phone is last, so that a test continues at the size at which it started.
const VIEWPORTS = {
  'tablet-landscape': { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
};

/** Longer than the app's animations, and enough for a layout after a resize. */
const SETTLE_DURATION_MS = 300;

/**
 * Writes screenshots/<viewport>/<name>.png for each viewport. `arrange` runs before each picture,
 * for a state that does not last or that depends on the size, such as a scroll position.
 */
export async function captureScreen(page: Page, name: string, arrange?: () => Promise<unknown>) {
  for (const [viewportName, size] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await arrange?.();
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, viewportName, `${name}.png`) });
  }
}

interface ScreenshotFixtures {
  /** An event with about 3,000 tickets, most of whose holders have arrived. */
  festival: TestEvent;
  /** An app on the scanner, at the north gate of `festival`. */
  festivalPhone: Phone;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  festival: async ({ server }, use) => use(await createFestival(server)),

  festivalPhone: async ({ festival, phone }, use) => {
    await phone.pair((await festival.createDevice()).code, 'North 2');
    await use(phone);
  },
});

export { expect } from '@playwright/test';
