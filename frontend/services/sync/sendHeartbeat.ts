import { formatTimestamp, parseTimestamp } from '../../utils/timestamps';
import { readScanCounts } from '../database/scanQueries';
import { setPairingFields } from '../pairing/pairingRepository';
import type { SyncContext } from './deviceSession';

/** Reports this device's state, and stores the clock offset that the response gives. */
export function sendHeartbeat(context: SyncContext): Promise<void> {
  const { clock, database, deviceInformation, runWithSession } = context;

  return runWithSession(async ({ pairing, api }) => {
    const batteryPct = await deviceInformation.getBatteryPercent();
    const { unsyncedCount } = await database.read(readScanCounts);
    const { serverTime } = await api.sendHeartbeat({
      lastHeartbeatAt: formatTimestamp(clock.now()),
      batteryPct,
      pendingCount: unsyncedCount,
      appVersion: deviceInformation.appVersion,
      gateId: pairing.gateId,
    });
    const serverOffsetMs = parseTimestamp(serverTime) - clock.now();
    await setPairingFields(context, pairing.id, { serverOffsetMs });
  });
}
