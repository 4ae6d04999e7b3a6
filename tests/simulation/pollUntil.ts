import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Resolves with true once `predicate` holds, or with false once `signal` is aborted. */
export async function pollUntil(predicate: () => boolean | Promise<boolean>, signal: AbortSignal) {
  while (!(await predicate())) {
    if (signal.aborted) return false;
    await sleep(POLL_INTERVAL_MS);
  }
  return true;
}
