import isEqual from 'lodash/isEqual';

import type { SyncStatus } from '../../types/sync';
import type { ServiceEvents } from '../context';

type StatusFields = Omit<SyncStatus, 'isOnline'> & {
  hasNetwork: boolean;
  isServerReachable: boolean;
};

export interface StatusTracker {
  getStatus(): SyncStatus;
  updateStatus(changes: Partial<StatusFields>): void;
}

export function createStatusTracker(events: ServiceEvents): StatusTracker {
  let fields: StatusFields = {
    hasNetwork: false,
    isServerReachable: false,
    isUploading: false,
    isDownloading: false,
    isStreamConnected: false,
    downloadFailure: null,
  };

  function getStatus(): SyncStatus {
    const { hasNetwork, isServerReachable, ...activity } = fields;
    return { ...activity, isOnline: hasNetwork && isServerReachable };
  }

  function updateStatus(changes: Partial<StatusFields>): void {
    const previousStatus = getStatus();
    fields = { ...fields, ...changes };
    const status = getStatus();
    if (!isEqual(status, previousStatus)) events.emit('syncStatusChanged', status);
  }

  return { getStatus, updateStatus };
}
