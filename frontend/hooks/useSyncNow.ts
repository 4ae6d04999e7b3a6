import { useState } from 'react';

import type { SyncOutcome } from '../types/sync';
import { useSyncStore } from './useStores';

export interface SyncNow {
  isSyncing: boolean;
  /** Null before the first run and during each run. */
  outcome: SyncOutcome | null;
  startSync(): Promise<void>;
}

export function useSyncNow(): SyncNow {
  const isSyncing = useSyncStore((state) => state.isSyncingNow);
  const syncNow = useSyncStore((state) => state.syncNow);
  const [outcome, setOutcome] = useState<SyncOutcome | null>(null);

  async function startSync(): Promise<void> {
    setOutcome(null);
    setOutcome(await syncNow());
  }

  return { isSyncing, outcome, startSync };
}
