import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { createDatabaseIfMissing } from '../server/database';
import { getVenvExecutable } from '../server/paths';

const INSTALL_COMMAND =
  'python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.lock -e backend';

/** A missing prerequisite. The message is one line, and includes the fix. */
export class StartupError extends Error {}

export async function checkServerPackages(): Promise<void> {
  try {
    await promisify(execFile)(getVenvExecutable('python'), [
      '-c',
      'import faker, gateline, uvicorn',
    ]);
  } catch {
    throw new StartupError(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
}

/** `ports` maps the name of an environment variable to the port that it sets. */
export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new StartupError(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
    }
  }
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError('DATABASE_URL must have the form postgresql://user:password@host/name.');
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'no connection';
    throw new StartupError(
      `PostgreSQL at ${new URL(databaseUrl).host} is not usable (${reason}). Start it, for example with "docker compose up -d", or set DATABASE_URL.`,
    );
  }
}
