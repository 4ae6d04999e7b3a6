import sumBy from 'lodash/sumBy';

import { SCAN_LOG_PAGE_SIZE } from '../../constants/limits';
import type { ScanResult } from '../../types/api';
import type { SqlConnection } from '../../types/dependencies';
import type { Pairing } from '../../types/pairing';
import type {
  Scan,
  ScanCounts,
  ScanLogPage,
  ScanLogQuery,
  StoredScan,
  SyncState,
} from '../../types/scans';
import { isAdmission } from '../../utils/scanResults';

interface ScanCountRow {
  result: ScanResult;
  syncState: SyncState;
  scanCount: number;
}

export function insertScan(connection: SqlConnection, pairing: Pairing, scan: Scan): Promise<void> {
  return connection.run(
    `INSERT INTO scans (id, event_id, device_id, gate_id, ticket_id, ticket_type_id, raw_code,
       result, bypass_reason, bypass_note, scanned_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      scan.id,
      pairing.event.id,
      pairing.deviceId,
      scan.gateId,
      scan.ticketId,
      scan.ticketTypeId,
      scan.rawCode,
      scan.result,
      scan.bypassReason,
      scan.bypassNote,
      scan.scannedAt,
    ],
  );
}

export async function readScanCounts(connection: SqlConnection): Promise<ScanCounts> {
  const rows = await connection.query<ScanCountRow>(
    'SELECT result, sync_state AS syncState, scan_count AS scanCount FROM scan_counts',
    [],
  );
  const countScans = (predicate: (row: ScanCountRow) => boolean): number =>
    sumBy(rows.filter(predicate), 'scanCount');

  return {
    totalCount: sumBy(rows, 'scanCount'),
    admittedCount: countScans((row) => isAdmission(row.result)),
    pendingCount: countScans((row) => row.syncState === 'pending'),
    failedCount: countScans((row) => row.syncState === 'failed'),
    syncedCount: countScans((row) => row.syncState === 'synced'),
    unsyncedCount: countScans((row) => row.syncState !== 'synced'),
  };
}

export async function readScanLogPage(
  connection: SqlConnection,
  { result, beforeSequence = Number.MAX_SAFE_INTEGER }: ScanLogQuery,
): Promise<ScanLogPage> {
  const scans = await connection.query<StoredScan>(
    `SELECT sequence, id, gate_id AS gateId, ticket_id AS ticketId, ticket_type_id AS ticketTypeId,
       raw_code AS rawCode, result, bypass_reason AS bypassReason, bypass_note AS bypassNote,
       scanned_at AS scannedAt, sync_state AS syncState, sync_error AS syncError
     FROM scans WHERE sequence < ? ${result ? 'AND result = ?' : ''}
     ORDER BY sequence DESC LIMIT ${SCAN_LOG_PAGE_SIZE + 1}`,
    result ? [beforeSequence, result] : [beforeSequence],
  );
  return { scans: scans.slice(0, SCAN_LOG_PAGE_SIZE), hasMore: scans.length > SCAN_LOG_PAGE_SIZE };
}
