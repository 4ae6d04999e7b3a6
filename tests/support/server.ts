import {
  copyDatabase,
  createTemporaryDatabase,
  dropDatabase,
  queryDatabase,
} from '../../dev/server/database';
import { getDatabaseUrl } from '../../dev/server/environment';
import { createOrganizer, type Organizer } from './serverOrganizer';
import { type ApiProcess, type ApiProcessOptions, startApiProcess } from './serverProcess';

export interface TestServerOptions extends ApiProcessOptions {
  /** Names the PostgreSQL cluster to use. The database in this URL is left untouched. */
  clusterUrl?: string;
}

export interface TestServer extends ApiProcess {
  databaseUrl: string;
  organizer: Organizer;
  query<Row = Record<string, unknown>>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  /** Starts another API process on the same database. */
  addProcess(): Promise<ApiProcess>;
  /** Ends every process and drops the database. */
  stop(): Promise<void>;
}

/** Jest migrates a template once per run, because a copy is much faster than a migration. */
function createTestDatabase(clusterUrl: string | undefined): Promise<string> {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  return templateUrl && !clusterUrl
    ? copyDatabase(templateUrl)
    : createTemporaryDatabase(clusterUrl ?? getDatabaseUrl());
}

/** Starts the real API on a new, migrated database. */
export async function startTestServer({
  clusterUrl,
  ...processOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTestDatabase(clusterUrl);
  const apiProcesses: ApiProcess[] = [];

  async function addProcess(): Promise<ApiProcess> {
    const apiProcess = await startApiProcess(databaseUrl, processOptions);
    apiProcesses.push(apiProcess);
    return apiProcess;
  }

  async function stop(): Promise<void> {
    await Promise.all(apiProcesses.map((apiProcess) => apiProcess.kill()));
    await dropDatabase(databaseUrl);
  }

  try {
    const firstProcess = await addProcess();
    return {
      ...firstProcess,
      databaseUrl,
      organizer: createOrganizer(firstProcess.url),
      query: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
      addProcess,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
