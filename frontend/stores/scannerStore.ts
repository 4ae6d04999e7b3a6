import { createStore, type StoreApi } from 'zustand/vanilla';

import { LAST_RESULT_TIMEOUT_MS, REFUSAL_DISMISS_FACTOR } from '../constants/timing';
import type { Services } from '../services/createServices';
import { StorageFullError } from '../services/database/database';
import { createDebouncer } from '../services/scanning/debouncer';
import { ScanningUnavailableError } from '../services/scanning/scanService';
import type { Dependencies } from '../types/dependencies';
import type { BypassInput, ScanOutcome } from '../types/scans';
import { isAdmission } from '../utils/scanResults';
import { normalizeCode } from '../utils/ticketCodes';
import { createTimer } from '../utils/timers';
import type { PairingState } from './pairingStore';
import type { SettingsState } from './settingsStore';

export type ScanFailure = 'storage_full' | 'save_failed';

export interface ScannerState {
  /** The latest committed scan. */
  lastOutcome: ScanOutcome | null;
  /** `result` blocks the camera. `review` is the reopened last result. */
  overlay: 'result' | 'review' | null;
  /** The latest scan was not saved. Reads are ignored until this is cleared. */
  failure: ScanFailure | null;
  handleCameraRead(rawCode: string): Promise<void>;
  /** A keyboard scanner reads only once, so its code replaces a result that is still showing. */
  handleKeyboardRead(rawCode: string): Promise<void>;
  /** Validates without the debounce. Resolves with whether a scan was recorded. */
  admitTicket(code: string): Promise<boolean>;
  bypassTicket(input: BypassInput): Promise<boolean>;
  reviewLastOutcome(): void;
  dismissOverlay(): void;
  clearFailure(): void;
  resetScanner(): void;
}

export function createScannerStore(
  services: Services,
  { clock, feedback, errorReporter }: Dependencies,
  stores: { settings: StoreApi<SettingsState>; pairing: StoreApi<PairingState> },
): StoreApi<ScannerState> {
  return createStore<ScannerState>((set, get) => {
    const debouncer = createDebouncer(clock);
    const dismissTimer = createTimer(clock, dismissOverlay);
    // Incremented before the first await, because the camera calls back for every frame.
    let inFlightCount = 0;
    let latestReadCode: string | null = null;

    function dismissOverlay(): void {
      dismissTimer.cancel();
      set({ overlay: null });
    }

    function showOutcome(outcome: ScanOutcome): void {
      const { result } = outcome.scan;
      const { sound, vibration, dismissMs } = stores.settings.getState().settings;
      set({ lastOutcome: outcome, overlay: 'result' });
      dismissTimer.start(isAdmission(result) ? dismissMs : dismissMs * REFUSAL_DISMISS_FACTOR);
      if (sound) feedback.playTone(result);
      if (vibration) feedback.vibrate(result);
    }

    function showFailure(error: unknown): void {
      dismissOverlay();
      if (error instanceof StorageFullError) return set({ failure: 'storage_full' });
      // The screens name the cause from the pairing store, which may not have seen the time yet.
      if (error instanceof ScanningUnavailableError) {
        return stores.pairing.getState().checkCloseTime();
      }
      errorReporter.reportError(error);
      set({ failure: 'save_failed' });
    }

    async function submitScan(recordScan: () => Promise<ScanOutcome>): Promise<boolean> {
      inFlightCount += 1;
      try {
        showOutcome(await recordScan());
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      } finally {
        inFlightCount -= 1;
      }
    }

    function isBusy(): boolean {
      return inFlightCount > 0 || get().overlay === 'result';
    }

    async function handleRead(rawCode: string, acceptsNewCode: boolean): Promise<void> {
      const code = normalizeCode(rawCode);
      if (code === '' || debouncer.suppressRead(code)) return;
      if (!acceptsNewCode || get().failure) return;

      latestReadCode = code;
      debouncer.startWindow(code);
      const isRecorded = await submitScan(() => services.scans.scanCode(rawCode));
      if (!isRecorded) debouncer.endWindow(code);
    }

    function handleKeyboardRead(rawCode: string): Promise<void> {
      const code = normalizeCode(rawCode);
      // Ignoring this read would leave another ticket's result on screen as its answer.
      if (code !== latestReadCode) debouncer.endWindow(code);
      return handleRead(rawCode, true);
    }

    return {
      lastOutcome: null,
      overlay: null,
      failure: null,
      handleCameraRead: (rawCode) => handleRead(rawCode, !isBusy()),
      handleKeyboardRead,
      admitTicket: async (code) => !isBusy() && submitScan(() => services.scans.scanCode(code)),
      bypassTicket: async (input) =>
        !isBusy() && submitScan(() => services.scans.bypassTicket(input)),
      dismissOverlay,
      clearFailure: () => set({ failure: null }),

      reviewLastOutcome() {
        if (!get().lastOutcome || isBusy()) return;
        set({ overlay: 'review' });
        // Left open over a paused camera, an old VALID would pass for the next ticket's result.
        dismissTimer.start(LAST_RESULT_TIMEOUT_MS);
      },

      resetScanner() {
        dismissOverlay();
        set({ lastOutcome: null, failure: null });
      },
    };
  });
}
