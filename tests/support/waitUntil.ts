import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** Repeats `assertion` until it passes. For what the real server sends at a time of its own. */
export async function waitUntil(assertion: () => unknown) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
