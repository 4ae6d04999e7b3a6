import { UPLOAD_MAX_RETRY_DELAY_MS, UPLOAD_RETRY_DELAYS_MS } from '../../constants/timing';
import type { Clock } from '../../types/dependencies';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { createTimer } from '../../utils/timers';

export interface UploadScheduler {
  /** Uploads unless a retry delay is running. */
  requestUpload(): Promise<void>;
  /** Ends the retry delay and uploads. */
  forceUpload(): Promise<void>;
  /** Cancels the retry and starts the backoff over. */
  resetBackoff(): void;
}

interface UploadSchedulerOptions {
  clock: Clock;
  uploadScans(): Promise<void>;
  onRetryDue(): void;
}

/** Keeps one upload in flight at most, and spaces attempts after a failure. */
export function createUploadScheduler({
  clock,
  uploadScans,
  onRetryDue,
}: UploadSchedulerOptions): UploadScheduler {
  const retryTimer = createTimer(clock, onRetryDue);
  let failureCount = 0;
  // A flag, because an upload that is still in flight may fail and start a new delay first.
  let isForced = false;

  const requestUpload = coalesceCalls(async () => {
    if (retryTimer.isRunning() && !isForced) return;
    isForced = false;
    retryTimer.cancel();
    try {
      await uploadScans();
      failureCount = 0;
    } catch (error) {
      retryTimer.start(UPLOAD_RETRY_DELAYS_MS[failureCount] ?? UPLOAD_MAX_RETRY_DELAY_MS);
      failureCount += 1;
      throw error;
    }
  });

  return {
    requestUpload,
    forceUpload() {
      isForced = true;
      return requestUpload();
    },
    resetBackoff() {
      retryTimer.cancel();
      failureCount = 0;
    },
  };
}
