import type { Tone } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Ticket } from '../../../types/tickets';
import { formatCodeSuffix, formatRecentTime } from '../../../utils/formatting';
import { findSelectedGate } from '../../../utils/pairingState';
import {
  formatAdmittingGates,
  getFirstScanDeviceName,
  getTicketTypeName,
} from '../../../utils/ticketDisplay';

export interface TicketState {
  label: string;
  tone: Tone;
  /** Why Admit would refuse the ticket, or null when it would not. */
  refusal: string | null;
}

export interface TicketSummary {
  title: string;
  ticketTypeName: string;
  codeSuffix: string;
  state: TicketState;
}

/** Use comes before type, unlike in validation: that a holder is inside matters at every gate. */
function describeState(ticket: Ticket, pairing: Pairing, nowMs: number): TicketState {
  if (ticket.status === 'void') {
    return { label: 'Void', tone: 'neutral', refusal: 'This ticket was cancelled.' };
  }
  if (ticket.firstScanAt) {
    const time = formatRecentTime(ticket.firstScanAt, nowMs);
    const refusal = `First scanned at ${time} on ${getFirstScanDeviceName(pairing, ticket)}.`;
    return { label: `Used ${time}`, tone: 'danger', refusal };
  }
  const selectedGate = findSelectedGate(pairing);
  if (selectedGate && !selectedGate.ticketTypeIds.includes(ticket.ticketTypeId)) {
    const gateNames = formatAdmittingGates(pairing, ticket);
    const refusal = gateNames ? `This ticket is for ${gateNames}.` : 'No gate admits this type.';
    return { label: 'Other gate', tone: 'caution', refusal };
  }
  return { label: 'Not used', tone: 'success', refusal: null };
}

export function summarizeTicket(ticket: Ticket, pairing: Pairing, nowMs: number): TicketSummary {
  return {
    title: ticket.holderName || 'No name on ticket',
    ticketTypeName: getTicketTypeName(pairing, ticket.ticketTypeId),
    codeSuffix: formatCodeSuffix(ticket.code),
    state: describeState(ticket, pairing, nowMs),
  };
}
