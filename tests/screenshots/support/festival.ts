import { createHash, randomUUID } from 'node:crypto';

import chunk from 'lodash/chunk';
import range from 'lodash/range';
import createClient from 'openapi-fetch';

import { UPLOAD_BATCH_SIZE } from '../../../frontend/constants/limits';
import { HOUR_MS, MINUTE_MS } from '../../../frontend/constants/timing';
import type { paths } from '../../../frontend/types/api.generated';
import type { TestServer } from '../../support/server';
import { getResponseData, type TestEvent } from '../../support/serverOrganizer';

const TICKET_COUNT = 3000;
const ARRIVAL_PERIOD_MS = 150 * MINUTE_MS;
const FIRST_NAMES = ['Amara', 'Lars', 'Mei', 'Sofía', 'Tomasz', 'Priya', 'Noah', 'Chloé', 'Kofi'];
const LAST_NAMES = ['Lindqvist', 'Tanaka', 'Herrera', 'Nowak', 'Shah', 'Evans', 'Dubois'];

/** `used` has been admitted at another gate, `vip` is not for the north gate, `void` is cancelled. */
export const FESTIVAL_TICKETS = {
  valid: { code: 'HLF-8RT4WN7K3QF9', holderName: 'Amara Okafor' },
  unused: { code: 'HLF-5JX8CA2M9QX4', holderName: 'Zoë Müller' },
  used: { code: 'HLF-3VN6HSPDT7B2', holderName: 'Jonas Müller' },
  vip: { code: 'HLF-9BQ2LEW5K3ZD', holderName: 'Aoife Mulligan' },
  void: { code: 'HLF-7GC3YUF2M8W6', holderName: 'Grace Mulenga' },
};

/** Returns a number from 0 to 1 that is the same for the same `key` in every run. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

function createTicketType(server: TestServer, event: TestEvent, name: string, colour: string) {
  return getResponseData(
    server.organizer.client.POST('/organizer/events/{event_id}/ticket-types', {
      params: { path: { event_id: event.id } },
      body: { name, colour },
    }),
  );
}

function createGate(server: TestServer, event: TestEvent, name: string, ticketTypeIds: string[]) {
  return getResponseData(
    server.organizer.client.POST('/organizer/events/{event_id}/gates', {
      params: { path: { event_id: event.id } },
      body: { name, ticketTypeIds },
    }),
  );
}

function setGateTicketTypes(server: TestServer, event: TestEvent, ticketTypeIds: string[]) {
  return getResponseData(
    server.organizer.client.PATCH('/organizer/events/{event_id}/gates/{gate_id}', {
      params: { path: { event_id: event.id, gate_id: event.gates.north.id } },
      body: { ticketTypeIds },
    }),
  );
}

/** Admits `codes` on another device, in a wave that peaks midway through the arrival period. */
async function recordArrivals(
  server: TestServer,
  event: TestEvent,
  gateId: string,
  codes: string[],
) {
  const client = createClient<paths>({ baseUrl: server.url });
  const { code } = await event.createDevice(gateId);
  const { token } = await getResponseData(
    client.POST('/pair', { body: { code, label: 'South 1' } }),
  );
  const tickets = await server.query(
    'SELECT id, code FROM ticket WHERE event_id = $1 AND code = ANY($2)',
    [event.id, codes],
  );
  const scans = tickets.map(({ id: ticketId, code: rawCode }) => {
    const ageFraction = (hashToFraction(`a${rawCode}`) * hashToFraction(`b${rawCode}`)) ** 0.6;
    return {
      id: randomUUID(),
      gateId,
      ticketId,
      rawCode,
      result: 'VALID' as const,
      bypassReason: null,
      bypassNote: null,
      scannedAt: new Date(Date.now() - ageFraction * ARRIVAL_PERIOD_MS).toISOString(),
    };
  });
  const headers = { Authorization: `Bearer ${token}` };
  for (const batch of chunk(scans, UPLOAD_BATCH_SIZE)) {
    await getResponseData(client.POST('/scans/batch', { headers, body: { scans: batch } }));
  }
}

export async function createFestival(server: TestServer): Promise<TestEvent> {
  const startsAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  const event = await server.organizer.createEvent({ startsAt });
  const { general, vip } = event.ticketTypes;
  const weekend = await createTicketType(server, event, 'Weekend pass', '#A78BFA');
  const crew = await createTicketType(server, event, 'Crew', '#34D399');
  await setGateTicketTypes(server, event, [general.id, weekend.id]);
  const southGate = await createGate(server, event, 'South Gate', [general.id, weekend.id]);
  await createGate(server, event, 'Stage Door', [crew.id]);

  const profiles = [
    { ticketType: general, maxFraction: 0.62, arrivedRatio: 0.74 },
    { ticketType: weekend, maxFraction: 0.87, arrivedRatio: 0.63 },
    { ticketType: vip, maxFraction: 0.96, arrivedRatio: 0.48 },
    { ticketType: crew, maxFraction: 1, arrivedRatio: 0.93 },
  ];
  const attendees = range(TICKET_COUNT).map((index) => {
    const profile = profiles.find(({ maxFraction }) => index / TICKET_COUNT < maxFraction)!;
    const digest = createHash('sha256').update(String(index)).digest('hex');
    const ticket = {
      code: `HLF-${digest.slice(0, 12).toUpperCase()}`,
      ticketTypeId: profile.ticketType.id,
      holderName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    };
    return { ticket, hasArrived: hashToFraction(ticket.code) < profile.arrivedRatio };
  });
  await event.putTickets([
    ...attendees.map(({ ticket }) => ticket),
    FESTIVAL_TICKETS.valid,
    FESTIVAL_TICKETS.unused,
    FESTIVAL_TICKETS.used,
    { ...FESTIVAL_TICKETS.vip, ticketTypeId: vip.id },
    { ...FESTIVAL_TICKETS.void, ticketTypeId: weekend.id, status: 'void' },
  ]);
  await recordArrivals(server, event, southGate.id, [
    FESTIVAL_TICKETS.used.code,
    ...attendees.filter(({ hasArrived }) => hasArrived).map(({ ticket }) => ticket.code),
  ]);
  return event;
}
