import { spawnSync } from 'node:child_process';

import { createTemporaryDatabase, dropDatabase } from '../server/database';
import { createServerEnvironment, getDatabaseUrl } from '../server/environment';
import { BACKEND_DIRECTORY, getVenvExecutable } from '../server/paths';

/** Fails when the models differ from the schema that the migrations create. */
async function checkMigrations(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase(getDatabaseUrl());
  const { status } = spawnSync(getVenvExecutable('alembic'), ['check'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...createServerEnvironment(databaseUrl) },
    stdio: 'inherit',
  });
  await dropDatabase(databaseUrl);
  process.exitCode = status ?? 1;
}

void checkMigrations();
