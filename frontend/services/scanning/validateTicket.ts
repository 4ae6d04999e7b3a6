import type { Gate, ScanResult } from '../../types/api';
import type { Ticket } from '../../types/tickets';
import { getEventIdPrefix } from '../../utils/ticketCodes';

/** Decides the result for `code`, given its `ticket` or null. The order of the checks is the rule. */
export function validateTicket(code: string, ticket: Ticket | null, gate: Gate): ScanResult {
  if (!ticket) {
    const eventId = getEventIdPrefix(code);
    return eventId !== null && eventId !== gate.eventId ? 'WRONG_EVENT' : 'NOT_FOUND';
  }
  if (ticket.status === 'void') return 'VOID';
  if (!gate.ticketTypeIds.includes(ticket.ticketTypeId)) return 'WRONG_TYPE';
  if (ticket.firstScanAt !== null) return 'ALREADY_USED';
  return 'VALID';
}
