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
  const lastReadTimes = new Map<string, number>();

  function startWindow(code: string): void {
    lastReadTimes.set(code, clock.now());
  }

  function deleteExpiredWindows(): void {
    const nowMs = clock.now();
    for (const [code, lastReadMs] of lastReadTimes) {
      // The difference is negative after the device clock has been set back.
      if (Math.abs(nowMs - lastReadMs) >= DEBOUNCE_MS) lastReadTimes.delete(code);
    }
  }

  return {
    startWindow,
    endWindow: (code) => lastReadTimes.delete(code),
    suppressRead(code) {
      deleteExpiredWindows();
      if (!lastReadTimes.has(code)) return false;
      startWindow(code);
      return true;
    },
  };
}
