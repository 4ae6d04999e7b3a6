import { MINUTE_MS } from '../../frontend/constants/timing';
import { DEVICE_TOKEN_KEY } from '../../frontend/services/pairing/credentials';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { respondWithError } from '../support/testNetwork';
import { endEvent } from './pairingSteps';

const { getServer, createEvent, startPairedDevice, startOfflineDevice, listStoredScans } =
  setUpScenarios();

function renewPairing(device, code) {
  return device.stores.pairing.getState().renewPairing({ code, label: 'North 1' });
}

function resetDeviceCode(deviceId) {
  return getResponseData(
    getServer().organizer.client.POST('/organizer/devices/{device_id}/reset', {
      params: { path: { device_id: deviceId } },
    }),
  );
}

describe('a code that is reset with three scans pending', () => {
  async function startResetDevice() {
    const scenario = await startOfflineDevice(buildTickets(4));
    for (const { code } of buildTickets(3)) await scenario.device.scanCode(code);
    await resetDeviceCode(scenario.deviceId);
    await scenario.device.setNetwork(true);
    return scenario;
  }

  it('marks the pairing revoked and keeps the scans', async () => {
    const { device } = await startResetDevice();

    expect(device.stores.pairing.getState().pairing.isRevoked).toBe(true);
    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 3 });
  });

  it('goes on scanning and sends no further request', async () => {
    const { device } = await startResetDevice();
    const requestCount = device.network.countRequests();

    expect(await device.scanCode('TICKET-4')).toBe('VALID');
    await device.clock.advanceTime(10 * MINUTE_MS);

    expect(device.network.countRequests()).toBe(requestCount);
  });

  it('stores each scan once after pairing again past the end of the event', async () => {
    const { device, event, deviceCode } = await startResetDevice();
    await endEvent(getServer(), event);

    expect(await renewPairing(device, deviceCode)).toBeNull();
    await device.network.waitUntilIdle();

    expect(await listStoredScans(event.id)).toHaveLength(3);
    expect(await device.readScanCounts()).toMatchObject({ unsyncedCount: 0 });
  });

  it("refuses another event's code", async () => {
    const { device } = await startResetDevice();
    const { code } = await (await createEvent()).createDevice();

    expect(await renewPairing(device, code)).toBe('event_mismatch');
  });
});

describe('pairing again with one synced and one pending scan', () => {
  async function startResetDevice() {
    const scenario = await startPairedDevice(buildTickets(2));
    await scenario.device.scanCode('TICKET-1');
    await scenario.device.network.waitUntilIdle();
    await scenario.device.setNetwork(false);
    await scenario.device.scanCode('TICKET-2');
    await resetDeviceCode(scenario.deviceId);
    await scenario.device.setNetwork(true);
    return scenario;
  }

  it('returns the synced scan to a server that was restored without it', async () => {
    const { device, event, deviceCode } = await startResetDevice();
    await getServer().query('DELETE FROM scan WHERE event_id = $1', [event.id]);

    await renewPairing(device, deviceCode);
    await device.network.waitUntilIdle();

    expect(await listStoredScans(event.id)).toMatchObject([
      { raw_code: 'TICKET-1', result: 'VALID' },
      { raw_code: 'TICKET-2', result: 'VALID' },
    ]);
  });

  it('leaves the synced scan stored once, for the device of the earlier code', async () => {
    const { device, event, deviceId } = await startResetDevice();

    await renewPairing(device, (await event.createDevice()).code);
    await device.network.waitUntilIdle();

    const sql = "SELECT device_id, result FROM scan WHERE event_id = $1 AND raw_code = 'TICKET-1'";
    expect(await getServer().query(sql, [event.id])).toEqual([
      { device_id: deviceId, result: 'VALID' },
    ]);
  });

  it('sends the pending scan first', async () => {
    const { device, deviceCode } = await startResetDevice();
    const sentScans = [];
    device.network.interceptRequests('/scans/batch', async (request, forward) => {
      sentScans.push(...(await request.clone().json()).scans);
      return forward();
    });

    await renewPairing(device, deviceCode);
    await device.network.waitUntilIdle();

    expect(sentScans).toMatchObject([{ rawCode: 'TICKET-2' }, { rawCode: 'TICKET-1' }]);
  });
});

describe('the stored token', () => {
  it.each([401, 403])("revokes the pairing on the API's status %d", async (status) => {
    const { device } = await startPairedDevice(buildTickets(1));
    device.network.interceptRequests('/scans/batch', respondWithError(status, 'refused'));

    await device.scanCode('TICKET-1');
    await device.network.waitUntilIdle();

    expect(device.stores.pairing.getState().pairing.isRevoked).toBe(true);
  });

  it('revokes the pairing when it is missing', async () => {
    const { device } = await startPairedDevice();
    await device.dependencies.secureStorage.removeItem(DEVICE_TOKEN_KEY);

    await device.restartApp();

    expect(device.stores.pairing.getState().pairing.isRevoked).toBe(true);
  });

  it('does not revoke the pairing when it cannot be read', async () => {
    const { device } = await startPairedDevice();
    jest.spyOn(device.dependencies.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

    await device.restartApp();

    expect(device.stores.pairing.getState().pairing.isRevoked).toBe(false);
  });
});
