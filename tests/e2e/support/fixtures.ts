import { test as baseTest, type BrowserContext } from '@playwright/test';

import type { PreviewControls } from '../../../dev/preview/controls';
import { startTestServer, type TestServer } from '../../support/server';
import type { TestEvent } from '../../support/serverOrganizer';
import { Phone } from './phone';

export const TICKETS = {
  first: { code: 'GENERAL-0001', holderName: 'Amara Okafor' },
  second: { code: 'GENERAL-0002', holderName: 'Jonas Lindqvist' },
  third: { code: 'GENERAL-0003', holderName: 'Mei Tanaka' },
  vip: { code: 'VIP-0001', holderName: 'Sofía Herrera' },
};

interface TestFixtures {
  /** A running event with no tickets. */
  event: TestEvent;
  /** Opens a newly installed app in a browser context of its own. */
  openPhone(controls?: Partial<PreviewControls>): Promise<Phone>;
  /** A newly installed app, on the Pairing screen. */
  phone: Phone;
  /** An app that is paired at the north gate, and holds the tickets in `TICKETS`. */
  pairedPhone: Phone;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({
        environment: { CORS_ORIGINS: String(process.env.PREVIEW_URL) },
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  event: async ({ server }, use) => use(await server.organizer.createEvent()),

  openPhone: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (controls) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const phone = new Phone(await context.newPage());
      await phone.open({ serverUrl: server.url, ...controls });
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),

  pairedPhone: async ({ event, phone }, use) => {
    const { vip, ...generalTickets } = TICKETS;
    await event.putTickets([
      ...Object.values(generalTickets),
      { ...vip, ticketTypeId: event.ticketTypes.vip.id },
    ]);
    await phone.pair((await event.createDevice()).code);
    await use(phone);
  },
});

export { expect } from '@playwright/test';
