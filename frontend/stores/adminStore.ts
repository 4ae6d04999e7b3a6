import { createStore, type StoreApi } from 'zustand/vanilla';

import { ADMIN_IDLE_TIMEOUT_MS } from '../constants/timing';
import type { Services } from '../services/createServices';
import { NO_PIN_ATTEMPTS, type PinAttempts } from '../services/pin/pinService';
import type { Event } from '../types/api';
import type { Dependencies } from '../types/dependencies';
import { createTimer } from '../utils/timers';

export interface AdminState {
  /** Held in memory only, so a restart locks the admin screens. */
  isUnlocked: boolean;
  pinAttempts: PinAttempts;
  /** Reads the attempts again, which ends a lockout whose time is up. */
  loadPinAttempts(): Promise<void>;
  /** Resolves with whether the admin screens are now unlocked. */
  submitPin(event: Event, pin: string): Promise<boolean>;
  /** Restarts the idle timeout. */
  recordInteraction(): void;
  lockAdmin(): void;
}

export function createAdminStore(
  services: Services,
  { clock }: Dependencies,
): StoreApi<AdminState> {
  return createStore<AdminState>((set, get) => {
    const idleTimer = createTimer(clock, lockAdmin);
    let lockCount = 0;

    function lockAdmin(): void {
      lockCount += 1;
      idleTimer.cancel();
      set({ isUnlocked: false });
    }

    function recordInteraction(): void {
      if (get().isUnlocked) idleTimer.start(ADMIN_IDLE_TIMEOUT_MS);
    }

    return {
      isUnlocked: false,
      pinAttempts: NO_PIN_ATTEMPTS,
      lockAdmin,
      recordInteraction,

      async loadPinAttempts() {
        set({ pinAttempts: await services.pin.loadAttempts() });
      },

      async submitPin(event, pin) {
        const lockCountAtSubmit = lockCount;
        const { isAccepted, attempts } = await services.pin.verifyPin(event, pin);
        // The app may have moved to the background while the PIN was being verified.
        const isUnlocked = isAccepted && lockCount === lockCountAtSubmit;
        set({ isUnlocked, pinAttempts: attempts });
        recordInteraction();
        return isUnlocked;
      },
    };
  });
}
