import chunk from 'lodash/chunk';
import createClient, { type Client } from 'openapi-fetch';

import { DEVELOPMENT_ORGANIZER_API_KEY } from '../../dev/server/environment';
import { HOUR_MS } from '../../frontend/constants/timing';
import type { Gate, TicketType } from '../../frontend/types/api';
import type { paths } from '../../frontend/types/api.generated';

const TICKET_BATCH_SIZE = 1000;
const EVENT_PIN = '2580';

export interface EventInput {
  name?: string;
  startsAt?: string;
  endsAt?: string;
  pin?: string;
}

export interface TicketInput {
  code: string;
  /** Defaults to the event's general ticket type. */
  ticketTypeId?: string;
  holderName?: string | null;
  status?: 'valid' | 'void';
}

export interface TestEvent {
  id: string;
  name: string;
  pin: string;
  ticketTypes: { general: TicketType; vip: TicketType };
  /** `north` admits `general` only, and `vip` admits `vip` only. */
  gates: { north: Gate; vip: Gate };
  /** Creates or replaces tickets by code. */
  putTickets(tickets: TicketInput[]): Promise<void>;
  /** Creates a device code, for the north gate unless `gateId` says otherwise. */
  createDevice(gateId?: string | null): Promise<{ id: string; code: string }>;
}

export interface Organizer {
  /** Calls any route with the organizer's key. */
  client: Client<paths>;
  /** Creates a running event with two ticket types, two gates and no tickets. */
  createEvent(overrides?: EventInput): Promise<TestEvent>;
}

/** Returns the body of a successful response, and throws for any other. */
export async function getResponseData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

async function createEvent(client: Client<paths>, overrides: EventInput): Promise<TestEvent> {
  const body = {
    name: 'Harbour Lights Festival',
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + 8 * HOUR_MS).toISOString(),
    pin: EVENT_PIN,
    status: 'live' as const,
    timeZone: 'UTC',
    ...overrides,
  };
  const { id } = await getResponseData(client.POST('/organizer/events', { body }));
  const params = { path: { event_id: id } };

  function createTicketType(name: string, colour: string) {
    return getResponseData(
      client.POST('/organizer/events/{event_id}/ticket-types', { params, body: { name, colour } }),
    );
  }

  function createGate(name: string, ticketType: TicketType) {
    return getResponseData(
      client.POST('/organizer/events/{event_id}/gates', {
        params,
        body: { name, ticketTypeIds: [ticketType.id] },
      }),
    );
  }

  const ticketTypes = {
    general: await createTicketType('General', '#20C7FF'),
    vip: await createTicketType('VIP', '#F5B82E'),
  };
  const gates = {
    north: await createGate('North Gate', ticketTypes.general),
    vip: await createGate('VIP Entrance', ticketTypes.vip),
  };

  async function putTickets(inputs: TicketInput[]): Promise<void> {
    for (const batch of chunk(inputs, TICKET_BATCH_SIZE)) {
      const tickets = batch.map((ticket) => ({ ticketTypeId: ticketTypes.general.id, ...ticket }));
      await getResponseData(
        client.PUT('/organizer/events/{event_id}/tickets', { params, body: { tickets } }),
      );
    }
  }

  async function createDevice(gateId: string | null = gates.north.id) {
    const { devices } = await getResponseData(
      client.POST('/organizer/events/{event_id}/devices', {
        params,
        body: { deviceCount: 1, gateId },
      }),
    );
    // deviceCount is 1, so the list has one element.
    return devices[0]!;
  }

  return { id, name: body.name, pin: body.pin, ticketTypes, gates, putTickets, createDevice };
}

export function createOrganizer(serverUrl: string): Organizer {
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${DEVELOPMENT_ORGANIZER_API_KEY}` },
  });
  return { client, createEvent: (overrides = {}) => createEvent(client, overrides) };
}
