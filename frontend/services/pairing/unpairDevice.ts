import { createDeviceApi, type DeviceApi } from '../api/deviceApi';
import type { TransportOptions } from '../api/transport';
import type { ServiceContext } from '../context';
import { deleteEventData, readPairing, truncateWriteAheadLog } from '../database/pairingQueries';
import { readScanCounts } from '../database/scanQueries';
import { DEVICE_TOKEN_KEY } from './credentials';
import { UnsyncedScansError } from './errors';

/**
 * Deletes the event, its tickets and its scans. `confirmedLossCount` is the number of unsynced
 * scans that the supervisor agreed to lose; with more than that, nothing is deleted.
 * Returns the API of the ended pairing, with which the caller tells the server.
 */
export async function unpairDevice(
  { database, events, secureStorage, errorReporter }: ServiceContext,
  transport: TransportOptions,
  confirmedLossCount: number,
): Promise<DeviceApi | null> {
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

  // The device is unpaired by now, so the remaining steps report a failure instead of rejecting.
  await database.read(truncateWriteAheadLog).catch(errorReporter.reportError);
  try {
    const token = await secureStorage.getItem(DEVICE_TOKEN_KEY);
    await secureStorage.removeItem(DEVICE_TOKEN_KEY);
    return pairing && token ? createDeviceApi(transport, pairing, token) : null;
  } catch (error) {
    // The next pairing overwrites the token.
    errorReporter.reportError(error);
    return null;
  }
}
