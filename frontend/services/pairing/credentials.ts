import { v4 as generateUuid } from 'uuid';

import type { KeyValueStorage } from '../../types/dependencies';

export const DEVICE_TOKEN_KEY = 'deviceToken';
const INSTALLATION_ID_KEY = 'installationId';

/** The id is saved before its first use, so a pairing whose response was lost can be repeated. */
export async function getOrCreateInstallationId(secureStorage: KeyValueStorage): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;

  const installationId = generateUuid();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
