export type SyncFailure = 'offline' | 'server_error' | 'revoked' | 'storage_full' | 'unexpected';

export interface SyncStatus {
  /** The system reports a network, and the latest request got a response from a Gateline server. */
  isOnline: boolean;
  isUploading: boolean;
  isDownloading: boolean;
  isStreamConnected: boolean;
  /** Why the latest download stopped, or null once a page has been stored since. */
  downloadFailure: SyncFailure | null;
}

export interface SyncOutcome {
  uploadedCount: number;
  unsyncedCount: number;
  failure: SyncFailure | null;
}
