import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../types/dependencies';

const DATABASE_NAME = 'gateline.db';

/** Call this once per process: on Android, two opens share a handle that either can close. */
export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
