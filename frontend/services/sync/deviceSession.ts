import type { Pairing } from '../../types/pairing';
import { createDeviceApi, type DeviceApi } from '../api/deviceApi';
import { ServerResponseError } from '../api/errors';
import type { TransportOptions } from '../api/transport';
import type { ServiceContext } from '../context';
import { DEVICE_TOKEN_KEY } from '../pairing/credentials';
import { loadPairing, setPairingFields } from '../pairing/pairingRepository';
import { DeviceRevokedError } from './errors';
import type { StatusTracker } from './statusTracker';

export interface DeviceSession {
  pairing: Pairing;
  api: DeviceApi;
}

/** Runs `operation` with the current pairing and its API, and records a refused token. */
export type RunWithSession = <Result>(
  operation: (session: DeviceSession) => Promise<Result>,
) => Promise<Result>;

export interface SyncContext extends ServiceContext {
  statusTracker: StatusTracker;
  runWithSession: RunWithSession;
}

function isTokenRefusal(error: unknown): boolean {
  return error instanceof ServerResponseError && (error.status === 401 || error.status === 403);
}

export function createSessionRunner(
  context: ServiceContext,
  transport: TransportOptions,
): RunWithSession {
  let cachedApi: { pairingId: string; api: DeviceApi } | null = null;

  async function revokePairing(pairing: Pairing): Promise<never> {
    await setPairingFields(context, pairing.id, { isRevoked: true });
    throw new DeviceRevokedError('The device token is missing or was refused');
  }

  async function getApi(pairing: Pairing): Promise<DeviceApi> {
    if (cachedApi?.pairingId === pairing.id) return cachedApi.api;

    // A read error propagates: a locked keychain does not mean that the token is gone.
    const token = await context.secureStorage.getItem(DEVICE_TOKEN_KEY);
    if (token === null) return revokePairing(pairing);
    cachedApi = { pairingId: pairing.id, api: createDeviceApi(transport, pairing, token) };
    return cachedApi.api;
  }

  return async (operation) => {
    const pairing = await loadPairing(context);
    if (!pairing || pairing.isRevoked) throw new DeviceRevokedError('The device is not paired');

    const api = await getApi(pairing);
    try {
      return await operation({ pairing, api });
    } catch (error) {
      if (isTokenRefusal(error)) return revokePairing(pairing);
      throw error;
    }
  };
}
