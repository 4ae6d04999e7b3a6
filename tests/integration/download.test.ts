import { MINUTE_MS } from '../../frontend/constants/timing';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { createTestDevice } from '../support/testDevice';
import { failRequest, respondWithError } from '../support/testNetwork';

const { getServer, createEvent, startOfflineDevice, startDeviceWithoutStream } = setUpScenarios();

describe('first download', () => {
  async function downloadFirstPageOnly() {
    const event = await createEvent(buildTickets(1001));
    const device = createTestDevice(getServer().url);
    const restore = device.network.interceptRequests('/bundle', (request, forward) =>
      request.url.includes('cursor=') ? failRequest(request, forward) : forward(),
    );
    await device.pairWith(event);
    restore();
    return { event, device };
  }

  it('makes the tickets at each page boundary valid after an offline restart', async () => {
    const { device } = await startOfflineDevice(buildTickets(1001));
    await device.restartApp();

    const codes = ['TICKET-1', 'TICKET-500', 'TICKET-501', 'TICKET-1001'];

    expect(await Promise.all(codes.map(device.scanCode))).toEqual(codes.map(() => 'VALID'));
  });

  it('keeps the progress of an interrupted download and does not mark it complete', async () => {
    const { device } = await downloadFirstPageOnly();

    expect(await device.services.tickets.countTickets()).toBe(500);
    expect(await device.services.pairing.loadPairing()).toMatchObject({
      serverTicketCount: 1001,
      lastFullSyncAt: null,
    });
  });

  it('requests only the remaining pages after a restart', async () => {
    const { device } = await downloadFirstPageOnly();
    const requestCount = device.network.countRequests('/bundle');

    await device.restartApp();

    expect(device.network.countRequests('/bundle') - requestCount).toBe(2);
  });

  it('learns of a ticket from the first page that was voided during the interruption', async () => {
    const { device, event } = await downloadFirstPageOnly();
    const [{ code }] = await device.connection.query('SELECT code FROM tickets LIMIT 1', []);
    await event.putTickets([{ code, status: 'void' }]);

    await device.restartApp();

    expect(await device.scanCode(code)).toBe('VOID');
    expect(await device.services.tickets.countTickets()).toBe(1001);
  });

  it('stores nothing from a truncated page', async () => {
    const device = createTestDevice(getServer().url);
    device.network.interceptRequests('/bundle', async (_request, forward) => {
      return new Response((await (await forward()).text()).slice(0, -20));
    });

    await device.pairWith(await createEvent(buildTickets(3)));

    expect(device.services.sync.getStatus().downloadFailure).toBe('offline');
    expect(await device.services.pairing.loadPairing()).toMatchObject({ cursor: null });
  });

  it('selects the only gate of an event', async () => {
    const event = await createEvent();
    await getServer().query('DELETE FROM gate WHERE id = $1', [event.gates.vip.id]);
    const device = createTestDevice(getServer().url);

    await device.pairWith(event, { gateId: null });

    expect((await device.services.pairing.loadPairing()).gateId).toBe(event.gates.north.id);
  });
});

describe('delta', () => {
  it('fetches a new ticket after 5 minutes', async () => {
    const { device, event } = await startDeviceWithoutStream();
    await event.putTickets(buildTickets(1));
    await device.clock.advanceTime(5 * MINUTE_MS - 1);
    expect(await device.services.tickets.countTickets()).toBe(0);

    await device.clock.advanceTime(1);

    expect(await device.services.tickets.countTickets()).toBe(1);
  });

  it('is one small request when nothing has changed', async () => {
    const { device } = await startDeviceWithoutStream(buildTickets(600));
    const bodyLengths = [];
    device.network.interceptRequests('', async (_request, forward) => {
      const body = await (await forward()).text();
      bodyLengths.push(body.length);
      return new Response(body);
    });

    await device.services.sync.downloadTickets();

    expect(bodyLengths).toHaveLength(1);
    expect(bodyLengths[0]).toBeLessThan(2000);
  });

  it('runs on returning to the foreground', async () => {
    const { device, event } = await startDeviceWithoutStream(buildTickets(1));
    device.appLifecycle.setValue(false);
    await event.putTickets([{ code: 'TICKET-1', status: 'void' }]);

    device.appLifecycle.setValue(true);
    await device.network.waitUntilIdle();

    expect(await device.scanCode('TICKET-1')).toBe('VOID');
  });

  it('is retried within 30 seconds of a failure', async () => {
    const { device, event } = await startDeviceWithoutStream();
    await event.putTickets(buildTickets(1));
    const restore = device.network.interceptRequests('/tickets', respondWithError(500, 'internal'));
    await device.services.sync.downloadTickets();
    restore();

    await device.clock.advanceTime(30_000);

    expect(await device.services.tickets.countTickets()).toBe(1);
  });

  it('brings a new PIN', async () => {
    const { device, event } = await startDeviceWithoutStream();
    await getResponseData(
      getServer().organizer.client.PATCH('/organizer/events/{event_id}', {
        params: { path: { event_id: event.id } },
        body: { pin: '9173' },
      }),
    );

    await device.services.sync.downloadTickets();

    const { pairing } = device.stores.pairing.getState();
    expect(await device.stores.admin.getState().submitPin(pairing.event, '9173')).toBe(true);
  });

  it('brings a void while uploads fail with status 500', async () => {
    const { device, event } = await startDeviceWithoutStream(buildTickets(2));
    device.network.interceptRequests('/scans/batch', respondWithError(500, 'internal'));
    await device.scanCode('TICKET-1');
    await event.putTickets([{ code: 'TICKET-2', status: 'void' }]);

    await device.clock.advanceTime(5 * MINUTE_MS);

    expect(await device.scanCode('TICKET-2')).toBe('VOID');
  });

  it('keeps an unsynced admission when a newer server row arrives', async () => {
    const { device, event } = await startDeviceWithoutStream(buildTickets(1));
    device.network.interceptRequests('/scans/batch', failRequest);
    await device.scanCode('TICKET-1');
    await event.putTickets([{ code: 'TICKET-1', holderName: 'New Holder' }]);

    await device.services.sync.downloadTickets();

    expect(await device.services.scans.scanCode('TICKET-1')).toMatchObject({
      scan: { result: 'ALREADY_USED' },
      ticket: { holderName: 'New Holder', firstScanDeviceLabel: 'North 1' },
    });
  });

  it('counts an unsynced bypass of an unknown code for the ticket sold later', async () => {
    const { device, event } = await startDeviceWithoutStream();
    device.network.interceptRequests('/scans/batch', failRequest);
    await device.services.scans.bypassTicket({ code: 'TICKET-1', reason: 'not_in_list', note: '' });
    await event.putTickets(buildTickets(1));

    await device.services.sync.downloadTickets();

    expect(await device.scanCode('TICKET-1')).toBe('ALREADY_USED');
  });
});
