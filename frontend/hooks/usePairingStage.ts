import { usePairingStore } from './useStores';

export type PairingStage = 'unpaired' | 'downloading' | 'ready';

/** The stage stays `downloading` until a clock warning has been acknowledged. */
export function usePairingStage(): PairingStage {
  return usePairingStore(({ pairing }) => {
    if (!pairing) return 'unpaired';
    return pairing.lastFullSyncAt && !pairing.isClockWarningPending ? 'ready' : 'downloading';
  });
}
