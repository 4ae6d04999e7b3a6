import { DEBOUNCE_MS } from '../../constants/timing';
import type { Clock } from '../../types/dependencies';

export interface Debouncer {
  /** Returns whether `code` is inside its debounce window, and restarts the window if so. */
  suppressRead(code: string): boolean;
  startWindow(code: string): void;
  endWindow(code: string): void;
}

/** Each code has its own sliding window, so a ticket held in view is processed only once. */
export function createDebouncer(clock: Clock): Debouncer {
  // In the order of the latest read, so the expired windows come first.
  const lastReadTimes = new Map<string, number>();

  function isInWindow(code: string): boolean {
    const lastReadMs = lastReadTimes.get(code) ?? -Infinity;
    // The difference is negative after the device clock has been set back.
    return Math.abs(clock.now() - lastReadMs) < DEBOUNCE_MS;
  }

  function deleteExpiredWindows(): void {
    for (const code of lastReadTimes.keys()) {
      if (isInWindow(code)) return;
      lastReadTimes.delete(code);
    }
  }

  function startWindow(code: string): void {
    deleteExpiredWindows();
    lastReadTimes.delete(code);
    lastReadTimes.set(code, clock.now());
  }

  return {
    startWindow,
    endWindow: (code) => lastReadTimes.delete(code),
    suppressRead(code) {
      if (!isInWindow(code)) return false;
      startWindow(code);
      return true;
    },
  };
}
