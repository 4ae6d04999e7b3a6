import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const FRONTEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend');

/** Runs the Expo CLI offline and with the default build settings, whatever the shell has set. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      GATELINE_ALLOW_HTTP: '',
      GATELINE_SERVER_URL: '',
      SENTRY_AUTH_TOKEN: '',
    },
  });
}
