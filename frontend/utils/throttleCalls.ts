import type { CancelTimer, Clock } from '../types/dependencies';
import { createTimer } from './timers';

/** Runs `callback` at once, then at most once per `intervalMs`. The last call is never dropped. */
export function throttleCalls(
  clock: Clock,
  intervalMs: number,
  callback: () => void,
): { call(): void; cancel: CancelTimer } {
  let isCallPending = false;
  const timer = createTimer(clock, () => {
    if (isCallPending) call();
  });

  function call(): void {
    isCallPending = timer.isRunning();
    if (isCallPending) return;
    timer.start(intervalMs);
    callback();
  }

  return { call, cancel: timer.cancel };
}
