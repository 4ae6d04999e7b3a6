import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../frontend/constants/timing';
import { formatTimestamp } from '../../../frontend/utils/timestamps';
import { restartApp } from '../../support/renderApp';
import { buildTickets } from '../../support/scenario';
import { getResponseData } from '../../support/serverOrganizer';
import {
  enterPin,
  openAdminMenu,
  queryHeading,
  queryScanner,
  setUpAdminScenarios,
} from '../../support/supervisor';
import { hangRequest, respondWithError } from '../../support/testNetwork';

const { createEvent, getServer, renderAdminMenu, renderAdminScreen, renderOfflineScanner } =
  setUpAdminScenarios();

const TWO_SCANS = { tickets: buildTickets(3), scannedCodes: ['TICKET-1', 'TICKET-2'] };

/** The Admin menu, online, with two scans that wait for a retry after a server error. */
async function renderMenuWithBacklog() {
  const scenario = await renderAdminMenu(TWO_SCANS);
  const { network } = scenario.device;
  const restoreServer = network.interceptRequests('/scans/batch', respondWithError(500, 'error'));
  await scenario.app.setNetwork(true);
  restoreServer();
  return scenario;
}

async function submitDeviceCode(app, code: string) {
  await app.typeText('Device code', code);
  await app.pressButton('Pair device');
}

describe('Sync now', () => {
  it('shows its progress', async () => {
    const { app, device } = await renderMenuWithBacklog();
    device.network.interceptRequests('/scans/batch', hangRequest);

    await app.pressButton('Sync now');

    expect(screen.getByText('Uploading 2 scans…')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Scans uploaded' })).toBeVisible();
  });

  it('reports the uploaded scans', async () => {
    const { app } = await renderMenuWithBacklog();

    await app.pressButton('Sync now');

    expect(screen.getByText(/^2 scans uploaded/)).toBeVisible();
    expect(screen.getByText(/^Last synced/)).toBeVisible();
  });

  it('reports that there is no connection', async () => {
    await renderAdminScreen('Sync now', TWO_SCANS);

    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.getByText(/^2 pending/)).toBeVisible();
  });
});

describe('Unpair', () => {
  it('returns to Pairing after one prompt when everything is synced', async () => {
    const { app } = await renderAdminScreen('Unpair', { ...TWO_SCANS, isOnline: true });

    await app.pressButton('Unpair device');

    expect(screen.getByRole('button', { name: 'Pair device' })).toBeVisible();
  });

  it('names 2 unsynced scans in a second prompt, and keeps them on Cancel', async () => {
    const { app, device } = await renderAdminScreen('Unpair', TWO_SCANS);
    await app.pressButton('Unpair device');
    expect(queryHeading('2 unsynced scans will be lost')).toBeVisible();

    await app.pressButton('Cancel');

    expect(queryHeading('Admin')).toBeVisible();
    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 2 });
  });

  it('deletes the unsynced scans after the second prompt', async () => {
    const { app, device } = await renderAdminScreen('Unpair', TWO_SCANS);
    await app.pressButton('Unpair device');

    await app.pressButton('Unpair and lose 2 scans');

    expect(screen.getByRole('button', { name: 'Pair device' })).toBeVisible();
    expect(await device.readScanCounts()).toMatchObject({ totalCount: 0 });
  });

  it('drops the warning once Sync now has uploaded the scans', async () => {
    const { app } = await renderMenuWithBacklog();
    await app.pressButton('Unpair');
    await app.pressButton('Unpair device');

    await app.pressButton('Sync now');

    expect(screen.getByText('Everything is synced')).toBeVisible();
    expect(queryHeading('Unpair this device?')).toBeVisible();
  });
});

describe('Pair again', () => {
  it('uploads the kept scans and returns to the menu', async () => {
    const { app, event, deviceId } = await renderAdminMenu(TWO_SCANS);
    await getResponseData(
      getServer().organizer.client.POST('/organizer/devices/{device_id}/revoke', {
        params: { path: { device_id: deviceId } },
      }),
    );
    await app.setNetwork(true);
    await app.pressButton('Pair again');

    await submitDeviceCode(app, (await event.createDevice()).code);

    expect(screen.getByText(/^Last synced/)).toBeVisible();
    expect(screen.getByText('2 scans on this device')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Pair again' })).toBeNull();
  });

  it('leads to the menu when the PIN opened it directly', async () => {
    const { app, device, event } = await renderOfflineScanner();
    const restoreServer = device.network.interceptRequests(
      '',
      respondWithError(401, 'unauthorized'),
    );
    await app.setNetwork(true);
    restoreServer();
    await app.pressButton(/^Device unpaired/);
    await enterPin(app, event.pin);

    await submitDeviceCode(app, (await event.createDevice()).code);

    expect(queryHeading('Admin')).toBeVisible();
  });
});

describe('13 h after the end of the event', () => {
  async function renderEndedEvent() {
    const scenario = await renderAdminMenu();
    const { event } = await scenario.device.services.pairing.loadPairing();
    const { clock } = scenario.device;
    clock.shiftTime(Date.parse(event.endsAt) + 13 * HOUR_MS - clock.now());
    return { ...scenario, app: await restartApp(scenario.device) };
  }

  it('the menu has only Sync now and Unpair', async () => {
    const { app, event } = await renderEndedEvent();

    await openAdminMenu(app, event.pin);

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Lock', 'Sync now', 'Unpair']);
  });

  it('no link opens another admin screen', async () => {
    const { app, event } = await renderEndedEvent();
    await app.openLink('gateline://pin?next=lookup');
    await enterPin(app, event.pin);

    for (const route of ['attendance', 'gate', 'lookup', 'bypass', 'log', 'settings']) {
      await app.openLink(`gateline://admin/${route}`);
      expect(queryHeading('Admin')).toBeVisible();
    }
  });

  it('an open Manual lookup gives way to the menu', async () => {
    const { app, device, event } = await renderAdminScreen('Manual lookup', { isOnline: true });
    const endMs = device.clock.now() - 13 * HOUR_MS;
    await app.runAction(() =>
      getResponseData(
        getServer().organizer.client.PATCH('/organizer/events/{event_id}', {
          params: { path: { event_id: event.id } },
          body: { startsAt: formatTimestamp(endMs - HOUR_MS), endsAt: formatTimestamp(endMs) },
        }),
      ),
    );

    await app.runAction(device.services.sync.downloadTickets);

    expect(queryHeading('Admin')).toBeVisible();
    expect(screen.getByText('Event ended')).toBeVisible();
  });

  it('the device can be unpaired and paired to another event', async () => {
    const { app, device, event } = await renderEndedEvent();
    await app.pressButton('Unpair');
    await enterPin(app, event.pin);
    await app.pressButton('Unpair device');
    device.clock.shiftTime(Date.now() - device.clock.now());
    await app.setNetwork(true);
    const nextEvent = await createEvent();

    await app.typeText('Device label', 'North 1');
    await submitDeviceCode(app, (await nextEvent.createDevice()).code);

    expect(queryScanner()).toBeVisible();
    expect(screen.queryByText('Event ended')).toBeNull();
  });
});
