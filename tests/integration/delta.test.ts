import { HOUR_MS, MINUTE_MS } from '../../frontend/constants/timing';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { failRequest, respondWithError } from '../support/testNetwork';

const { getServer, startDeviceWithoutStream } = setUpScenarios();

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
    const removeInterceptor = device.network.interceptRequests(
      '/tickets',
      respondWithError(500, 'internal'),
    );
    await device.services.sync.downloadTickets();
    removeInterceptor();

    await device.clock.advanceTime(30_000);

    expect(await device.services.tickets.countTickets()).toBe(1);
  });

  it('skips no ticket of a page that a full disk refused', async () => {
    const { device, event } = await startDeviceWithoutStream();
    await event.putTickets(buildTickets(500));
    const freeStorage = await device.fillStorage();
    expect(await device.services.sync.downloadTickets()).toBe('storage_full');
    await freeStorage();

    await device.clock.advanceTime(30_000);

    expect(await device.services.tickets.countTickets()).toBe(500);
  });

  it('skips no ticket after the device clock has jumped ahead', async () => {
    const { device, event } = await startDeviceWithoutStream();
    device.clock.shiftTime(HOUR_MS);
    await device.services.sync.downloadTickets();
    await event.putTickets(buildTickets(1));

    await device.services.sync.downloadTickets();

    expect(await device.services.tickets.countTickets()).toBe(1);
  });

  it('brings a new gate and the new ticket type that it admits', async () => {
    const { device, event } = await startDeviceWithoutStream();
    const { client } = getServer().organizer;
    const params = { path: { event_id: event.id } };
    const ticketType = await getResponseData(
      client.POST('/organizer/events/{event_id}/ticket-types', {
        params,
        body: { name: 'Crew', colour: '#22C55E' },
      }),
    );
    const gate = await getResponseData(
      client.POST('/organizer/events/{event_id}/gates', {
        params,
        body: { name: 'Stage Door', ticketTypeIds: [ticketType.id] },
      }),
    );

    await device.services.sync.downloadTickets();

    const { pairing } = device.stores.pairing.getState();
    expect(pairing.gates).toContainEqual(gate);
    expect(pairing.ticketTypes).toContainEqual(ticketType);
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
