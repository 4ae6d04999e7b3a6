import { HOUR_MS } from '../../frontend/constants/timing';
import { enterPin, openAdminMenu, pressButton } from '../e2e/support/supervisor';
import { getResponseData } from '../support/serverOrganizer';
import { FESTIVAL_TICKETS } from './support/festival';
import { captureScreen, expect, test } from './support/fixtures';

const WRONG_PIN = '0000';

test('PIN entry', async ({ pairedPhone: { page } }) => {
  await pressButton(page, 'Supervisor menu');
  await enterPin(page, '00');
  await captureScreen(page, 'pin-entry');

  await enterPin(page, '00');
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await captureScreen(page, 'pin-wrong');

  for (const message of ['3 tries left', '2 tries left', '1 try left', 'Keypad locked']) {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByText(message)).toBeVisible();
  }
  await captureScreen(page, 'pin-locked');
});

test('Admin menu, sync and unpair', async ({ festival, festivalPhone: phone }) => {
  const { page } = phone;
  await phone.setControls({ hasNetwork: false });
  await phone.scan(FESTIVAL_TICKETS.valid.code);
  await phone.scan(FESTIVAL_TICKETS.unused.code);
  await openAdminMenu(page, festival.pin);
  await expect(page.getByText(/checked in/)).toBeVisible();
  await captureScreen(page, 'admin-menu');

  await pressButton(page, 'Unpair');
  await captureScreen(page, 'admin-unpair-first');
  await pressButton(page, 'Unpair device');
  await captureScreen(page, 'admin-unpair-second');
  await pressButton(page, 'Sync now');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'admin-unpair-offline');
  await pressButton(page, 'Cancel');

  let releaseUpload = () => {};
  const uploadReleased = new Promise<void>((resolve) => (releaseUpload = resolve));
  await page.route('**/scans/batch', (route) => uploadReleased.then(() => route.continue()));
  await phone.setControls({ hasNetwork: true });
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'admin-sync-progress');
  releaseUpload();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'admin-sync-done');
});

test('gate, settings and attendance', async ({ festival, festivalPhone: phone }) => {
  const { page } = phone;
  await openAdminMenu(page, festival.pin);
  await pressButton(page, 'Gate & ticket types');
  await captureScreen(page, 'gate');
  await phone.setControls({ isStorageFull: true });
  await page.getByRole('radio', { name: 'Stage Door' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Gate not saved')).toBeVisible();
  await captureScreen(page, 'gate-save-failed');
  await phone.setControls({ isStorageFull: false });
  await pressButton(page, 'Back');

  await pressButton(page, /^Attendance/);
  await expect(page.getByText(/Busiest/)).toBeVisible();
  await captureScreen(page, 'attendance');
  await phone.setControls({ hasNetwork: false });
  await captureScreen(page, 'attendance-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await page.getByRole('switch', { name: 'Sound' }).click();
  await captureScreen(page, 'settings-save-failed');
});

test('an event without tickets or gates', async ({ event, phone, server }) => {
  const { page } = phone;
  await phone.pair((await event.createDevice()).code);
  await openAdminMenu(page, event.pin);
  await pressButton(page, /^Attendance/);
  await captureScreen(page, 'attendance-no-tickets');
  await event.putTickets([FESTIVAL_TICKETS.valid]);
  await expect(page.getByText('By ticket type')).toBeVisible();
  await captureScreen(page, 'attendance-no-arrivals');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan log');
  await captureScreen(page, 'log-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Gate & ticket types');
  await server.query('DELETE FROM gate WHERE event_id = $1', [event.id]);
  await expect(page.getByText('No gates yet')).toBeVisible();
  await captureScreen(page, 'gate-empty');
});

test('a revoked device and an ended event', async ({ event, phone, server }) => {
  const { page } = phone;
  const device = await event.createDevice();
  await phone.pair(device.code);
  await getResponseData(
    server.organizer.client.POST('/organizer/devices/{device_id}/reset', {
      params: { path: { device_id: device.id } },
    }),
  );
  await phone.scan(FESTIVAL_TICKETS.valid.code);
  await openAdminMenu(page, event.pin);
  await expect(page.getByRole('button', { name: 'Pair again', exact: true })).toBeVisible();
  await captureScreen(page, 'admin-menu-revoked');
  await pressButton(page, 'Pair again');
  await captureScreen(page, 'pair-again');

  await phone.setControls({ clockOffsetMs: 24 * HOUR_MS });
  await phone.restart();
  await openAdminMenu(page, event.pin);
  await captureScreen(page, 'admin-menu-ended');
});
