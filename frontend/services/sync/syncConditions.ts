import type { Unsubscribe } from '../../types/dependencies';
import type { Pairing } from '../../types/pairing';
import type { ServiceContext } from '../context';

export interface SyncConditions {
  /** Null while the device is unpaired or revoked. */
  pairingId: string | null;
  hasNetwork: boolean;
  isForeground: boolean;
}

function getActivePairingId(pairing: Pairing | null): string | null {
  return pairing && !pairing.isRevoked ? pairing.id : null;
}

/** Calls `listener` now, and whenever the pairing, the network or the foreground state changes. */
export function watchSyncConditions(
  { connectivity, appLifecycle, events }: ServiceContext,
  initialPairing: Pairing | null,
  listener: (conditions: SyncConditions) => void,
): Unsubscribe {
  let conditions: SyncConditions = { pairingId: null, hasNetwork: false, isForeground: false };

  function updateConditions(changes: Partial<SyncConditions>): void {
    conditions = { ...conditions, ...changes };
    listener(conditions);
  }

  function handlePairingChange(pairing: Pairing | null): void {
    const pairingId = getActivePairingId(pairing);
    if (pairingId !== conditions.pairingId) updateConditions({ pairingId });
  }

  const stopLifecycle = appLifecycle.subscribe((isForeground) =>
    updateConditions({ isForeground }),
  );
  const stopConnectivity = connectivity.subscribe((hasNetwork) => updateConditions({ hasNetwork }));
  events.on('pairingChanged', handlePairingChange);
  handlePairingChange(initialPairing);

  return () => {
    stopLifecycle();
    stopConnectivity();
    events.off('pairingChanged', handlePairingChange);
  };
}
