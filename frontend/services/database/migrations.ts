import type { SqlConnection } from '../../types/dependencies';
import { runInTransaction } from './transaction';

const INITIAL_SCHEMA = `
  CREATE TABLE pairing (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    document TEXT NOT NULL
  );

  CREATE TABLE tickets (
    search_text TEXT NOT NULL,
    id TEXT NOT NULL,
    code TEXT NOT NULL UNIQUE,
    ticket_type_id TEXT NOT NULL,
    holder_name TEXT,
    status TEXT NOT NULL,
    first_scan_at TEXT,
    first_scan_device_id TEXT,
    first_scan_device_label TEXT,
    updated_at TEXT NOT NULL
  );

  -- Rows are addressed by sequence. An index on the random id would cost each scan a page write.
  CREATE TABLE scans (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    gate_id TEXT NOT NULL,
    ticket_id TEXT,
    ticket_type_id TEXT,
    raw_code TEXT NOT NULL,
    result TEXT NOT NULL,
    bypass_reason TEXT,
    bypass_note TEXT,
    scanned_at TEXT NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'pending' CHECK (sync_state IN ('pending', 'synced', 'failed')),
    synced_at TEXT,
    sync_error TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX scans_by_result ON scans (result);
  CREATE INDEX pending_scans ON scans (synced_at, sequence) WHERE sync_state = 'pending';

  -- The scanner shows these counts after each scan. Counting rows would slow as the log grows.
  CREATE TABLE scan_counts (
    result TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    scan_count INTEGER NOT NULL,
    PRIMARY KEY (result, sync_state)
  ) WITHOUT ROWID;

  CREATE TRIGGER count_inserted_scan AFTER INSERT ON scans BEGIN
    INSERT INTO scan_counts VALUES (new.result, new.sync_state, 1)
      ON CONFLICT DO UPDATE SET scan_count = scan_count + 1;
  END;

  CREATE TRIGGER count_updated_scan AFTER UPDATE OF sync_state ON scans BEGIN
    UPDATE scan_counts SET scan_count = scan_count - 1
      WHERE result = old.result AND sync_state = old.sync_state;
    INSERT INTO scan_counts VALUES (new.result, new.sync_state, 1)
      ON CONFLICT DO UPDATE SET scan_count = scan_count + 1;
  END;
`;

/** Append only: `PRAGMA user_version` holds how many of these a database has applied. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database version ${appliedCount} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
