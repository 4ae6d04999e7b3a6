import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { ServerTicket, TicketPage } from '../../frontend/types/api';
import { isAdmission } from '../../frontend/utils/scanResults';
import { formatTimestamp, parseTimestamp } from '../../frontend/utils/timestamps';
import type { EventState } from './eventState';

const PAGE_SIZE = 500;

export type TicketFields = Pick<ServerTicket, 'code' | 'ticketTypeId' | 'holderName' | 'status'>;

/** Gives a changed ticket an `updatedAt` later than all others, and publishes it. */
function storeTicket(state: EventState, ticket: ServerTicket): void {
  if (isEqual(ticket, state.tickets.get(ticket.code))) return;
  state.latestChangeMs = Math.max(Date.now(), state.latestChangeMs + 1);
  const storedTicket = { ...ticket, updatedAt: formatTimestamp(state.latestChangeMs) };
  state.tickets.delete(ticket.code);
  state.tickets.set(ticket.code, storedTicket);
  state.changes.emit('ticketChanged', storedTicket);
}

/** The conflict rule: the earliest admission marks the ticket, and each later VALID is flagged. */
export function resolveAdmissions(state: EventState, ticket: ServerTicket): void {
  const admissions = [...state.scans.values()].filter(
    (scan) => scan.ticketId === ticket.id && isAdmission(scan.result),
  );
  const [firstAdmission, ...laterAdmissions] = sortBy(admissions, 'scannedAt', 'id');
  for (const scan of laterAdmissions) scan.conflict = scan.result === 'VALID';

  storeTicket(state, {
    ...ticket,
    firstScanAt: firstAdmission?.scannedAt ?? null,
    firstScanDeviceId: firstAdmission?.device.id ?? null,
    firstScanDeviceLabel: firstAdmission?.device.label ?? null,
  });
}

/** Creates or updates the ticket with `fields.code`. Earlier bypasses of that code count for it. */
export function saveTicket(state: EventState, fields: TicketFields): void {
  const ticket: ServerTicket = {
    id: `tkt_${state.tickets.size + 1}`,
    eventId: state.event.id,
    firstScanAt: null,
    firstScanDeviceId: null,
    firstScanDeviceLabel: null,
    updatedAt: '',
    ...state.tickets.get(fields.code),
    ...fields,
  };
  for (const scan of state.scans.values()) {
    const isBypassOfCode = scan.result === 'BYPASS_ADMITTED' && scan.rawCode === ticket.code;
    if (isBypassOfCode) scan.ticketId ??= ticket.id;
  }
  resolveAdmissions(state, ticket);
}

export function getTicketPage(state: EventState, updatedAfterMs: number): TicketPage {
  const changedTickets = [...state.tickets.values()].filter(
    (ticket) => parseTimestamp(ticket.updatedAt) > updatedAfterMs,
  );
  const tickets = changedTickets.slice(0, PAGE_SIZE);
  const lastTicket = tickets.at(-1);
  return {
    event: state.event,
    gates: state.gates,
    ticketTypes: state.ticketTypes,
    tickets,
    ticketCount: state.tickets.size,
    nextCursor: String(lastTicket ? parseTimestamp(lastTicket.updatedAt) : updatedAfterMs),
    hasMore: changedTickets.length > PAGE_SIZE,
  };
}
