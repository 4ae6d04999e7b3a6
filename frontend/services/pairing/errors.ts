import type { PairingFailure } from '../../types/pairing';
import { InvalidResponseError, ServerResponseError, ServerUnreachableError } from '../api/errors';
import { StorageFullError } from '../database/database';

export class InsecureServerError extends Error {
  override name = 'InsecureServerError';
}

export class UnsyncedScansError extends Error {
  override name = 'UnsyncedScansError';
}

const REFUSAL_CODES: PairingFailure[] = [
  'code_not_found',
  'code_already_paired',
  'event_ended',
  'event_mismatch',
  'rate_limited',
];

export function classifyPairingError(error: unknown): PairingFailure {
  if (error instanceof ServerResponseError) {
    return REFUSAL_CODES.find((code) => code === error.code) ?? 'server_error';
  }
  if (error instanceof InvalidResponseError) return 'invalid_response';
  if (error instanceof ServerUnreachableError) return 'no_connection';
  if (error instanceof InsecureServerError) return 'insecure_server';
  if (error instanceof StorageFullError) return 'storage_full';
  return 'unexpected';
}
