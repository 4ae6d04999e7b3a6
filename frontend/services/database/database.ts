import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../../types/dependencies';
import { applyMigrations } from './migrations';
import { runInTransaction } from './transaction';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** A `high` operation runs before the `normal` ones that are still queued. */
const PRIORITIES = { normal: 0, high: 1 };
type Priority = keyof typeof PRIORITIES;

/** One SQLite connection behind one queue. An operation must not await the network. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and resolves once the commit is on disk. */
  write<Result>(operation: Operation<Result>, priority?: Priority): Promise<Result>;
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

// The cache grows to 32 MB at most, which holds the tickets of an event of 100,000.
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

/** Opens and migrates on first use. After a failure to do so, the next operation tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const queue = new Mutex();
  let connection: SqlConnection | null = null;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.execute(CONNECTION_PRAGMAS);
      await applyMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  async function enqueueOperation<Result>(
    operation: Operation<Result>,
    priority: Priority = 'normal',
  ): Promise<Result> {
    try {
      return await queue.runExclusive(
        async () => operation(await getConnection()),
        PRIORITIES[priority],
      );
    } catch (error) {
      if (!isDiskFullError(error)) throw error;
      throw new StorageFullError('SQLite reported a full disk', { cause: error });
    }
  }

  return {
    read: enqueueOperation,
    write: (operation, priority) =>
      enqueueOperation((current) => runInTransaction(current, operation), priority),
  };
}
