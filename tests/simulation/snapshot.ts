import { openNodeDatabase } from '../../dev/adapters/node/sqlite';
import type { TestServer } from '../support/server';
import type { SimulatedDevice } from './simulatedDevice';
import type { ServerScan, Snapshot, TicketState } from './types';

const formatTimestampSql = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;

const TICKET_COLUMNS = `code, ticket_type_id AS "ticketTypeId", holder_name AS "holderName", status,
  first_scan_device_id AS "firstScanDeviceId"`;

async function readDeviceTickets({ databasePath }: SimulatedDevice) {
  const connection = openNodeDatabase(databasePath);
  try {
    return await connection.query<TicketState>(
      `SELECT ${TICKET_COLUMNS}, first_scan_at AS "firstScanAt" FROM tickets`,
      [],
    );
  } finally {
    connection.close();
  }
}

/** Reads PostgreSQL and each SQLite file directly, past the API and the app's services. */
export async function readSnapshot(
  server: TestServer,
  devices: SimulatedDevice[],
): Promise<Snapshot> {
  const serverScans = await server.query<ServerScan>(
    `SELECT id, device_id AS "deviceId", raw_code AS "rawCode", device_result AS "deviceResult",
       result, conflict, ${formatTimestampSql('scanned_at')} AS "scannedAt"
     FROM scan`,
  );
  const serverTickets = await server.query<TicketState>(
    `SELECT ${TICKET_COLUMNS}, ${formatTimestampSql('first_scan_at')} AS "firstScanAt" FROM ticket`,
  );
  const ticketsByDeviceId = new Map<string, TicketState[]>();
  for (const device of devices) ticketsByDeviceId.set(device.id, await readDeviceTickets(device));
  return { serverScans, serverTickets, ticketsByDeviceId };
}
