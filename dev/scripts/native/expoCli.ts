import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../../server/expo';

/** Runs the Expo CLI offline and with the default build settings, whatever the shell has set. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      GATELINE_ALLOW_HTTP: '',
      GATELINE_SERVER_URL: '',
      SENTRY_AUTH_TOKEN: '',
    },
  });
}
