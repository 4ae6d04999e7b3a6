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

/** A bypass without a ticketId, or a scan with an unknown one, is matched by its code. */
function findTicket(state: EventState, scan: ScanUpload) {
  if (scan.ticketId === null && scan.result !== 'BYPASS_ADMITTED') return undefined;
  const ticket = [...state.tickets.values()].find(({ id }) => id === scan.ticketId);
  return ticket ?? state.tickets.get(scan.rawCode);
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

  const ticket = findTicket(state, scan);
  if (scan.ticketId !== null && !ticket) {
    return createRejection(scan.id, 'The event has no such ticketId or rawCode');
  }

  const record: ScanRecord = { ...scan, ticketId: ticket?.id ?? null, device, conflict: false };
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
