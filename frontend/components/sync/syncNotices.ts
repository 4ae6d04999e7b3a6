import type { ScanCounts } from '../../types/scans';
import type { SyncFailure, SyncStatus } from '../../types/sync';
import { formatQuantity } from '../../utils/formatting';
import type { NoticeContent } from '../ui';

export const SYNC_FAILURE_NOTICES: Record<SyncFailure, NoticeContent> = {
  offline: {
    tone: 'neutral',
    icon: 'cloud-offline-outline',
    title: 'No connection',
    message: 'Scans are saved on this device and upload when the connection returns.',
  },
  server_error: {
    tone: 'warning',
    icon: 'server-outline',
    title: 'The server has a problem',
    message: 'Scans are saved on this device. Try again in a moment.',
  },
  revoked: {
    tone: 'danger',
    icon: 'unlink-outline',
    title: 'Device unpaired',
    message: 'Scans are saved on this device and upload once a supervisor pairs it again.',
  },
  storage_full: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: 'Storage is full',
    message: 'Free some space on this device, then try again.',
  },
  unexpected: {
    tone: 'warning',
    icon: 'alert-circle-outline',
    title: 'Sync did not finish',
    message: 'Scans are saved on this device. Try again, or restart the app.',
  },
};

/** Returns the one thing that gate staff most need to know about sync. */
export function describeSyncStatus(
  status: SyncStatus,
  counts: ScanCounts,
  isRevoked: boolean,
): NoticeContent {
  if (isRevoked) return SYNC_FAILURE_NOTICES.revoked;
  if (!status.isOnline) {
    return { ...SYNC_FAILURE_NOTICES.offline, title: 'Offline. Keep scanning.' };
  }
  if (counts.failedCount > 0) {
    return {
      tone: 'warning',
      icon: 'warning-outline',
      title: `${formatQuantity(counts.failedCount, 'scan')} did not upload`,
      message: 'Nothing is lost. A supervisor can retry with Sync now.',
    };
  }
  if (status.downloadFailure) return SYNC_FAILURE_NOTICES[status.downloadFailure];
  if (counts.pendingCount > 0) {
    return {
      tone: 'warning',
      icon: 'sync-outline',
      title: 'Syncing. Keep scanning.',
      message: 'Scans upload in the background.',
    };
  }
  return {
    tone: 'success',
    icon: 'cloud-done-outline',
    title: 'Everything is synced',
    message: 'The organizer has every scan from this device.',
  };
}
