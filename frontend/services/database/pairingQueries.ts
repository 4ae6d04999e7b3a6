import type { SqlConnection } from '../../types/dependencies';
import type { Pairing } from '../../types/pairing';

export async function readPairing(connection: SqlConnection): Promise<Pairing | null> {
  const [row] = await connection.query<{ document: string }>('SELECT document FROM pairing', []);
  return row ? JSON.parse(row.document) : null;
}

export function writePairing(connection: SqlConnection, pairing: Pairing): Promise<void> {
  return connection.run('INSERT OR REPLACE INTO pairing VALUES (1, ?)', [JSON.stringify(pairing)]);
}

export function deleteEventData(connection: SqlConnection): Promise<void> {
  return connection.execute(`
    DELETE FROM pairing;
    DELETE FROM tickets;
    DELETE FROM scans;
    DELETE FROM scan_counts;
  `);
}

/** Until this runs, deleted rows stay readable in the database file and its write-ahead log. */
export function truncateWriteAheadLog(connection: SqlConnection): Promise<void> {
  return connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
