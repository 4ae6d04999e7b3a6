import { createStore, type StoreApi } from 'zustand/vanilla';

import { HOUR_MS } from '../constants/timing';
import type { Services } from '../services/createServices';
import { classifyPairingError } from '../services/pairing/errors';
import type { Dependencies } from '../types/dependencies';
import type { Pairing, PairingFailure, PairingInput } from '../types/pairing';
import { getScanningCloseTimeMs } from '../utils/pairingState';
import { createTimer } from '../utils/timers';

export interface PairingState {
  pairing: Pairing | null;
  /** The grace period after the event is over: only sync and unpair remain. */
  isScanningClosed: boolean;
  setPairing(pairing: Pairing | null): void;
  /** Compares the clock with the closing time, and schedules the next comparison. */
  checkCloseTime(): void;
  cancelCloseTimeCheck(): void;
  /** Resolves with null on success. */
  pairDevice(input: PairingInput): Promise<PairingFailure | null>;
  renewPairing(input: Omit<PairingInput, 'serverUrl'>): Promise<PairingFailure | null>;
  /** Rejects, deleting nothing, if more than `confirmedLossCount` scans are unsynced. */
  unpairDevice(confirmedLossCount: number): Promise<void>;
  selectGate(gateId: string): Promise<void>;
  acknowledgeClockWarning(): Promise<void>;
}

export function createPairingStore(
  services: Services,
  { clock, errorReporter }: Dependencies,
): StoreApi<PairingState> {
  function handleError(error: unknown): PairingFailure {
    const failure = classifyPairingError(error);
    if (failure === 'unexpected') errorReporter.reportError(error);
    return failure;
  }

  return createStore<PairingState>((set, get) => {
    const closeTimer = createTimer(clock, () => get().checkCloseTime());

    function setPairing(pairing: Pairing | null): void {
      const remainingMs = pairing ? getScanningCloseTimeMs(pairing) - clock.now() : Infinity;
      set({ pairing, isScanningClosed: remainingMs <= 0 });
      // The upper bound keeps the delay within a timer's 32 bits for an event weeks away.
      if (pairing && remainingMs > 0) closeTimer.start(Math.min(remainingMs, HOUR_MS));
      else closeTimer.cancel();
    }

    return {
      pairing: null,
      isScanningClosed: false,
      setPairing,
      checkCloseTime: () => setPairing(get().pairing),
      cancelCloseTimeCheck: closeTimer.cancel,
      pairDevice: (input) => services.pairing.pairDevice(input).then(() => null, handleError),
      renewPairing: (input) => services.pairing.renewPairing(input).then(() => null, handleError),
      unpairDevice: services.pairing.unpairDevice,
      selectGate: services.pairing.selectGate,
      acknowledgeClockWarning: services.pairing.acknowledgeClockWarning,
    };
  });
}
