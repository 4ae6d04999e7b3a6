import type { CancelTimer, Clock } from '../types/dependencies';

export interface Timer {
  /** Starts the timer, replacing a delay that is still running. */
  start(delayMs: number): void;
  cancel(): void;
  isRunning(): boolean;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelTimeout: CancelTimer | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function start(delayMs: number): void {
    cancel();
    cancelTimeout = clock.setTimeout(() => {
      cancelTimeout = null;
      callback();
    }, delayMs);
  }

  return { start, cancel, isRunning: () => cancelTimeout !== null };
}

export function startInterval(clock: Clock, intervalMs: number, callback: () => void): CancelTimer {
  const timer = createTimer(clock, () => {
    timer.start(intervalMs);
    callback();
  });
  timer.start(intervalMs);
  return timer.cancel;
}
