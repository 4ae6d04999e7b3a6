import { openNodeDatabase } from '../../dev/adapters/node/sqlite';
import { createDatabase } from '../../frontend/services/database/database';
import { applyMigrations, MIGRATIONS } from '../../frontend/services/database/migrations';
import { createTestDevice } from '../support/testDevice';

describe('migrations', () => {
  const CREATE_TABLE = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')";

  it('applies only the migrations that a database lacks', async () => {
    const connection = openNodeDatabase(':memory:');
    await applyMigrations(connection, [CREATE_TABLE]);

    await applyMigrations(connection, [CREATE_TABLE, 'ALTER TABLE notes ADD author']);

    expect(await connection.query('SELECT * FROM notes', [])).toEqual([
      { text: 'kept', author: null },
    ]);
  });

  it('rolls a failed migration back whole', async () => {
    const connection = openNodeDatabase(':memory:');

    const migration = applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID']);

    await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await connection.query('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
  });

  it('refuses a database from a later version', async () => {
    const connection = openNodeDatabase(':memory:');
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await expect(applyMigrations(connection)).rejects.toThrow('newer than the supported version');
  });
});

describe('connection', () => {
  it('uses a write-ahead log with full synchronization', async () => {
    const device = createTestDevice('http://localhost');

    await device.startApp();

    expect(
      await device.connection.query('SELECT * FROM pragma_journal_mode, pragma_synchronous', []),
    ).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  });

  it('opens again after a failure to open', async () => {
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('unable to open database file'))
      .mockResolvedValue(openNodeDatabase(':memory:'));
    const database = createDatabase(openConnection);
    await expect(database.read(async () => 'result')).rejects.toThrow('unable to open');

    expect(await database.read(async () => 'result')).toBe('result');
  });
});

describe('queue', () => {
  it('runs high-priority writes in order, before the writes that are still queued', async () => {
    const database = createDatabase(async () => openNodeDatabase(':memory:'));
    const names: string[] = [];

    await Promise.all([
      database.write(async () => names.push('in progress')),
      database.write(async () => names.push('queued')),
      database.write(async () => names.push('first scan'), 'high'),
      database.write(async () => names.push('second scan'), 'high'),
    ]);

    expect(names).toEqual(['in progress', 'first scan', 'second scan', 'queued']);
  });
});
