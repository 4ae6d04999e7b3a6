import {
  DELTA_INTERVAL_MS,
  DOWNLOAD_RETRY_INTERVAL_MS,
  HEARTBEAT_INTERVAL_MS,
  UPLOAD_INTERVAL_MS,
} from '../../constants/timing';
import type { Unsubscribe } from '../../types/dependencies';
import { startInterval } from '../../utils/timers';
import type { SyncContext } from './deviceSession';
import { subscribeToChanges } from './streamSubscription';

/** Each action starts its work and returns at once. */
export interface SyncActions {
  requestUpload(): void;
  forceUpload(): void;
  requestDownload(): void;
  requestHeartbeat(): void;
  handleError(error: unknown): void;
}

/** Starts everything that runs while a paired device is in the foreground with a network. */
export function startSyncTriggers(context: SyncContext, actions: SyncActions): Unsubscribe {
  const { clock, statusTracker } = context;

  function retryFailedDownload(): void {
    if (statusTracker.getStatus().downloadFailure) actions.requestDownload();
  }

  actions.requestDownload();
  actions.requestHeartbeat();

  const subscriptions = [
    startInterval(clock, UPLOAD_INTERVAL_MS, actions.requestUpload),
    startInterval(clock, DELTA_INTERVAL_MS, actions.requestDownload),
    startInterval(clock, DOWNLOAD_RETRY_INTERVAL_MS, retryFailedDownload),
    startInterval(clock, HEARTBEAT_INTERVAL_MS, actions.requestHeartbeat),
    subscribeToChanges(context, {
      onConnect: actions.forceUpload,
      onRefresh: actions.requestDownload,
      onError: actions.handleError,
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
