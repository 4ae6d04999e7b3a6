import Database from 'libsql';
import memoize from 'lodash/memoize';

import type { SqlConnection, SqlValue } from '../../../frontend/types/dependencies';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

/** Opens a real SQLite database at `path`, which may be `:memory:`. */
export function openNodeDatabase(path: string): NodeSqlConnection {
  const database = new Database(path);
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  let isOpen = true;

  // libsql keeps a connection usable for as long as one of its statements is referenced.
  function getStatement(sql: string): ReturnType<typeof prepareStatement> {
    if (!isOpen) throw new Error('The SQLite connection is closed');
    return prepareStatement(sql);
  }

  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, parameters) {
      getStatement(sql).run(parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[]) {
      // SQLite rows are untyped: the caller states the columns that its query selects.
      return getStatement(sql).all(parameters) as Row[];
    },
    close() {
      if (database.inTransaction) database.exec('ROLLBACK');
      isOpen = false;
      database.close();
    },
  };
}
