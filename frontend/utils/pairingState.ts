import { SCANNING_GRACE_PERIOD_MS } from '../constants/timing';
import type { Gate, TicketType } from '../types/api';
import type { Pairing } from '../types/pairing';
import { parseTimestamp } from './timestamps';

/** Returns null when no gate is selected, or when the organizer has deleted the selected one. */
export function findSelectedGate(pairing: Pairing): Gate | null {
  return pairing.gates.find((gate) => gate.id === pairing.gateId) ?? null;
}

export function findTicketType(pairing: Pairing, ticketTypeId: string | null): TicketType | null {
  return pairing.ticketTypes.find((ticketType) => ticketType.id === ticketTypeId) ?? null;
}

export function listAdmittedTicketTypes(pairing: Pairing, gate: Gate): TicketType[] {
  return pairing.ticketTypes.filter((ticketType) => gate.ticketTypeIds.includes(ticketType.id));
}

/**
 * Returns the device time at which scanning stops. The device clock and the estimated server
 * clock must both have passed the grace period, so a fast device clock cannot close a gate.
 */
export function getScanningCloseTimeMs(pairing: Pairing): number {
  const closeTimeMs = parseTimestamp(pairing.event.endsAt) + SCANNING_GRACE_PERIOD_MS;
  return Math.max(closeTimeMs, closeTimeMs - pairing.serverOffsetMs);
}
