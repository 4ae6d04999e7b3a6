import sumBy from 'lodash/sumBy';

import type { SqlConnection } from '../../types/dependencies';
import type { Attendance, Ticket } from '../../types/tickets';

const SELECT_TICKETS = `
  SELECT id, code, ticket_type_id AS ticketTypeId, holder_name AS holderName, status,
    first_scan_at AS firstScanAt, first_scan_device_id AS firstScanDeviceId,
    first_scan_device_label AS firstScanDeviceLabel, updated_at AS updatedAt
  FROM tickets`;

export async function findTicketByCode(
  connection: SqlConnection,
  code: string,
): Promise<Ticket | null> {
  const [ticket] = await connection.query<Ticket>(`${SELECT_TICKETS} WHERE code = ?`, [code]);
  return ticket ?? null;
}

/** Returns up to `limit` tickets whose folded name or code contains each of `terms`. */
export function findTicketsByTerms(
  connection: SqlConnection,
  terms: string[],
  limit: number,
): Promise<Ticket[]> {
  const condition = terms.map(() => 'instr(search_text, ?)').join(' AND ');
  return connection.query(`${SELECT_TICKETS} WHERE ${condition} LIMIT ?`, [...terms, limit]);
}

export async function countTickets(connection: SqlConnection): Promise<number> {
  // Tickets are only ever deleted all at once, so the highest rowid is the count, with no scan.
  const [row] = await connection.query<{ ticketCount: number | null }>(
    'SELECT max(rowid) AS ticketCount FROM tickets',
    [],
  );
  return row?.ticketCount ?? 0;
}

export async function readAttendance(connection: SqlConnection): Promise<Attendance> {
  const byTicketType = await connection.query<Attendance['byTicketType'][number]>(
    `SELECT ticket_type_id AS ticketTypeId, count(*) AS ticketCount,
       count(first_scan_at) AS checkedInCount
     FROM tickets WHERE status = 'valid' GROUP BY ticket_type_id`,
    [],
  );
  const arrivalsByMinute = await connection.query<Attendance['arrivalsByMinute'][number]>(
    `SELECT substr(first_scan_at, 1, 16) || ':00.000000Z' AS minute, count(*) AS arrivalCount
     FROM tickets WHERE status = 'valid' AND first_scan_at IS NOT NULL
     GROUP BY minute ORDER BY minute`,
    [],
  );
  return {
    ticketCount: sumBy(byTicketType, 'ticketCount'),
    checkedInCount: sumBy(byTicketType, 'checkedInCount'),
    byTicketType,
    arrivalsByMinute,
  };
}
