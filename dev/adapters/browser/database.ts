import { openDatabase } from '../../../frontend/services/platform/database';
import type { SqlConnection } from '../../../frontend/types/dependencies';
import type { ControlStore } from '../../preview/controls';

const WRITE_STATEMENT_PATTERN = /^\s*(CREATE|INSERT|UPDATE)\b/i;

function waitForControlChange(store: ControlStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Opens the phone's SQLite adapter, with the faults that `store` selects in SQLite's own words. */
export async function openBrowserDatabase(store: ControlStore): Promise<SqlConnection> {
  const connection = await openDatabase();

  async function injectFault(sql: string): Promise<void> {
    while (store.getState().databaseState === 'blocked') await waitForControlChange(store);
    const { databaseState, isStorageFull } = store.getState();
    // A transaction must still be able to end.
    if (databaseState === 'failing' && sql !== 'ROLLBACK') throw new Error('disk I/O error');
    if (isStorageFull && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
  }

  return {
    async execute(sql) {
      await injectFault(sql);
      await connection.execute(sql);
    },
    async run(sql, parameters) {
      await injectFault(sql);
      await connection.run(sql, parameters);
    },
    async query(sql, parameters) {
      await injectFault(sql);
      return connection.query(sql, parameters);
    },
  };
}
