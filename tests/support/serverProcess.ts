import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { createServerEnvironment } from '../../dev/server/environment';
import { getVenvExecutable } from '../../dev/server/paths';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 600;

export interface ApiProcessOptions {
  /** Server settings that add to the development defaults or replace them. */
  environment?: Record<string, string>;
  /** Further command-line arguments for uvicorn. */
  uvicornArguments?: string[];
}

export interface ApiProcess {
  url: string;
  /** Returns everything that the process has written to stdout and stderr. */
  getLog(): string;
  /** Ends the process with SIGKILL, as a crash would. */
  kill(): Promise<void>;
  /** Kills the process if it is running, and starts it again on the same port. */
  restart(): Promise<void>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts uvicorn on a free loopback port and resolves once it answers. */
export async function startApiProcess(
  databaseUrl: string,
  { environment = {}, uvicornArguments = [] }: ApiProcessOptions = {},
): Promise<ApiProcess> {
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  let log = '';
  let child: ChildProcess;

  async function kill(): Promise<void> {
    if (!isRunning(child)) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function start(): Promise<void> {
    child = spawn(
      getVenvExecutable('uvicorn'),
      ['gateline.main:app', '--host', HOST, '--port', String(port), ...uvicornArguments],
      { env: { ...process.env, ...createServerEnvironment(databaseUrl), ...environment } },
    );
    child.stdout?.on('data', (chunk) => (log += chunk));
    child.stderr?.on('data', (chunk) => (log += chunk));
    await once(child, 'spawn');

    for (let pollCount = 0; pollCount < MAX_POLL_COUNT && isRunning(child); pollCount++) {
      if (await isHealthy(url)) return;
      await sleep(POLL_INTERVAL_MS);
    }
    await kill();
    throw new Error(`The API did not start at ${url}:\n${log}`);
  }

  await start();
  return { url, getLog: () => log, kill, restart: () => kill().then(start) };
}
