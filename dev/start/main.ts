import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';

import { DEMO_SUMMARY_PATH, type DemoSummary, demoSummarySchema } from '../demo/summary';
import { migrateDatabase } from '../server/database';
import { createServerEnvironment, getDatabaseUrl } from '../server/environment';
import { DEV_DIRECTORY, getVenvExecutable, REPOSITORY_DIRECTORY } from '../server/paths';
import { getAddresses, PORTS, PREVIEW_URL } from './addresses';
import { checkPortsAreFree, checkServerPackages, prepareDatabase, StartupError } from './checks';
import {
  createApiCommand,
  createMetroCommand,
  createPreviewCommand,
  createWorkerCommand,
  runCommands,
} from './commands';
import { formatInstructions } from './instructions';

async function seedDemoEvent(environment: Record<string, string>): Promise<DemoSummary> {
  await promisify(execFile)(getVenvExecutable('python'), ['-m', 'dev.demo.seed'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const summary = await readFile(path.join(DEV_DIRECTORY, 'public', DEMO_SUMMARY_PATH), 'utf8');
  return demoSummarySchema.parse(JSON.parse(summary));
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const addresses = getAddresses(values.lan);
  const databaseUrl = getDatabaseUrl();
  const environment = {
    ...createServerEnvironment(databaseUrl),
    PUBLIC_URL: addresses.apiUrl,
    CORS_ORIGINS: PREVIEW_URL,
  };

  await checkServerPackages();
  await checkPortsAreFree(PORTS);
  await prepareDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  console.log(formatInstructions(addresses, await seedDemoEvent(environment)));

  await runCommands([
    createApiCommand(addresses, environment),
    createMetroCommand(addresses),
    createPreviewCommand(addresses.apiUrl),
    ...(process.env.REDIS_URL ? [createWorkerCommand(environment)] : []),
  ]);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
