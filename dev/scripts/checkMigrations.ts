import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from '../server/database';
import { createServerEnvironment, getDatabaseUrl } from '../server/environment';
import { getVenvExecutable, REPOSITORY_DIRECTORY } from '../server/paths';

/** Fails when the models differ from the schema that the migrations create. */
async function checkMigrations(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase(getDatabaseUrl());
  const { status } = spawnSync(getVenvExecutable('alembic'), ['check'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'backend'),
    env: { ...process.env, ...createServerEnvironment(databaseUrl) },
    stdio: 'inherit',
  });
  await dropDatabase(databaseUrl);
  process.exitCode = status ?? 1;
}

void checkMigrations();
