import keyBy from 'lodash/keyBy';

import { UPLOAD_BATCH_SIZE, UPLOAD_MAX_FAILURE_COUNT } from '../../constants/limits';
import type { ScanAcknowledgement, ScanUpload } from '../../types/api';
import type { SqlConnection } from '../../types/dependencies';

export type PendingScan = ScanUpload & { sequence: number };

const REQUEUE_SCANS = `
  UPDATE scans SET sync_state = 'pending', failure_count = 0, sync_error = NULL`;

/** Returns the oldest pending scans. Those never acknowledged precede those that are sent again. */
export function readPendingBatch(connection: SqlConnection): Promise<PendingScan[]> {
  return connection.query(
    `SELECT sequence, id, gate_id AS gateId, ticket_id AS ticketId, raw_code AS rawCode, result,
       bypass_reason AS bypassReason, bypass_note AS bypassNote, scanned_at AS scannedAt
     FROM scans WHERE sync_state = 'pending'
     ORDER BY synced_at NULLS FIRST, sequence LIMIT ${UPLOAD_BATCH_SIZE}`,
    [],
  );
}

export function saveAcknowledgements(
  connection: SqlConnection,
  scans: PendingScan[],
  acknowledgements: ScanAcknowledgement[],
  syncedAt: string,
): Promise<void> {
  const acknowledgementsById = keyBy(acknowledgements, 'id');
  const rows = scans.map(({ id, sequence }) => ({ ...acknowledgementsById[id], sequence }));
  return connection.run(
    `UPDATE scans
     SET sync_state = iif(value ->> 'status' = 'stored', 'synced', 'failed'),
       synced_at = iif(value ->> 'status' = 'stored', ?, NULL),
       sync_error = value ->> 'error'
     FROM json_each(?) WHERE sequence = value ->> 'sequence'`,
    [syncedAt, JSON.stringify(rows)],
  );
}

export function countUploadFailure(connection: SqlConnection, scans: PendingScan[]): Promise<void> {
  return connection.run(
    `UPDATE scans
     SET failure_count = failure_count + 1,
       sync_state = iif(failure_count + 1 >= ${UPLOAD_MAX_FAILURE_COUNT}, 'failed', 'pending')
     WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(scans.map((scan) => scan.sequence))],
  );
}

export function requeueFailedScans(connection: SqlConnection): Promise<void> {
  return connection.execute(`${REQUEUE_SCANS} WHERE sync_state = 'failed'`);
}

export function requeueAllScans(connection: SqlConnection): Promise<void> {
  return connection.execute(REQUEUE_SCANS);
}
