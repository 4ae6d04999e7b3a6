import { startTestServer, type TestServer } from './server';
import type { TicketInput } from './serverOrganizer';
import { createTestDevice } from './testDevice';
import { respondWithPings } from './testNetwork';

/** Starts one real server for the calling test file, and returns the functions that arrange tests. */
export function setUpScenarios() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  async function createEvent(tickets: TicketInput[] = []) {
    const event = await server.organizer.createEvent();
    await event.putTickets(tickets);
    return event;
  }

  /** A running app, online, at the north gate of a new event with `tickets`. */
  async function startPairedDevice(tickets: TicketInput[] = []) {
    const event = await createEvent(tickets);
    const device = createTestDevice(server.url);
    await device.startApp();
    const { id: deviceId, code: deviceCode } = await device.pairWith(event);
    return { event, device, deviceId, deviceCode };
  }

  async function startOfflineDevice(tickets: TicketInput[] = []) {
    const scenario = await startPairedDevice(tickets);
    await scenario.device.setNetwork(false);
    return scenario;
  }

  /** Online, but with a change stream that carries only pings, so only requests move data. */
  async function startDeviceWithoutStream(tickets: TicketInput[] = []) {
    const event = await createEvent(tickets);
    const device = createTestDevice(server.url);
    device.network.interceptRequests('/changes', respondWithPings(device.clock));
    await device.startApp();
    const { id: deviceId } = await device.pairWith(event);
    return { event, device, deviceId };
  }

  function listStoredScans(eventId: string) {
    return server.query(
      'SELECT raw_code, result, conflict FROM scan WHERE event_id = $1 ORDER BY scanned_at, raw_code',
      [eventId],
    );
  }

  return {
    getServer: () => server,
    createEvent,
    startPairedDevice,
    startOfflineDevice,
    startDeviceWithoutStream,
    listStoredScans,
  };
}

/** Returns tickets with the codes TICKET-1 to TICKET-`ticketCount`. */
export function buildTickets(ticketCount: number): TicketInput[] {
  return Array.from({ length: ticketCount }, (_, index) => ({ code: `TICKET-${index + 1}` }));
}
