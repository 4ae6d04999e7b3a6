import { openDatabase } from '../../../frontend/services/platform/database';
import type { SqlConnection } from '../../../frontend/types/dependencies';
import type { ControlStore } from '../../preview/controls';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE)\b/i;

/** Opens the phone's SQLite adapter. While `isStorageFull` is true, writes fail as SQLite's do. */
export async function openBrowserDatabase(store: ControlStore): Promise<SqlConnection> {
  const connection = await openDatabase();

  function checkStorage(sql: string): void {
    if (store.getState().isStorageFull && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
  }

  return {
    execute: connection.execute,
    async run(sql, parameters) {
      checkStorage(sql);
      await connection.run(sql, parameters);
    },
    async query(sql, parameters) {
      checkStorage(sql);
      return connection.query(sql, parameters);
    },
  };
}
