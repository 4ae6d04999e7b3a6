import type { Phone } from '../e2e/support/phone';
import { openAdminMenu, pressButton, searchTickets } from '../e2e/support/supervisor';
import { FESTIVAL_TICKETS } from './support/festival';
import { captureScreen, expect, test } from './support/fixtures';
import { createLongNameEvent } from './support/longNames';

async function recordScan(phone: Phone, buttonName: string) {
  await pressButton(phone.page, buttonName);
  await expect(phone.result).toBeVisible();
  await expect(phone.result).toBeHidden();
}

test('lookup, bypass and scan log', async ({ festival, festivalPhone: phone }) => {
  const { page } = phone;
  const { valid, used, vip, void: voided } = FESTIVAL_TICKETS;
  for (const code of [voided.code, '4006381310042', vip.code, used.code, valid.code]) {
    await phone.scan(code);
    await expect(phone.result).toBeHidden();
  }
  await phone.setControls({ hasNetwork: false });
  await openAdminMenu(page, festival.pin);
  await pressButton(page, 'Manual lookup');
  await captureScreen(page, 'lookup-empty');
  await searchTickets(page, 'xavier');
  await captureScreen(page, 'lookup-no-match');
  await searchTickets(page, 'sofia');
  await captureScreen(page, 'lookup-more');
  await searchTickets(page, 'mul');
  await captureScreen(page, 'lookup');

  await pressButton(page, /^Zoë Müller/);
  await captureScreen(page, 'lookup-sheet');
  await recordScan(phone, 'Admit');
  await pressButton(page, /^Jonas Müller/);
  await captureScreen(page, 'lookup-sheet-used');
  await pressButton(page, 'Bypass');
  await page.getByRole('radio', { name: 'Duplicate approved' }).click();
  await captureScreen(page, 'bypass-known');
  await recordScan(phone, 'Confirm bypass');

  await pressButton(page, 'Not in the list?');
  await page.getByRole('textbox', { name: 'Unknown ticket' }).fill('GL-8855TR20PA');
  await captureScreen(page, 'bypass-note-missing', () =>
    page.getByRole('radio', { name: 'Other' }).click(),
  );
  await page.getByRole('textbox', { name: 'Note' }).fill('Guest of the band');
  await pressButton(page, 'Back');
  await captureScreen(page, 'bypass-discard');
  await pressButton(page, 'Keep editing');
  await recordScan(phone, 'Confirm bypass');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan log');
  await captureScreen(page, 'log');

  await page.route('**/scans/batch', async (route) => {
    const response = await route.fetch();
    const { results, tickets } = await response.json();
    results[0] = { ...results[0], status: 'rejected', error: 'scannedAt is out of range' };
    await route.fulfill({ response, json: { results, tickets } });
  });
  await phone.setControls({ hasNetwork: true });
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await captureScreen(page, 'log-failed');
  await captureScreen(page, 'log-no-match', () =>
    page.getByRole('radio', { name: 'Wrong event' }).click(),
  );
});

test('long and non-Latin names', async ({ phone, server }) => {
  const { page } = phone;
  const event = await createLongNameEvent(server);
  await phone.pair((await event.createDevice(null)).code, 'Lighthouse handheld number two');

  await openAdminMenu(page, event.pin);
  await pressButton(page, 'Manual lookup');
  await pressButton(page, 'Not in the list?');
  await captureScreen(page, 'bypass-no-gate');
  await pressButton(page, 'Back');
  await searchTickets(page, 'long');
  await captureScreen(page, 'lookup-long-names');
  await pressButton(page, /^María/);
  await captureScreen(page, 'lookup-sheet-no-gate');
  await pressButton(page, 'Select a gate');
  await page.getByRole('radio', { name: event.longGate.name }).click();
  await captureScreen(page, 'gate-long-names');
  await pressButton(page, 'Save');
  await recordScan(phone, 'Admit');
  await pressButton(page, 'Back');
  await captureScreen(page, 'admin-menu-long-names');
  await pressButton(page, /^Attendance/);
  await captureScreen(page, 'attendance-long-names');
});
