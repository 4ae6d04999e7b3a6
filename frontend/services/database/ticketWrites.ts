import type { ServerTicket } from '../../types/api';
import type { SqlConnection } from '../../types/dependencies';
import type { Pairing } from '../../types/pairing';
import { foldSearchText } from '../../utils/text';

// A server row can arrive before this device's admission has been uploaded.
const KEEPS_LOCAL_ADMISSION = `(
  first_scan_at IS NOT NULL
  AND (excluded.first_scan_at IS NULL OR first_scan_at < excluded.first_scan_at)
)`;

// `WHERE true` stops SQLite from parsing ON CONFLICT as a join condition.
const UPSERT_TICKETS = `
  INSERT INTO tickets (search_text, id, code, ticket_type_id, holder_name, status,
    first_scan_at, first_scan_device_id, first_scan_device_label, updated_at)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
    value ->> 6, value ->> 7, value ->> 8, value ->> 9
  FROM json_each(?) WHERE true
  ON CONFLICT (code) DO UPDATE SET
    search_text = excluded.search_text,
    id = excluded.id,
    ticket_type_id = excluded.ticket_type_id,
    holder_name = excluded.holder_name,
    status = excluded.status,
    first_scan_at = iif(${KEEPS_LOCAL_ADMISSION}, first_scan_at, excluded.first_scan_at),
    first_scan_device_id =
      iif(${KEEPS_LOCAL_ADMISSION}, first_scan_device_id, excluded.first_scan_device_id),
    first_scan_device_label =
      iif(${KEEPS_LOCAL_ADMISSION}, first_scan_device_label, excluded.first_scan_device_label),
    updated_at = excluded.updated_at
  WHERE excluded.updated_at > tickets.updated_at`;

const APPLY_UNKNOWN_CODE_BYPASSES = `
  UPDATE tickets
  SET first_scan_at = bypass.scanned_at, first_scan_device_id = bypass.device_id,
    first_scan_device_label = ?
  FROM (
    SELECT raw_code, device_id, min(scanned_at) AS scanned_at
    FROM scans WHERE result = 'BYPASS_ADMITTED' AND ticket_id IS NULL GROUP BY raw_code
  ) AS bypass
  WHERE code = bypass.raw_code AND (first_scan_at IS NULL OR bypass.scanned_at < first_scan_at)`;

/**
 * Stores server rows that are newer than the local ones. The earlier admission always stays, and
 * a bypass of a code that was unknown at the time counts for the ticket that now has that code.
 */
export async function mergeServerTickets(
  connection: SqlConnection,
  pairing: Pairing,
  tickets: ServerTicket[],
): Promise<void> {
  if (tickets.length === 0) return;
  const rows = tickets.map((ticket) => [
    foldSearchText(`${ticket.holderName ?? ''} ${ticket.code}`),
    ticket.id,
    ticket.code,
    ticket.ticketTypeId,
    ticket.holderName,
    ticket.status,
    ticket.firstScanAt,
    ticket.firstScanDeviceId,
    ticket.firstScanDeviceLabel,
    ticket.updatedAt,
  ]);
  await connection.run(UPSERT_TICKETS, [JSON.stringify(rows)]);
  await connection.run(APPLY_UNKNOWN_CODE_BYPASSES, [pairing.deviceLabel]);
}

export function markTicketUsed(
  connection: SqlConnection,
  pairing: Pairing,
  code: string,
  scannedAt: string,
): Promise<void> {
  return connection.run(
    `UPDATE tickets SET first_scan_at = ?, first_scan_device_id = ?, first_scan_device_label = ?
     WHERE code = ? AND (first_scan_at IS NULL OR first_scan_at > ?)`,
    [scannedAt, pairing.deviceId, pairing.deviceLabel, code, scannedAt],
  );
}
