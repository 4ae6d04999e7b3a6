const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/gateline';

const DEVELOPMENT_SECRET_KEY = 'development-secret-key-not-for-production-use';
export const DEVELOPMENT_ORGANIZER_API_KEY = 'development-organizer-key-not-for-production';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the settings that the server requires, with development keys. */
export function createServerEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    ORGANIZER_API_KEY: DEVELOPMENT_ORGANIZER_API_KEY,
  };
}
