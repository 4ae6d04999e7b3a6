import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { EXPO_ENVIRONMENT } from '../server/expo';
import { BACKEND_DIRECTORY, DEV_DIRECTORY, FRONTEND_DIRECTORY } from '../server/paths';
import { type Addresses, PORTS } from './addresses';

type Environment = Record<string, string>;

export function createApiCommand(addresses: Addresses, env: Environment): ConcurrentlyCommandInput {
  return {
    name: 'api',
    cwd: BACKEND_DIRECTORY,
    command: `.venv/bin/uvicorn gateline.main:app --host ${addresses.listenHost} --port ${PORTS.API_PORT} --reload --reload-dir gateline --timeout-graceful-shutdown 2 --log-level warning`,
    env,
  };
}

export function createWorkerCommand(env: Environment): ConcurrentlyCommandInput {
  return {
    name: 'worker',
    cwd: BACKEND_DIRECTORY,
    command: '.venv/bin/celery --quiet -A gateline.worker worker --beat --concurrency 1',
    env,
  };
}

/** Serves the app's JavaScript to a development build on a phone or simulator. */
export function createMetroCommand(addresses: Addresses): ConcurrentlyCommandInput {
  return {
    name: 'metro',
    cwd: FRONTEND_DIRECTORY,
    command: `expo start --dev-client --port ${PORTS.METRO_PORT} --host ${addresses.isLan ? 'lan' : 'localhost'}`,
    env: {
      ...EXPO_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: addresses.publicHost,
      GATELINE_SERVER_URL: addresses.apiUrl,
      GATELINE_ALLOW_HTTP: '1',
    },
  };
}

export function createPreviewCommand(serverUrl: string): ConcurrentlyCommandInput {
  return {
    name: 'preview',
    cwd: DEV_DIRECTORY,
    command: `expo start --port ${PORTS.PREVIEW_PORT} --host localhost`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
  };
}

/** Runs until Ctrl-C, or until one command ends, which stops the others. */
export async function runCommands(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['cyan', 'magenta', 'blue', 'yellow'],
    padPrefix: true,
  });
  // concurrently has already printed which command failed.
  await result.catch(() => (process.exitCode = 1));
}
