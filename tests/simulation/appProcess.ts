import { createNodeDependencies } from '../../dev/adapters/node/dependencies';
import { openNodeDatabase } from '../../dev/adapters/node/sqlite';
import { createServices } from '../../frontend/services/createServices';
import type { Clock, KeyValueStorage, SqlConnection } from '../../frontend/types/dependencies';
import type { FaultyNetwork } from './faultyNetwork';

/** The parts of a phone that outlive a process. */
export interface Hardware {
  databasePath: string;
  secureStorage: KeyValueStorage;
  network: FaultyNetwork;
  getTime(): number;
  reportError(error: unknown): void;
}

export class ProcessKilledError extends Error {}

export type AppProcess = Awaited<ReturnType<typeof startAppProcess>>;

/**
 * Runs the app's real services with automatic sync. Killing the process discards its open
 * transaction, connections and timers, and each later statement or request of its code throws.
 */
export async function startAppProcess(hardware: Hardware) {
  const { network } = hardware;
  const database = openNodeDatabase(hardware.databasePath);
  const timers = new Set<NodeJS.Timeout>();
  let remainingStatementCount = Infinity;
  let isAlive = true;

  function kill() {
    if (!isAlive) return;
    isAlive = false;
    database.close();
    network.closeConnections();
    timers.forEach(clearTimeout);
    stopSync();
  }

  function assertAlive() {
    if (!isAlive) throw new ProcessKilledError('The app process has been killed');
  }

  async function runStatement<Result>(statement: () => Promise<Result>) {
    if (remainingStatementCount === 0) kill();
    remainingStatementCount -= 1;
    assertAlive();
    return statement();
  }

  const connection: SqlConnection = {
    execute: (sql) => runStatement(() => database.execute(sql)),
    run: (sql, parameters) => runStatement(() => database.run(sql, parameters)),
    query: (sql, parameters) => runStatement(() => database.query(sql, parameters)),
  };

  const clock: Clock = {
    now: hardware.getTime,
    setTimeout(callback, delayMs) {
      if (!isAlive) return () => {};
      const timer = setTimeout(callback, delayMs);
      timers.add(timer);
      return () => {
        clearTimeout(timer);
        timers.delete(timer);
      };
    },
  };

  const services = createServices(
    createNodeDependencies({
      openDatabase: async () => connection,
      async fetch(request, init) {
        assertAlive();
        return network.fetch(request, init);
      },
      clock,
      connectivity: network.connectivity,
      secureStorage: hardware.secureStorage,
      errorReporter: { reportError: (error) => isAlive && hardware.reportError(error) },
    }),
  );
  const stopSync = await services.sync.startSync();

  return {
    services,
    kill,
    killAfterStatements(statementCount: number) {
      remainingStatementCount = statementCount;
    },
  };
}
