import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { createTestDevice } from '../support/testDevice';

const {
  getServer,
  startPairedDevice,
  startOfflineDevice,
  startDeviceWithoutStream,
  listStoredScans,
} = setUpScenarios();

it('uploads a scan at once', async () => {
  const { device, event } = await startPairedDevice(buildTickets(1));

  await device.scanCode('TICKET-1');
  await device.network.waitUntilIdle();

  expect(await listStoredScans(event.id)).toEqual([
    { raw_code: 'TICKET-1', result: 'VALID', conflict: false },
  ]);
});

it('uploads 120 pending scans in three batches on reconnect', async () => {
  const { device, event } = await startOfflineDevice(buildTickets(120));
  for (const { code } of buildTickets(120)) await device.scanCode(code);

  await device.setNetwork(true);

  expect(device.network.countRequests('/scans/batch')).toBe(3);
  expect(await listStoredScans(event.id)).toHaveLength(120);
  expect(device.stores.sync.getState().scanCounts).toMatchObject({ unsyncedCount: 0 });
});

it('uploads within 30 seconds a scan that started no upload', async () => {
  const { device, event } = await startDeviceWithoutStream(buildTickets(1));
  device.services.events.removeAllListeners('scanRecorded');
  await device.scanCode('TICKET-1');

  await device.clock.advanceTime(30_000);

  expect(await listStoredScans(event.id)).toHaveLength(1);
});

it('uploads from the background without starting the app', async () => {
  const { device, event } = await startOfflineDevice(buildTickets(1));
  await device.scanCode('TICKET-1');
  await device.killApp();
  await device.setNetwork(true);

  expect(await device.services.sync.uploadInBackground()).toBe(true);
  expect(await listStoredScans(event.id)).toHaveLength(1);
});

it('stores a read with NUL and 5,000 characters along with its neighbours', async () => {
  const { device, event } = await startOfflineDevice(buildTickets(2));
  for (const code of ['TICKET-1', `\0${'🎫'.repeat(5000)}`, 'TICKET-2'])
    await device.scanCode(code);

  await device.setNetwork(true);

  expect(await listStoredScans(event.id)).toHaveLength(3);
});

it('marks only the scan that the server rejects as failed, with the reason', async () => {
  const { device } = await startOfflineDevice(buildTickets(2));
  await device.scanCode('TICKET-1');
  await device.scanCode('TICKET-2');
  await device.connection.execute("UPDATE scans SET scanned_at = 'invalid' WHERE sequence = 1");

  await device.setNetwork(true);

  expect((await device.services.scans.readScanLogPage({})).scans).toMatchObject([
    { rawCode: 'TICKET-2', syncState: 'synced', syncError: null },
    { rawCode: 'TICKET-1', syncState: 'failed', syncError: expect.stringContaining('scannedAt') },
  ]);
});

it('stores and reports the admission of a ticket that was voided meanwhile', async () => {
  const { device, event } = await startOfflineDevice(buildTickets(1));
  await event.putTickets([{ code: 'TICKET-1', status: 'void' }]);
  await device.scanCode('TICKET-1');

  await device.setNetwork(true);

  const summary = await getResponseData(
    getServer().organizer.client.GET('/organizer/events/{event_id}/summary', {
      params: { path: { event_id: event.id } },
    }),
  );
  expect(await listStoredScans(event.id)).toMatchObject([{ result: 'VALID' }]);
  expect(summary).toMatchObject({ admittedVoidTicketCount: 1 });
});

describe('two offline devices that admit one ticket', () => {
  async function admitTwice() {
    const { device: earlierDevice, event } = await startOfflineDevice(buildTickets(1));
    const laterDevice = createTestDevice(getServer().url);
    await laterDevice.pairWith(event, { label: 'North 2' });
    laterDevice.clock.shiftTime(60_000);
    await earlierDevice.scanCode('TICKET-1');
    await laterDevice.scanCode('TICKET-1');
    await laterDevice.services.sync.syncNow();
    await earlierDevice.setNetwork(true);
    await laterDevice.services.sync.syncNow();
    return { event, laterDevice };
  }

  it('keep the earlier scan VALID although it is uploaded last', async () => {
    const { event } = await admitTwice();

    expect(await listStoredScans(event.id)).toMatchObject([
      { result: 'VALID', conflict: false },
      { result: 'ALREADY_USED', conflict: true },
    ]);
  });

  it('agree on the first scan', async () => {
    const { laterDevice } = await admitTwice();

    expect(await laterDevice.services.tickets.findTicketByCode('TICKET-1')).toMatchObject({
      firstScanDeviceLabel: 'North 1',
    });
  });

  it('each keep the admission in their count', async () => {
    const { laterDevice } = await admitTwice();

    expect(await laterDevice.readScanCounts()).toMatchObject({ admittedCount: 1 });
  });
});

describe('heartbeat', () => {
  it('is sent every 60 seconds', async () => {
    const { device } = await startDeviceWithoutStream();

    await device.clock.advanceTime(120_000);

    expect(device.network.countRequests('/heartbeat')).toBe(3);
  });

  it('withdraws a reported backlog as soon as it is uploaded', async () => {
    const { device, deviceId } = await startOfflineDevice(buildTickets(1));
    await device.scanCode('TICKET-1');

    await device.setNetwork(true);

    expect(
      await getServer().query('SELECT pending_count FROM device WHERE id = $1', [deviceId]),
    ).toEqual([{ pending_count: 0 }]);
  });

  it('is not sent in the background', async () => {
    const { device } = await startDeviceWithoutStream();

    device.appLifecycle.setValue(false);
    await device.clock.advanceTime(120_000);

    expect(device.network.countRequests('/heartbeat')).toBe(1);
  });

  it('carries the battery level, the unsynced count and the version', async () => {
    const { device, deviceId } = await startDeviceWithoutStream(buildTickets(1));
    const { deviceInformation } = device.dependencies;
    jest.spyOn(deviceInformation, 'getBatteryPercent').mockResolvedValue(41);
    device.network.interceptRequests('/scans/batch', async () => new Response('', { status: 502 }));
    await device.scanCode('TICKET-1');

    await device.clock.advanceTime(60_000);

    expect(await getServer().query('SELECT * FROM device WHERE id = $1', [deviceId])).toMatchObject(
      [{ battery_pct: 41, pending_count: 1, app_version: deviceInformation.appVersion }],
    );
  });
});
