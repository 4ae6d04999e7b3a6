import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import { Client, escapeIdentifier } from 'pg';

import { createServerEnvironment } from './environment';
import { getVenvExecutable } from './paths';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function generateTemporaryUrl(clusterUrl: string): string {
  return replaceDatabaseName(clusterUrl, `gateline_test_${randomBytes(6).toString('hex')}`);
}

/** Runs one statement on a connection of its own, so that no idle connection stays open. */
export async function queryDatabase<Row = Record<string, unknown>>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const name = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await queryDatabase(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING UTF8`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const name = getDatabaseName(databaseUrl);
  // DROP DATABASE WITH (FORCE) requires a superuser while autovacuum is running.
  await queryDatabase(
    maintenanceUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(getVenvExecutable('gateline'), ['migrate'], {
    env: { ...process.env, ...createServerEnvironment(databaseUrl) },
  });
}

/** Creates a migrated database with a unique name in the cluster of `clusterUrl`. */
export async function createTemporaryDatabase(clusterUrl: string): Promise<string> {
  const databaseUrl = generateTemporaryUrl(clusterUrl);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}

/** Copies the database at `templateUrl`, which must have no open connection, to a unique name. */
export async function copyDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = generateTemporaryUrl(templateUrl);
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const templateName = escapeIdentifier(getDatabaseName(templateUrl));
  await queryDatabase(
    replaceDatabaseName(templateUrl, MAINTENANCE_DATABASE_NAME),
    `CREATE DATABASE ${name} TEMPLATE ${templateName}`,
  );
  return databaseUrl;
}
