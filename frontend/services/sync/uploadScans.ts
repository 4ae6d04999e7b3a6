import omit from 'lodash/omit';

import type { ScanBatchResponse } from '../../types/api';
import { formatTimestamp } from '../../utils/timestamps';
import { mergeServerTickets } from '../database/ticketWrites';
import {
  countUploadFailure,
  type PendingScan,
  readPendingBatch,
  saveAcknowledgements,
} from '../database/uploadQueue';
import { updatePairing, writeForPairing } from '../pairing/pairingRepository';
import type { DeviceSession, SyncContext } from './deviceSession';

async function sendBatch(
  context: SyncContext,
  { pairing, api }: DeviceSession,
  scans: PendingScan[],
): Promise<ScanBatchResponse> {
  // Attempts on a network that is known to be dead do not count, or hours on it would fail scans.
  const wasOnline = context.statusTracker.getStatus().isOnline;
  try {
    return await api.uploadScans(scans.map((scan) => omit(scan, 'sequence')));
  } catch (error) {
    if (wasOnline) {
      await writeForPairing(context, pairing.id, (connection) =>
        countUploadFailure(connection, scans),
      );
      context.events.emit('scansUpdated');
    }
    throw error;
  }
}

/** Uploads the oldest pending scans. Returns false when there are none. */
async function uploadBatch(context: SyncContext, session: DeviceSession): Promise<boolean> {
  const scans = await writeForPairing(context, session.pairing.id, readPendingBatch);
  if (!scans?.length) return false;

  context.statusTracker.updateStatus({ isUploading: true });
  const { results, tickets } = await sendBatch(context, session, scans);
  await updatePairing(context, session.pairing.id, async (connection, pairing) => {
    const lastUploadAt = formatTimestamp(context.clock.now());
    await saveAcknowledgements(connection, scans, results, lastUploadAt);
    await mergeServerTickets(connection, pairing, tickets);
    return { lastUploadAt };
  });
  context.events.emit('scansUpdated');
  if (tickets.length > 0) context.events.emit('ticketsReceived');
  return true;
}

/** Uploads batch after batch until no scan is pending, and rejects at the first failure. */
export async function uploadScans(context: SyncContext): Promise<void> {
  try {
    await context.runWithSession(async (session) => {
      let hasUploaded = true;
      while (hasUploaded) hasUploaded = await uploadBatch(context, session);
    });
  } finally {
    context.statusTracker.updateStatus({ isUploading: false });
  }
}
