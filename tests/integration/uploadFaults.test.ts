import { once } from 'node:events';
import { createServer } from 'node:http';

import { HOUR_MS, MINUTE_MS } from '../../frontend/constants/timing';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { failRequest, hangRequest, respondWithError } from '../support/testNetwork';

const { startPairedDevice, startDeviceWithoutStream, listStoredScans } = setUpScenarios();

const UPLOAD_PATH = '/scans/batch';

async function scanWithUploadFault(interceptor) {
  const { device, event } = await startDeviceWithoutStream(buildTickets(2));
  const removeInterceptor = device.network.interceptRequests(UPLOAD_PATH, interceptor);
  await device.scanCode('TICKET-1');
  await device.network.waitUntilIdle();
  return { device, event, removeInterceptor };
}

describe('a server that answers uploads with status 500', () => {
  const respondWith500 = respondWithError(500, 'internal_error');

  it('is tried again after 5 s, 30 s, 2 min and then every 5 min', async () => {
    const { device } = await startDeviceWithoutStream(buildTickets(1));
    const startTimeMs = device.clock.now();
    const attemptSeconds = [];
    device.network.interceptRequests(UPLOAD_PATH, (request, forward) => {
      attemptSeconds.push((device.clock.now() - startTimeMs) / 1000);
      return respondWith500(request, forward);
    });
    await device.scanCode('TICKET-1');

    await device.clock.advanceTime(13 * MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 5, 35, 155, 455, 755]);
  });

  it('gets no extra attempt from a further scan', async () => {
    const { device } = await scanWithUploadFault(respondWith500);

    await device.scanCode('TICKET-2');
    await device.network.waitUntilIdle();

    expect(device.network.countRequests(UPLOAD_PATH)).toBe(1);
  });

  it('is tried again at once on a network change', async () => {
    const { device, removeInterceptor } = await scanWithUploadFault(respondWith500);
    removeInterceptor();

    await device.setNetwork(true);

    expect(await device.readScanCounts()).toMatchObject({ syncedCount: 1 });
  });

  it('fails a scan after 10 attempts', async () => {
    const { device } = await scanWithUploadFault(respondWith500);

    await device.clock.advanceTime(HOUR_MS);

    expect(device.network.countRequests(UPLOAD_PATH)).toBe(10);
    expect(await device.readScanCounts()).toMatchObject({ failedCount: 1, unsyncedCount: 1 });
  });

  it('receives a failed scan through Sync now once it works again', async () => {
    const { device, removeInterceptor } = await scanWithUploadFault(respondWith500);
    await device.clock.advanceTime(HOUR_MS);
    removeInterceptor();

    const outcome = await device.services.sync.syncNow();

    expect(outcome).toEqual({ uploadedCount: 1, unsyncedCount: 0, failure: null });
  });
});

describe('an upload that hangs', () => {
  it('delays neither scanning nor lookup', async () => {
    const { device } = await scanWithUploadFault(hangRequest);

    expect(await device.scanCode('TICKET-2')).toBe('VALID');
    expect((await device.services.tickets.searchTickets('ticket')).tickets).toHaveLength(2);
  });

  it('times out after 15 seconds', async () => {
    const { device } = await scanWithUploadFault(hangRequest);
    await device.clock.advanceTime(14_999);
    expect(device.services.sync.getStatus().isUploading).toBe(true);

    await device.clock.advanceTime(1);

    expect(device.services.sync.getStatus()).toMatchObject({ isUploading: false, isOnline: false });
  });

  it('times out in the body too', async () => {
    const { device } = await scanWithUploadFault(async () => new Response(new ReadableStream()));

    await device.clock.advanceTime(15_000);

    expect(device.services.sync.getStatus().isUploading).toBe(false);
  });

  it('is repeated without a delay when the network changed meanwhile', async () => {
    const { device, removeInterceptor } = await scanWithUploadFault(hangRequest);
    removeInterceptor();
    await device.setNetwork(true);

    await device.clock.advanceTime(15_000);

    expect(await device.readScanCounts()).toMatchObject({ syncedCount: 1 });
  });
});

it.each([
  ['is lost', () => Promise.reject(new TypeError('Connection reset'))],
  ['is truncated', async (response) => new Response((await response.text()).slice(0, -5))],
  ['omits the scan', async () => Response.json({ results: [], tickets: [] })],
])('stores a scan once when its acknowledgement %s', async (_description, damageResponse) => {
  const { device, event, removeInterceptor } = await scanWithUploadFault(
    async (_request, forward) => damageResponse(await forward()),
  );
  expect(await device.readScanCounts()).toMatchObject({ pendingCount: 1 });
  removeInterceptor();

  await device.clock.advanceTime(5000);

  expect(await device.readScanCounts()).toMatchObject({ syncedCount: 1 });
  expect(await listStoredScans(event.id)).toMatchObject([{ result: 'VALID', conflict: false }]);
});

it('stores a scan once when the disk is too full for its acknowledgement', async () => {
  const { device, event } = await startDeviceWithoutStream(buildTickets(1));
  await device.connection.execute(`
    CREATE TRIGGER refuse_update BEFORE UPDATE ON scans BEGIN
      SELECT RAISE(ROLLBACK, 'database or disk is full');
    END`);
  await device.scanCode('TICKET-1');
  await device.network.waitUntilIdle();
  expect(await device.readScanCounts()).toMatchObject({ pendingCount: 1 });
  await device.connection.execute('DROP TRIGGER refuse_update');

  await device.clock.advanceTime(5000);

  expect(await device.readScanCounts()).toMatchObject({ syncedCount: 1 });
  expect(await listStoredScans(event.id)).toHaveLength(1);
});

describe.each([200, 302, 403])('a captive portal that answers %d with HTML', (status) => {
  const requestedPaths = new Set();
  const portal = createServer((request, response) => {
    requestedPaths.add(request.url);
    response.writeHead(status, { 'Content-Type': 'text/html', Location: '/login' });
    response.end('<html>Accept the terms</html>');
  });
  beforeAll(() => once(portal.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void portal.close().closeAllConnections());

  async function scanBehindPortal() {
    const { device } = await startPairedDevice(buildTickets(1));
    device.network.interceptRequests('', (_request, forward) =>
      forward(`http://127.0.0.1:${portal.address().port}`),
    );

    await device.setNetwork(true);
    await device.scanCode('TICKET-1');
    await device.clock.advanceTime(MINUTE_MS);
    return device;
  }

  it('counts as offline, acknowledges no scan and does not revoke the pairing', async () => {
    const device = await scanBehindPortal();

    expect(device.services.sync.getStatus().isOnline).toBe(false);
    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 1 });
    expect(device.stores.pairing.getState().pairing.isRevoked).toBe(false);
  });

  it('receives no request at its Location', async () => {
    await scanBehindPortal();

    expect([...requestedPaths]).toEqual(['/']);
  });
});

describe('Wi-Fi without a route', () => {
  it('does not delay a result', async () => {
    const { device } = await startPairedDevice(buildTickets(1));
    device.network.interceptRequests('', hangRequest);

    expect(await device.scanCode('TICKET-1')).toBe('VALID');
  });

  it('fails no scan in eight hours, and all upload within 30 s of the route returning', async () => {
    const { device, event } = await startPairedDevice(buildTickets(80));
    const removeInterceptor = device.network.interceptRequests('', failRequest);
    for (const { code } of buildTickets(80)) {
      await device.scanCode(code);
      await device.clock.advanceTime(6 * MINUTE_MS);
    }
    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 80, failedCount: 0 });

    removeInterceptor();
    await device.clock.advanceTime(30_000);

    expect(await listStoredScans(event.id)).toHaveLength(80);
  });
});
