import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` one run at a time. All calls made during a run share one
 * further run, so each caller awaits a run that began after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
