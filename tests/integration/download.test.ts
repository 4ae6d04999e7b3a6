import { buildTickets, setUpScenarios } from '../support/scenario';
import { createTestDevice } from '../support/testDevice';
import { failRequest } from '../support/testNetwork';

const { getServer, createEvent, startOfflineDevice } = setUpScenarios();

describe('first download', () => {
  async function downloadFirstPageOnly() {
    const event = await createEvent(buildTickets(1001));
    const device = createTestDevice(getServer().url);
    const removeInterceptor = device.network.interceptRequests('/bundle', (request, forward) =>
      request.url.includes('cursor=') ? failRequest(request, forward) : forward(),
    );
    await device.pairWith(event);
    removeInterceptor();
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
