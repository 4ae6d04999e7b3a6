import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../frontend/constants/timing';
import { renderApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';
import { hangRequest, respondWithError } from '../support/testNetwork';

const { getServer, createPairedDevice, renderScanner, renderOfflineScanner } =
  setUpScreenScenarios();

const tickets = buildTickets(2);

async function scanTicket(app, code) {
  await app.showCode(code);
  await app.pressButton(/^VALID/);
}

describe('a scanner without a gate', () => {
  it('names the set-up problem and reads no ticket', async () => {
    const { device } = await renderScanner({ tickets, gateId: null });

    expect(screen.getByText('Supervisor must select a gate')).toBeVisible();
    expect(device.camera.state.previewProps).toBeNull();
    expect(device.isKeptAwake()).toBe(false);
  });

  it('asks for the PIN before a gate can be selected', async () => {
    const { app } = await renderScanner({ tickets, gateId: null });

    await app.pressButton('Select a gate');

    expect(screen.getByText('Supervisor PIN')).toBeVisible();
  });
});

describe('an event without tickets', () => {
  it('says so until a ticket arrives', async () => {
    const { app, event, device } = await renderScanner();
    expect(screen.getByText('This event has no tickets yet')).toBeVisible();

    await app.runAction(async () => {
      await event.putTickets(tickets);
      await device.services.sync.downloadTickets();
    });

    expect(screen.queryByText('This event has no tickets yet')).toBeNull();
  });
});

describe('13 hours after the event', () => {
  async function endEvent(event, device) {
    await getServer().organizer.client.PATCH('/organizer/events/{event_id}', {
      params: { path: { event_id: event.id } },
      body: {
        startsAt: new Date(Date.now() - 20 * HOUR_MS).toISOString(),
        endsAt: new Date(Date.now() - 13 * HOUR_MS).toISOString(),
      },
    });
    await device.services.sync.downloadTickets();
  }

  it('offers only sync and unpair', async () => {
    const { event, device } = await createPairedDevice({ tickets });
    await endEvent(event, device);

    await renderApp(device);

    expect(screen.getByText('Event ended')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Unpair' })).toBeEnabled();
    expect(device.camera.state.previewProps).toBeNull();
  });

  it('uploads the remaining scans on Sync now', async () => {
    const { event, device } = await createPairedDevice({ tickets });
    await device.scanCode('TICKET-1');
    await endEvent(event, device);
    const restoreUploads = device.network.interceptRequests(
      '/scans/batch',
      respondWithError(500, 'internal_error'),
    );
    const app = await renderApp(device);
    restoreUploads();

    await app.pressButton('Sync now');

    expect(screen.getByText(/^1 scan uploaded/)).toBeVisible();
    expect(screen.getByRole('button', { name: /1 scanned in, 0 pending/ })).toBeVisible();
  });
});

describe('a device whose token is refused', () => {
  async function renderRevokedScanner() {
    const { event, device } = await createPairedDevice({ tickets });
    device.network.interceptRequests('', respondWithError(401, 'unauthorized'));
    return { event, app: await renderApp(device) };
  }

  it('shows "Device unpaired" while scanning goes on', async () => {
    const { app } = await renderRevokedScanner();

    await scanTicket(app, 'TICKET-1');

    expect(screen.getByText('Device unpaired')).toBeVisible();
    expect(screen.getByRole('button', { name: /1 scanned in, 1 pending/ })).toBeVisible();
  });

  it('refuses a pairing code of another server', async () => {
    const { app, event } = await renderRevokedScanner();
    await app.pressButton(/^Device unpaired/);
    for (const digit of event.pin) await app.pressButton(digit);
    await app.pressButton('Scan pairing code');

    await app.showCode('gateline://pair?server=https://other.invalid&code=7K2M9QX4');

    expect(screen.getByText('That code is for another server')).toBeVisible();
  });

  it('asks for the PIN before it can be paired again', async () => {
    const { app } = await renderRevokedScanner();

    await app.pressButton(/^Device unpaired/);

    expect(screen.getByText('Supervisor PIN')).toBeVisible();
  });
});

describe('the footer', () => {
  it('shows Syncing while an upload is in flight', async () => {
    const { app, device } = await renderScanner({ tickets });
    device.network.interceptRequests('/scans/batch', hangRequest);

    await scanTicket(app, 'TICKET-1');

    expect(screen.getByText('Syncing')).toBeVisible();
  });

  it('shows Online with nothing pending after a reconnect', async () => {
    const { app } = await renderOfflineScanner({ tickets });
    await scanTicket(app, 'TICKET-1');

    await app.setNetwork(true);

    expect(await screen.findByRole('button', { name: /0 pending, Online/ })).toBeVisible();
  });
});

describe('Sync status', () => {
  it('opens without a PIN and shows the backlog while offline', async () => {
    const { app } = await renderOfflineScanner({ tickets });
    await scanTicket(app, 'TICKET-1');

    await app.pressButton(/^Sync status/);

    expect(screen.getByText('Offline. Keep scanning.')).toBeVisible();
    expect(screen.getByLabelText('Waiting to upload: 1')).toBeVisible();
    expect(screen.getByLabelText('On this device: 2')).toBeVisible();
    expect(screen.getByLabelText('Live updates: Paused')).toBeVisible();
  });

  it('follows the upload after a reconnect', async () => {
    const { app } = await renderOfflineScanner({ tickets });
    await scanTicket(app, 'TICKET-1');
    await app.pressButton(/^Sync status/);

    await app.setNetwork(true);

    expect(screen.getByText('Everything is synced')).toBeVisible();
    expect(screen.getByLabelText('Uploaded: 1')).toBeVisible();
  });

  it('keeps the age of the ticket list current', async () => {
    const { app } = await renderOfflineScanner({ tickets });
    await app.pressButton(/^Sync status/);

    await app.advanceTime(4 * MINUTE_MS);

    expect(screen.getByLabelText('Last updated: 4 minutes ago')).toBeVisible();
  });
});
