import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'libsql';

let databaseDirectory;

/** Opens a real SQLite file. Each test file has a directory of its own. */
export const openDatabaseAsync = jest.fn(async (databaseName) => {
  databaseDirectory ??= mkdtempSync(path.join(tmpdir(), 'gateline-sqlite-'));
  const database = new Database(path.join(databaseDirectory, databaseName));
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(parameters),
  };
});

export function deleteDatabases() {
  if (databaseDirectory) rmSync(databaseDirectory, { recursive: true });
}
