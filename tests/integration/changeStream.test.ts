import { buildTickets, setUpScenarios } from '../support/scenario';
import { getResponseData } from '../support/serverOrganizer';
import { createTestDevice } from '../support/testDevice';
import { failRequest, respondWithStream } from '../support/testNetwork';
import { waitUntil } from '../support/waitUntil';

const { getServer, startPairedDevice, startOfflineDevice } = setUpScenarios();

async function startSecondDevice(event) {
  const device = createTestDevice(getServer().url);
  await device.startApp();
  await device.pairWith(event, { label: 'North 2' });
  return device;
}

function waitForTicket(device, code, expectedFields) {
  return waitUntil(async () =>
    expect(await device.services.tickets.findTicketByCode(code)).toMatchObject(expectedFields),
  );
}

/** Reconnects `device` to a stream whose bytes the test writes. */
async function connectScriptedStream(device) {
  let stream;
  device.network.interceptRequests(
    '/changes',
    respondWithStream((controller) => void (stream = controller)),
  );
  await device.setNetwork(true);
  return stream;
}

function encodeTicketsEvent(ticket) {
  return new TextEncoder().encode(
    `event: tickets\ndata: ${JSON.stringify({ tickets: [ticket] })}\n\n`,
  );
}

describe('the real stream', () => {
  it('makes a ticket ALREADY_USED on another device', async () => {
    const { device, event } = await startPairedDevice(buildTickets(1));
    const otherDevice = await startSecondDevice(event);

    await device.scanCode('TICKET-1');

    await waitForTicket(otherDevice, 'TICKET-1', { firstScanDeviceLabel: 'North 1' });
    expect(await otherDevice.scanCode('TICKET-1')).toBe('ALREADY_USED');
  });

  it('makes a ticket sold after its bypass ALREADY_USED on another device', async () => {
    const { device, event } = await startPairedDevice();
    const otherDevice = await startSecondDevice(event);
    await device.services.scans.bypassTicket({ code: 'TICKET-1', reason: 'not_in_list', note: '' });
    await device.network.waitUntilIdle();

    await event.putTickets(buildTickets(1));

    await waitForTicket(otherDevice, 'TICKET-1', { code: 'TICKET-1' });
    expect(await otherDevice.scanCode('TICKET-1')).toBe('ALREADY_USED');
  });

  it('brings a gate change that was written straight to the table', async () => {
    const { device, event } = await startPairedDevice();

    await getServer().query("UPDATE gate SET name = 'Pier' WHERE id = $1", [event.gates.north.id]);

    await waitUntil(() =>
      expect(device.stores.pairing.getState().pairing.gates).toContainEqual(
        expect.objectContaining({ name: 'Pier' }),
      ),
    );
  });

  it('brings a new end time', async () => {
    const { device, event } = await startPairedDevice();
    const endsAt = '2099-01-01T00:00:00.000000Z';

    await getResponseData(
      getServer().organizer.client.PATCH('/organizer/events/{event_id}', {
        params: { path: { event_id: event.id } },
        body: { endsAt },
      }),
    );

    await waitUntil(() =>
      expect(device.stores.pairing.getState().pairing.event.endsAt).toBe(endsAt),
    );
  });

  it('reveals a revocation without a scan or a timer', async () => {
    const { device, deviceId } = await startPairedDevice();

    await getServer().organizer.client.POST('/organizer/devices/{device_id}/revoke', {
      params: { path: { device_id: deviceId } },
    });

    await waitUntil(() => expect(device.stores.pairing.getState().pairing.isRevoked).toBe(true));
  });

  it('is closed in the background', async () => {
    const { device } = await startOfflineDevice();
    const interceptStream = jest.fn((_request, forward) => forward());
    device.network.interceptRequests('/changes', interceptStream);
    await device.setNetwork(true);

    device.appLifecycle.setValue(false);
    await device.clock.advanceTime(20_000);

    expect(interceptStream.mock.calls.map(([request]) => request.signal.aborted)).toEqual([true]);
  });
});

describe('a faulty stream', () => {
  it('is given up after 25 seconds of silence, and a delta finds the missed change', async () => {
    const { device, event } = await startOfflineDevice(buildTickets(1));
    await connectScriptedStream(device);
    await event.putTickets([{ code: 'TICKET-1', status: 'void' }]);

    await device.clock.advanceTime(25_000);

    expect(device.services.sync.getStatus().isStreamConnected).toBe(false);
    expect(await device.scanCode('TICKET-1')).toBe('VOID');
  });

  it('is connected again within 10 seconds of a malformed event', async () => {
    const { device } = await startOfflineDevice();
    const stream = await connectScriptedStream(device);
    const connectionCount = device.network.countRequests('/changes');

    stream.enqueue(new TextEncoder().encode('event: tickets\ndata: {"tickets": [\n\n'));
    await device.clock.advanceTime(10_000);

    expect(device.network.countRequests('/changes')).toBe(connectionCount + 1);
  });

  it('ends the retry delay of uploads when it is connected again', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));
    const stream = await connectScriptedStream(device);
    const removeInterceptor = device.network.interceptRequests('/scans/batch', failRequest);
    await device.scanCode('TICKET-1');
    await device.clock.advanceTime(5000);
    removeInterceptor();

    stream.close();
    await device.clock.advanceTime(10_000);

    expect(await device.readScanCounts()).toMatchObject({ syncedCount: 1 });
  });

  it('delivers an event that is split inside a character', async () => {
    const { device, event } = await startOfflineDevice(buildTickets(1));
    const stream = await connectScriptedStream(device);
    const ticket = await device.services.tickets.findTicketByCode('TICKET-1');
    const updatedAt = '2099-01-01T00:00:00.000000Z';

    const bytes = encodeTicketsEvent({
      ...ticket,
      eventId: event.id,
      holderName: '田中',
      updatedAt,
    });
    for (const byte of bytes) stream.enqueue(Uint8Array.of(byte));

    await waitForTicket(device, 'TICKET-1', { holderName: '田中' });
  });

  it('does not replace a ticket with an older row', async () => {
    const { device, event } = await startOfflineDevice([{ code: 'TICKET-1', status: 'void' }]);
    const stream = await connectScriptedStream(device);
    const ticket = await device.services.tickets.findTicketByCode('TICKET-1');
    const updatedAt = '2000-01-01T00:00:00.000000Z';

    stream.enqueue(
      encodeTicketsEvent({ ...ticket, eventId: event.id, status: 'valid', updatedAt }),
    );
    await device.network.waitUntilIdle();

    expect(await device.scanCode('TICKET-1')).toBe('VOID');
  });
});
