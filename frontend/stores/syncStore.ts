import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/createServices';
import type { Dependencies } from '../types/dependencies';
import type { ScanCounts } from '../types/scans';
import type { SyncOutcome, SyncStatus } from '../types/sync';
import { coalesceCalls } from '../utils/coalesceCalls';

export interface SyncState {
  status: SyncStatus;
  scanCounts: ScanCounts;
  /** The tickets on this device, void ones included. */
  ticketCount: number;
  isSyncingNow: boolean;
  loadCounts(): Promise<void>;
  retryDownload(): void;
  syncNow(): Promise<SyncOutcome>;
}

const NO_SCANS: ScanCounts = {
  totalCount: 0,
  admittedCount: 0,
  pendingCount: 0,
  failedCount: 0,
  syncedCount: 0,
  unsyncedCount: 0,
};

export function createSyncStore(
  services: Services,
  { errorReporter }: Dependencies,
): StoreApi<SyncState> {
  return createStore<SyncState>((set, get) => ({
    status: services.sync.getStatus(),
    scanCounts: NO_SCANS,
    ticketCount: 0,
    isSyncingNow: false,

    loadCounts: coalesceCalls(async () => {
      const scanCounts = await services.scans.readScanCounts();
      set({ scanCounts, ticketCount: await services.tickets.countTickets() });
    }),

    retryDownload: () => void services.sync.downloadTickets(),

    syncNow: coalesceCalls(async (): Promise<SyncOutcome> => {
      set({ isSyncingNow: true });
      try {
        return await services.sync.syncNow();
      } catch (error) {
        errorReporter.reportError(error);
        const { unsyncedCount } = get().scanCounts;
        return { uploadedCount: 0, unsyncedCount, failure: 'unexpected' };
      } finally {
        set({ isSyncingNow: false });
      }
    }),
  }));
}
