import { CAMERA_IDLE_TIMEOUT_MS, HOUR_MS, SECOND_MS } from '../../frontend/constants/timing';
import type { Phone } from '../e2e/support/phone';
import { openAdminMenu, pressButton } from '../e2e/support/supervisor';
import { getResponseData } from '../support/serverOrganizer';
import { FESTIVAL_TICKETS } from './support/festival';
import { captureScreen, expect, test } from './support/fixtures';
import { createLongNameEvent } from './support/longNames';

/** Stops the page's timers, so that a result stays open and the camera reads only on request. */
async function pauseClock({ page }: Phone) {
  await page.clock.pauseAt(Date.now() + 5 * SECOND_MS);
}

async function captureResult(phone: Phone, name: string, code: string) {
  await phone.setControls({ presentedCode: code });
  await expect(async () => {
    await phone.page.clock.runFor(100);
    await expect(phone.result).toBeVisible({ timeout: SECOND_MS });
  }).toPass();
  await phone.setControls({ presentedCode: null });
  await captureScreen(phone.page, name);
  await phone.result.click();
}

test('results', async ({ festival, festivalPhone: phone }) => {
  const { page } = phone;
  await phone.setControls({ hasNetwork: false });
  await pauseClock(phone);
  await captureResult(phone, 'result-already-used', FESTIVAL_TICKETS.used.code);
  await captureResult(phone, 'result-wrong-type', FESTIVAL_TICKETS.vip.code);
  await captureResult(phone, 'result-void', FESTIVAL_TICKETS.void.code);
  await captureResult(phone, 'result-not-found', '4006381310042');
  await captureResult(phone, 'result-wrong-event', 'evt_3k9x2m7qp4ta:8RT4WN7K3QF9');
  await captureResult(phone, 'result-valid', FESTIVAL_TICKETS.unused.code);

  await openAdminMenu(page, festival.pin);
  await pressButton(page, 'Manual lookup');
  await pressButton(page, 'Not in the list?');
  await page.getByRole('textbox', { name: 'Unknown ticket' }).fill('GL-8855TR20PA');
  await page.getByRole('radio', { name: 'Not in list' }).click();
  await pressButton(page, 'Confirm bypass');
  await expect(phone.result).toBeVisible();
  await captureScreen(page, 'result-bypass');
});

test('Scanner and Sync status', async ({ festivalPhone: phone }) => {
  const { page } = phone;
  await phone.scan(FESTIVAL_TICKETS.unused.code);
  await pressButton(page, /^Sync status/);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'sync-status');
  await pressButton(page, 'Back');

  await phone.setControls({ hasNetwork: false, presentedCode: FESTIVAL_TICKETS.valid.code });
  await phone.result.click();
  await captureScreen(page, 'scanner');
  await phone.setControls({ presentedCode: null });
  await pressButton(page, /^Last: Valid/);
  await captureScreen(page, 'result-last');
  await phone.result.click();
  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'sync-status-offline');

  await page.clock.install();
  await pressButton(page, 'Back');
  await page.clock.fastForward(CAMERA_IDLE_TIMEOUT_MS);
  await expect(page.getByText('Camera paused')).toBeVisible();
  await captureScreen(page, 'scanner-paused');
  await pressButton(page, 'Tap to resume');

  await phone.setControls({ isStorageFull: true, presentedCode: FESTIVAL_TICKETS.vip.code });
  await expect(page.getByText('Storage is full')).toBeVisible();
  await captureScreen(page, 'storage-full');
});

test('a camera that is not available', async ({ festivalPhone: phone }) => {
  const { page } = phone;
  await phone.setControls({ isCameraBroken: true });
  await captureScreen(page, 'scanner-camera-failed');
  for (const cameraPermission of ['undetermined', 'denied'] as const) {
    await phone.setControls({ isForeground: false });
    await phone.setControls({ cameraPermission, isForeground: true });
    await captureScreen(page, `scanner-camera-${cameraPermission}`);
  }
});

test('a keyboard scanner', async ({ event, pairedPhone: phone }) => {
  const { page } = phone;
  await openAdminMenu(page, event.pin);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Keyboard scanner' }).click();
  await captureScreen(page, 'settings-keyboard-scanner');
  await pressButton(page, 'Back');

  await page.clock.install();
  await pressButton(page, 'Lock');
  await expect(page.getByRole('button', { name: 'Turn torch on' })).toBeVisible();
  await page.clock.fastForward(CAMERA_IDLE_TIMEOUT_MS);
  await expect(page.getByText('Camera paused')).toBeVisible();
  await captureScreen(page, 'scanner-keyboard-paused');

  await phone.setControls({ isForeground: false });
  await phone.setControls({ cameraPermission: 'denied', isForeground: true });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scanner-keyboard-camera-denied');
});

test('no gate', async ({ event, phone }) => {
  await event.putTickets([FESTIVAL_TICKETS.valid]);
  await phone.pair((await event.createDevice(null)).code);
  await captureScreen(phone.page, 'scanner-no-gate');
});

test('no tickets, an ended event and a revoked device', async ({ event, phone, server }) => {
  const { page } = phone;
  const { client } = server.organizer;
  const device = await event.createDevice();
  await phone.pair(device.code);
  await captureScreen(page, 'scanner-no-tickets');

  await phone.setControls({ hasNetwork: false, clockOffsetMs: 24 * HOUR_MS });
  await phone.setControls({ isForeground: false });
  await phone.setControls({ isForeground: true });
  await expect(page.getByText('Event ended')).toBeVisible();
  await captureScreen(page, 'scanner-event-ended');

  const params = { path: { device_id: device.id } };
  await getResponseData(client.POST('/organizer/devices/{device_id}/reset', { params }));
  await phone.setControls({ hasNetwork: true, clockOffsetMs: 0 });
  await expect(page.getByText('Device unpaired')).toBeVisible();
  await captureScreen(page, 'scanner-unpaired');
  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'sync-status-unpaired');
});

test('long and non-Latin names', async ({ phone, server }) => {
  const event = await createLongNameEvent(server);
  await phone.pair((await event.createDevice(event.longGate.id)).code);
  await captureScreen(phone.page, 'scanner-long-names');
  await pauseClock(phone);
  await captureResult(phone, 'result-long-names', 'LONG-NAME-0K7Q');
  await captureResult(phone, 'result-non-latin', 'LONG-NAME-1K7Q');
  await captureResult(phone, 'result-wrong-type-long-names', 'GENERAL-ONLY');
});
