import { createDeviceApi } from '../api/deviceApi';
import type { TransportOptions } from '../api/transport';
import type { ServiceContext } from '../context';
import { deleteEventData, readPairing } from '../database/pairingQueries';
import { readScanCounts } from '../database/scanQueries';
import { DEVICE_TOKEN_KEY } from './credentials';
import { UnsyncedScansError } from './errors';

/**
 * Deletes the event, its tickets and its scans. `confirmedLossCount` is the number of unsynced
 * scans that the supervisor agreed to lose; with more than that, nothing is deleted.
 */
export async function unpairDevice(
  { database, events, secureStorage, errorReporter }: ServiceContext,
  transport: TransportOptions,
  confirmedLossCount: number,
): Promise<void> {
  const pairing = await database.write(async (connection) => {
    const { unsyncedCount } = await readScanCounts(connection);
    if (unsyncedCount > confirmedLossCount) {
      throw new UnsyncedScansError(
        `unsyncedCount is ${unsyncedCount}, but confirmedLossCount is ${confirmedLossCount}`,
      );
    }
    const endedPairing = await readPairing(connection);
    await deleteEventData(connection);
    return endedPairing;
  });
  events.emit('pairingChanged', null);

  try {
    const token = await secureStorage.getItem(DEVICE_TOKEN_KEY);
    await secureStorage.removeItem(DEVICE_TOKEN_KEY);
    if (!pairing || !token) return;
    // Unpairing works offline. If this request fails, the organizer resets the code.
    createDeviceApi(transport, pairing, token)
      .unpair()
      .catch(() => undefined);
  } catch (error) {
    // The device is unpaired by now, and the next pairing overwrites the token.
    errorReporter.reportError(error);
  }
}
