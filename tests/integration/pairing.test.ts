import { HOUR_MS, MINUTE_MS } from '../../frontend/constants/timing';
import { DEVICE_TOKEN_KEY } from '../../frontend/services/pairing/credentials';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { createTestDevice } from '../support/testDevice';
import { failRequest, respondWithError } from '../support/testNetwork';

const { getServer, createEvent, startPairedDevice, startOfflineDevice, listStoredScans } =
  setUpScenarios();

function submitCode(device, code) {
  const input = { serverUrl: getServer().url, code, label: 'North 1' };
  return device.stores.pairing.getState().pairDevice(input);
}

function renewPairing(device, code) {
  return device.stores.pairing.getState().renewPairing({ code, label: 'North 1' });
}

function endEvent(event) {
  return getResponseData(
    getServer().organizer.client.PATCH('/organizer/events/{event_id}', {
      params: { path: { event_id: event.id } },
      body: { endsAt: new Date(Date.now() - HOUR_MS / 2).toISOString() },
    }),
  );
}

describe('pairing', () => {
  it('fails with code_not_found for an unknown code', async () => {
    expect(await submitCode(createTestDevice(getServer().url), 'ZZZZ2222')).toBe('code_not_found');
  });

  it('fails with code_already_paired for the code of another device', async () => {
    const { deviceCode } = await startPairedDevice();

    const failure = await submitCode(createTestDevice(getServer().url), deviceCode);

    expect(failure).toBe('code_already_paired');
  });

  it('fails with event_ended after the end', async () => {
    const event = await createEvent();
    const { code } = await event.createDevice();
    await endEvent(event);

    expect(await submitCode(createTestDevice(getServer().url), code)).toBe('event_ended');
  });

  it('fails with no_connection offline', async () => {
    const device = createTestDevice(getServer().url);
    await device.setNetwork(false);

    expect(await submitCode(device, 'ZZZZ2222')).toBe('no_connection');
  });

  it('fails with invalid_response when a web page answers', async () => {
    const device = createTestDevice(getServer().url);
    device.network.interceptRequests('/pair', async () => new Response('<html>', { status: 404 }));

    expect(await submitCode(device, 'ZZZZ2222')).toBe('invalid_response');
  });

  it('sends nothing over HTTP when the build does not allow it', async () => {
    const device = createTestDevice(getServer().url);
    device.dependencies.config.allowsHttp = false;

    expect(await submitCode(device, 'ZZZZ2222')).toBe('insecure_server');
    expect(device.network.countRequests()).toBe(0);
  });

  it('succeeds on a second attempt after a lost response and a restart', async () => {
    const { code } = await (await createEvent()).createDevice();
    const device = createTestDevice(getServer().url);
    const removeInterceptor = device.network.interceptRequests(
      '/pair',
      async (request, forward) => {
        await forward();
        return failRequest(request, forward);
      },
    );
    await submitCode(device, code);
    removeInterceptor();
    await device.restartApp();

    expect(await submitCode(device, code)).toBeNull();
  });

  it.each([
    [12, true],
    [-12, true],
    [4, false],
  ])('with a clock offset of %d minutes sets the warning to %s', async (minutes, isExpected) => {
    const device = createTestDevice(getServer().url);
    device.clock.shiftTime(minutes * MINUTE_MS);

    await device.pairWith(await createEvent());

    expect((await device.services.pairing.loadPairing()).isClockWarningPending).toBe(isExpected);
  });

  it('refuses to pair a paired device', async () => {
    const { device } = await startPairedDevice();

    await expect(device.pairWith(await createEvent())).rejects.toThrow('already paired');
  });
});

describe('a code that is reset with three scans pending', () => {
  async function startResetDevice() {
    const scenario = await startOfflineDevice(buildTickets(4));
    for (const { code } of buildTickets(3)) await scenario.device.scanCode(code);
    await getResponseData(
      getServer().organizer.client.POST('/organizer/devices/{device_id}/reset', {
        params: { path: { device_id: scenario.deviceId } },
      }),
    );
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
    await endEvent(event);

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
