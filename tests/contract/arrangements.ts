import { randomUUID } from 'node:crypto';

import { createDeviceApi, requestPairing } from '../../frontend/services/api/deviceApi';
import type { PairRequest, ScanUpload, ServerTicket } from '../../frontend/types/api';
import type { Pairing } from '../../frontend/types/pairing';
import { systemClock } from '../../frontend/utils/systemClock';
import type { ContractEvent, Implementation } from './implementations';

// The suite calls through the app's own client, which checks each response against the API's schema.
const transport = {
  fetch: (request: Request, init?: RequestInit) => fetch(request, init),
  clock: systemClock,
  recordReachability() {},
};

export const HEARTBEAT = {
  lastHeartbeatAt: '2020-01-01T00:00:00.000000Z',
  batteryPct: 80,
  pendingCount: 0,
  appVersion: '1.0.0',
};

export type Arrangements = ReturnType<typeof setUpImplementation>;

/** Starts a server for the calling `describe` block, and returns the functions that arrange tests. */
export function setUpImplementation(startImplementation: () => Promise<Implementation>) {
  let implementation: Implementation;
  const streamControllers: AbortController[] = [];
  beforeAll(async () => {
    implementation = await startImplementation();
  });
  afterEach(() => streamControllers.splice(0).forEach((controller) => controller.abort()));
  afterAll(() => implementation.stop());

  function pairWithCode(code: string, overrides: Partial<PairRequest> = {}) {
    return requestPairing(transport, implementation.url, { code, label: 'North 1', ...overrides });
  }

  function createApi(eventId: string, deviceId: string, token: string) {
    const pairing = { serverUrl: implementation.url, event: { id: eventId }, deviceId };
    return createDeviceApi(transport, pairing as Pairing, token);
  }

  async function pairNewDevice(event: ContractEvent, label = 'North 1') {
    const { id, code } = await event.createDevice();
    const { token } = await pairWithCode(code, { label });
    const api = createApi(event.id, id, token);

    /** Resolves once connected. `streamEnd` settles when the stream does. */
    async function openStream() {
      const controller = new AbortController();
      streamControllers.push(controller);
      let streamEnd!: Promise<void>;
      let receiveTickets: (tickets: ServerTicket[]) => void;
      const firstTickets = new Promise<ServerTicket[]>((resolve) => (receiveTickets = resolve));
      await new Promise<void>((resolve, reject) => {
        streamEnd = api.streamChanges(controller, async (message) => {
          if (message.type === 'connected') resolve();
          if (message.type === 'tickets') receiveTickets(message.tickets);
        });
        streamEnd.catch(reject);
      });
      return { firstTickets, streamEnd };
    }

    return { id, code, token, api, openStream };
  }

  /** An event with the one ticket TICKET-1, and a paired device that has downloaded it. */
  async function arrangePairedDevice() {
    const event = await implementation.createEvent();
    await event.putTickets([{ code: 'TICKET-1' }]);
    const device = await pairNewDevice(event);
    const { tickets, nextCursor: cursor } = await device.api.fetchBundlePage(null);
    return { event, device, api: device.api, ticket: tickets[0]!, cursor };
  }

  return {
    getUrl: () => implementation.url,
    createEvent: () => implementation.createEvent(),
    pairWithCode,
    createApi,
    pairNewDevice,
    arrangePairedDevice,
  };
}

export function buildScan(ticket: ServerTicket, overrides: Partial<ScanUpload> = {}): ScanUpload {
  return {
    id: randomUUID(),
    gateId: 'any-gate',
    ticketId: ticket.id,
    rawCode: ticket.code,
    result: 'VALID',
    bypassReason: null,
    bypassNote: null,
    scannedAt: '2030-06-01T18:00:00.000000Z',
    ...overrides,
  };
}
