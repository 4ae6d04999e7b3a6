import type { SyncFailure } from '../../types/sync';
import { ServerResponseError, ServerUnreachableError } from '../api/errors';
import { StorageFullError } from '../database/database';

/** The device is unpaired, or its token is missing or refused. */
export class DeviceRevokedError extends Error {
  override name = 'DeviceRevokedError';
}

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof ServerUnreachableError) return 'offline';
  if (error instanceof ServerResponseError) return 'server_error';
  if (error instanceof DeviceRevokedError) return 'revoked';
  if (error instanceof StorageFullError) return 'storage_full';
  return 'unexpected';
}
