import { readFileSync } from 'node:fs';

import { DEVICE_TOKEN_KEY } from '../../frontend/services/pairing/credentials';
import { UnsyncedScansError } from '../../frontend/services/pairing/errors';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { createTestDevice } from '../support/testDevice';
import { hangRequest } from '../support/testNetwork';
import { submitCode } from './pairingSteps';

const { getServer, createEvent, startPairedDevice, startOfflineDevice } = setUpScenarios();

async function readDatabaseFiles(device) {
  const [{ file }] = await device.connection.query('PRAGMA database_list', []);
  return [file, `${file}-wal`].map((path) => readFileSync(path, 'latin1')).join('');
}

describe('unpairing', () => {
  it('deletes tickets, scans and the token', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));
    await device.scanCode('TICKET-1');

    await device.services.pairing.unpairDevice(1);

    expect(await device.services.tickets.countTickets()).toBe(0);
    expect(await device.readScanCounts()).toMatchObject({ totalCount: 0 });
    expect(await device.dependencies.secureStorage.getItem(DEVICE_TOKEN_KEY)).toBeNull();
  });

  it('deletes nothing when more scans are unsynced than were confirmed', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));
    await device.scanCode('TICKET-1');

    await expect(device.services.pairing.unpairDevice(0)).rejects.toThrow(UnsyncedScansError);
    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 1 });
  });

  it('frees the code for another device', async () => {
    const { device, deviceCode } = await startPairedDevice();

    await device.services.pairing.unpairDevice(0);
    await device.network.waitUntilIdle();

    expect(await submitCode(createTestDevice(getServer().url), deviceCode)).toBeNull();
  });

  it('leaves no ticket code or holder name in the database files', async () => {
    const { device } = await startOfflineDevice([{ code: 'MARKER-1', holderName: 'Marker Name' }]);
    await device.scanCode('MARKER-1');
    expect(await readDatabaseFiles(device)).toMatch(/marker/i);

    await device.services.pairing.unpairDevice(1);

    expect(/marker/i.test(await readDatabaseFiles(device))).toBe(false);
  });

  it('does not revoke a new pairing of the same code through a slow request', async () => {
    const { device, deviceCode } = await startPairedDevice();
    device.network.interceptRequests('/unpair', async (_request, forward) => {
      await new Promise((resolve) => device.clock.setTimeout(resolve, 10_000));
      return forward();
    });
    await device.services.pairing.unpairDevice(0);

    await Promise.all([submitCode(device, deviceCode), device.clock.advanceTime(10_000)]);

    expect(await device.services.sync.downloadTickets()).toBeNull();
  });

  it('lets the device pair again once a request that hangs has timed out', async () => {
    const { device, deviceCode } = await startPairedDevice();
    device.network.interceptRequests('/unpair', hangRequest);
    await device.services.pairing.unpairDevice(0);

    const submission = submitCode(device, deviceCode);
    await device.clock.advanceTime(15_000);

    expect(await submission).toBeNull();
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const device = createTestDevice(getServer().url);
    device.network.interceptRequests('/bundle', async (_request, forward) => {
      const response = await forward();
      await device.services.pairing.unpairDevice(0);
      return response;
    });

    await device.pairWith(await createEvent(buildTickets(1)));

    expect(await device.services.pairing.loadPairing()).toBeNull();
    expect(await device.services.tickets.countTickets()).toBe(0);
  });
});
