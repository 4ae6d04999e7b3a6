import minBy from 'lodash/minBy';

/** A clock that moves only when a test moves it. `waitUntilIdle` runs after each timer. */
export function createManualClock(waitUntilIdle: () => Promise<void> = async () => {}) {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let startTimeMs = Date.now();
  let elapsedMs = 0;

  return {
    now: () => startTimeMs + elapsedMs,

    setTimeout(callback: () => void, delayMs: number) {
      const timer = { dueMs: elapsedMs + Math.ceil(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Lets time pass, and runs the timers that become due, in order. */
    async advanceTime(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      await waitUntilIdle();
      while (true) {
        const timer = minBy([...timers], 'dueMs');
        if (!timer || timer.dueMs > endMs) break;
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await waitUntilIdle();
      }
      elapsedMs = endMs;
    },

    /** Changes the time of day without running a timer, as a user or a time server does. */
    shiftTime(offsetMs: number) {
      startTimeMs += offsetMs;
    },

    listTimerDelays: () => [...timers].map((timer) => timer.dueMs - elapsedMs),
    clearTimers: () => timers.clear(),
  };
}
