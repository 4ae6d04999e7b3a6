import type { SqlConnection } from '../../types/dependencies';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a failed ROLLBACK would hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
