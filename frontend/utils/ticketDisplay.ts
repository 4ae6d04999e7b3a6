import type { Pairing } from '../types/pairing';
import type { Ticket } from '../types/tickets';
import { formatNames } from './formatting';
import { findTicketType } from './pairingState';

export function getTicketTypeName(pairing: Pairing, ticketTypeId: string): string {
  return findTicketType(pairing, ticketTypeId)?.name ?? 'Unknown ticket type';
}

/** Returns, for example, "North Gate or South Gate". It is empty when no gate admits `ticket`. */
export function formatAdmittingGates(pairing: Pairing, ticket: Ticket): string {
  const gateNames = pairing.gates
    .filter((gate) => gate.ticketTypeIds.includes(ticket.ticketTypeId))
    .map((gate) => gate.name);
  return formatNames(gateNames, 'or');
}

export function getFirstScanDeviceName(pairing: Pairing, ticket: Ticket): string {
  if (ticket.firstScanDeviceId === pairing.deviceId) return 'this device';
  return ticket.firstScanDeviceLabel ?? 'another device';
}

export function getTicketListUpdateTime(pairing: Pairing): string | null {
  return pairing.lastDeltaSyncAt ?? pairing.lastFullSyncAt;
}
