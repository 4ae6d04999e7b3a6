import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getResponseData } from '../support/serverOrganizer';
import { expect, test as baseTest } from './support/fixtures';

const TICKET_CODE = 'GENERAL-0001';
const MARKUP_NAME = '<script>document.title = "executed"</script>';

interface MonitorFixtures {
  /** The monitor of an event that has two tickets and one paired device. */
  monitor: Page;
  /** Uploads a bypass of `TICKET_CODE` from that device. */
  uploadBypass(): Promise<void>;
  issueKey(): Promise<{ key: string; url: string }>;
}

const test = baseTest.extend<MonitorFixtures>({
  issueKey: async ({ server, event }, use) => {
    const params = { path: { event_id: event.id } };
    await use(() =>
      getResponseData(
        server.organizer.client.POST('/organizer/events/{event_id}/monitor-key', { params }),
      ),
    );
  },

  uploadBypass: async ({ server, event }, use) => {
    const { client } = server.organizer;
    const { code } = await event.createDevice();
    const { token } = await getResponseData(
      client.POST('/pair', { body: { code, label: 'North 1' } }),
    );
    await use(async () => {
      const scan = {
        id: randomUUID(),
        gateId: event.gates.north.id,
        ticketId: null,
        rawCode: TICKET_CODE,
        result: 'BYPASS_ADMITTED',
        bypassReason: 'other',
        bypassNote: '=1+1',
        scannedAt: new Date().toISOString(),
      } as const;
      const headers = { Authorization: `Bearer ${token}` };
      await getResponseData(client.POST('/scans/batch', { headers, body: { scans: [scan] } }));
    });
  },

  monitor: async ({ browser, event, issueKey }, use) => {
    await event.putTickets([
      { code: TICKET_CODE, holderName: MARKUP_NAME },
      { code: 'GENERAL-0002' },
    ]);
    const { key, url } = await issueKey();
    const page = await browser.newPage({ httpCredentials: { username: 'anyone', password: key } });
    await page.goto(url);
    await use(page);
    await page.close();
  },
});

test('shows a new admission without a reload', async ({ monitor, uploadBypass }) => {
  const totals = monitor.getByRole('region', { name: 'Checked in', exact: true });
  await expect(totals).toContainText('0 of 2');

  await uploadBypass();

  await expect(totals).toContainText('1 of 2');
  await expect(monitor.getByRole('img', { name: /Arrivals Peak 1/ })).toBeVisible();
});

test('keeps the last totals and marks them stale while offline', async ({ monitor }) => {
  await monitor.context().setOffline(true);

  await expect(monitor.getByRole('alert')).toContainText('These numbers are out of date');
  await expect(monitor.getByText('Live', { exact: true })).toBeHidden();
  await expect(monitor.getByText('0 of 2').first()).toBeVisible();
});

test('becomes live again when the connection returns', async ({ monitor }) => {
  await monitor.context().setOffline(true);
  await expect(monitor.getByRole('alert')).toBeVisible();

  await monitor.context().setOffline(false);

  await expect(monitor.getByText('Live', { exact: true })).toBeVisible();
  await expect(monitor.getByRole('alert')).toBeHidden();
});

test('marks the totals stale once the key is replaced', async ({ monitor, issueKey }) => {
  await issueKey();

  await expect(monitor.getByRole('alert')).toBeVisible();
});

test('shows markup and formulas as text', async ({ monitor, uploadBypass }) => {
  await uploadBypass();

  await monitor.reload();

  const bypasses = monitor.getByRole('region', { name: 'Recent bypasses' });
  await expect(bypasses).toContainText(MARKUP_NAME);
  await expect(bypasses).toContainText('Other: =1+1');
});

test('loads its assets from its own host, with no console error', async ({ monitor, server }) => {
  const urls: string[] = [];
  const consoleMessages: string[] = [];
  monitor.on('request', (request) => urls.push(request.url()));
  monitor.on('console', (message) => consoleMessages.push(message.text()));

  await monitor.reload({ waitUntil: 'networkidle' });

  expect(urls).toContain(`${server.url}/monitor-assets/inter-latin.woff2`);
  expect(urls.filter((url) => !url.startsWith(`${server.url}/`))).toEqual([]);
  expect(consoleMessages).toEqual([]);
});

for (const width of [320, 800, 1440]) {
  test(`fits a viewport of ${width} pixels`, async ({ monitor, uploadBypass }) => {
    await uploadBypass();
    await monitor.setViewportSize({ width, height: 800 });

    await monitor.reload();

    expect(await monitor.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  });
}
