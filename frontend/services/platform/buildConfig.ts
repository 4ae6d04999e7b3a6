import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppConfig } from '../../types/dependencies';

export interface BuildConfig extends AppConfig {
  sentryDsn: string | null;
}

const extraSchema = z.object({
  serverUrl: z.string().optional(),
  allowsHttp: z.boolean().default(false),
  sentryDsn: z.string().optional(),
});

/** Reads the `extra` values that app.config.ts takes from the build's environment. */
export function readBuildConfig(): BuildConfig {
  const extra = extraSchema.parse(Constants.expoConfig?.extra ?? {});
  return {
    defaultServerUrl: extra.serverUrl ?? null,
    allowsHttp: extra.allowsHttp,
    sentryDsn: extra.sentryDsn ?? null,
  };
}
