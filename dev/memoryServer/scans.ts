import get from 'lodash/get';
import { z } from 'zod';

import type { ScanAcknowledgement, ScanBatchResponse, ScanUpload } from '../../frontend/types/api';
import type { DeviceRecord, EventState, ScanRecord } from './eventState';
import { scanSchema } from './requestSchemas';
import { resolveAdmissions } from './tickets';

type Rejection = ScanAcknowledgement & { status: 'rejected' };

function createRejection(id: string, error: string): Rejection {
  return { id, status: 'rejected', result: null, conflict: false, error };
}

function createAcknowledgement({ id, result, conflict }: ScanRecord): ScanAcknowledgement {
  return {
    id,
    status: 'stored',
    result: conflict ? 'ALREADY_USED' : result,
    conflict,
    error: null,
  };
}

/** A bypass of a code that was unknown to the phone counts for the ticket with that code. */
function findTicketId(state: EventState, scan: ScanUpload): string | null {
  if (scan.ticketId !== null || scan.result !== 'BYPASS_ADMITTED') return scan.ticketId;
  return state.tickets.get(scan.rawCode)?.id ?? null;
}

function storeScan(
  state: EventState,
  device: DeviceRecord,
  input: unknown,
): ScanRecord | Rejection {
  const { data: scan, error } = scanSchema.safeParse(input);
  if (error) return createRejection(String(get(input, 'id', '')), z.prettifyError(error));

  const storedScan = state.scans.get(scan.id);
  if (storedScan) return storedScan;

  const ticketId = findTicketId(state, scan);
  const ticket = [...state.tickets.values()].find(({ id }) => id === ticketId);
  if (ticketId !== null && !ticket) {
    return createRejection(scan.id, 'ticketId is not a ticket of this event');
  }

  const record: ScanRecord = { ...scan, ticketId, device, conflict: false };
  state.scans.set(scan.id, record);
  if (ticket) resolveAdmissions(state, ticket);
  return record;
}

export function storeScans(
  state: EventState,
  device: DeviceRecord,
  inputs: unknown[],
): ScanBatchResponse {
  // Acknowledged only after all are stored, because a later scan can flag an earlier one.
  const outcomes = inputs.map((input) => storeScan(state, device, input));
  const ticketIds = outcomes.map((outcome) => ('status' in outcome ? null : outcome.ticketId));
  return {
    results: outcomes.map((outcome) =>
      'status' in outcome ? outcome : createAcknowledgement(outcome),
    ),
    tickets: [...state.tickets.values()].filter(({ id }) => ticketIds.includes(id)),
  };
}
