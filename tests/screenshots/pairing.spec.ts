import { MINUTE_MS } from '../../frontend/constants/timing';
import { pressButton } from '../e2e/support/supervisor';
import { captureScreen, expect, test } from './support/fixtures';

const SERVER_URL = 'https://gates.example.org';

test('Pairing', async ({ openPhone }) => {
  const phone = await openPhone({ serverUrl: SERVER_URL, hasNetwork: false });
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Device code' }).fill('7K2M9');
  await captureScreen(page, 'pairing');

  await phone.submitPairingForm('7K2M9QX4', 'North 2');
  await expect(page.getByText('pairing needs internet once')).toBeVisible();
  await captureScreen(page, 'pairing-error');

  await pressButton(page, /^Change server/);
  await page.getByRole('textbox', { name: 'Server address' }).fill('gates example');
  await pressButton(page, 'Pair device');
  await captureScreen(page, 'pairing-server-address');

  await pressButton(page, 'Scan pairing code');
  await captureScreen(page, 'pairing-camera');
  await phone.setControls({ presentedCode: 'https://example.org/menu' });
  await expect(page.getByText('That is not a pairing code')).toBeVisible();
  await captureScreen(page, 'pairing-camera-foreign-code');

  await phone.setControls({ presentedCode: `gateline://pair?server=${SERVER_URL}&code=7K2M9QX4` });
  await expect(page.getByText('Code for gates.example.org')).toBeVisible();
  await captureScreen(page, 'pairing-scanned');
});

test('a refused code', async ({ event, openPhone, server }) => {
  const { code } = await event.createDevice();
  await (await openPhone()).pair(code);
  const phone = await openPhone({ cameraPermission: 'denied' });
  const { page } = phone;

  await phone.submitPairingForm('7K2M9QX4');
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'pairing-code-not-found');

  await phone.submitPairingForm(code);
  await expect(page.getByText('Code already paired')).toBeVisible();
  await captureScreen(page, 'pairing-code-already-paired');

  const endedEvent = await server.organizer.createEvent({ status: 'ended' });
  await phone.submitPairingForm((await endedEvent.createDevice()).code);
  await expect(page.getByText('Event has ended')).toBeVisible();
  await captureScreen(page, 'pairing-event-ended');

  await page.getByRole('textbox', { name: 'Device code' }).fill('7K0');
  await captureScreen(page, 'pairing-excluded-digit');

  await pressButton(page, 'Scan pairing code');
  await captureScreen(page, 'pairing-camera-denied');
});

test('Download', async ({ festival, openPhone }) => {
  const phone = await openPhone({ clockOffsetMs: 12 * MINUTE_MS });
  const { page } = phone;
  let pageCount = 0;
  // The fifth page is held back, and then fails.
  let failDownload = () => {};
  const downloadFailed = new Promise<void>((resolve) => (failDownload = resolve));
  await page.route('**/bundle*', (route) =>
    ++pageCount < 5 ? route.continue() : downloadFailed.then(() => route.abort()),
  );
  await phone.submitPairingForm((await festival.createDevice()).code);
  await expect(page.getByText(/^2,000 of/)).toBeVisible();
  await captureScreen(page, 'download');

  failDownload();
  await phone.setControls({ hasNetwork: false });
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'download-failed');
});
