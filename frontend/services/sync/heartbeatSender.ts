import { formatTimestamp, parseTimestamp } from '../../utils/timestamps';
import { readScanCounts } from '../database/scanQueries';
import { setPairingFields } from '../pairing/pairingRepository';
import type { DeviceSession, SyncContext } from './deviceSession';

export interface HeartbeatSender {
  /** Reports this device's state, and stores the clock offset that the response gives. */
  sendHeartbeat(): Promise<void>;
  /** Whether scans were pending when the latest heartbeat was sent. */
  hasReportedBacklog(): boolean;
}

export function createHeartbeatSender(context: SyncContext): HeartbeatSender {
  const { clock, database, deviceInformation, runWithSession } = context;
  let reportedPendingCount = 0;

  async function sendHeartbeat({ pairing, api }: DeviceSession): Promise<void> {
    const batteryPct = await deviceInformation.getBatteryPercent();
    const { pendingCount, unsyncedCount } = await database.read(readScanCounts);
    reportedPendingCount = pendingCount;
    const { serverTime } = await api.sendHeartbeat({
      lastHeartbeatAt: formatTimestamp(clock.now()),
      batteryPct,
      pendingCount: unsyncedCount,
      appVersion: deviceInformation.appVersion,
      gateId: pairing.gateId,
    });
    const serverOffsetMs = parseTimestamp(serverTime) - clock.now();
    await setPairingFields(context, pairing.id, { serverOffsetMs });
  }

  return {
    sendHeartbeat: () => runWithSession(sendHeartbeat),
    hasReportedBacklog: () => reportedPendingCount > 0,
  };
}
