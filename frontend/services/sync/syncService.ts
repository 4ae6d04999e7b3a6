import type { Unsubscribe } from '../../types/dependencies';
import type { SyncFailure, SyncOutcome, SyncStatus } from '../../types/sync';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { readScanCounts } from '../database/scanQueries';
import { requeueFailedScans } from '../database/uploadQueue';
import { loadPairing } from '../pairing/pairingRepository';
import type { SyncContext } from './deviceSession';
import { downloadTickets } from './downloadTickets';
import { classifySyncError } from './errors';
import { createHeartbeatSender } from './heartbeatSender';
import { type SyncConditions, watchSyncConditions } from './syncConditions';
import { startSyncTriggers, type SyncActions } from './syncTriggers';
import { uploadScans } from './uploadScans';
import { createUploadScheduler } from './uploadScheduler';

export interface SyncService {
  /** Starts automatic sync, and resolves with the function that stops it. */
  startSync(): Promise<Unsubscribe>;
  getStatus(): SyncStatus;
  /** Continues the first download, or fetches a delta. Resolves with null on success. */
  downloadTickets(): Promise<SyncFailure | null>;
  /** Retries failed scans too, and fetches a delta. */
  syncNow(): Promise<SyncOutcome>;
  /** Needs no `startSync`. Resolves with false when scans remain that a later run could upload. */
  uploadInBackground(): Promise<boolean>;
}

export function createSyncService(context: SyncContext): SyncService {
  const { clock, database, events, errorReporter, statusTracker } = context;
  let canUpload = false;
  let stopTriggers: Unsubscribe | null = null;

  function handleError(error: unknown): SyncFailure {
    const failure = classifySyncError(error);
    if (failure === 'unexpected') errorReporter.reportError(error);
    return failure;
  }

  function captureFailure(operation: Promise<void>): Promise<SyncFailure | null> {
    return operation.then(() => null, handleError);
  }

  const requestDownload = coalesceCalls(() => captureFailure(downloadTickets(context)));
  const heartbeatSender = createHeartbeatSender(context);
  const requestHeartbeat = coalesceCalls(() => captureFailure(heartbeatSender.sendHeartbeat()));
  const uploadScheduler = createUploadScheduler({
    clock,
    uploadScans: uploadBacklog,
    onRetryDue: requestUpload,
  });
  const forceUpload = (): Promise<SyncFailure | null> =>
    captureFailure(uploadScheduler.forceUpload());

  async function uploadBacklog(): Promise<void> {
    await uploadScans(context);
    // The organizer's totals stay provisional until a reported backlog is withdrawn.
    if (heartbeatSender.hasReportedBacklog()) void requestHeartbeat();
  }

  function requestUpload(): void {
    if (canUpload) void captureFailure(uploadScheduler.requestUpload());
  }

  const actions: SyncActions = {
    requestUpload,
    forceUpload,
    requestDownload,
    requestHeartbeat,
    handleError,
  };

  function applyConditions({ pairingId, hasNetwork, isForeground }: SyncConditions): void {
    stopTriggers?.();
    stopTriggers = null;
    canUpload = pairingId !== null && hasNetwork;
    statusTracker.updateStatus({ hasNetwork, downloadFailure: hasNetwork ? null : 'offline' });
    if (!canUpload) return uploadScheduler.resetBackoff();

    void forceUpload();
    if (isForeground) stopTriggers = startSyncTriggers(context, actions);
  }

  async function startSync(): Promise<Unsubscribe> {
    const stopWatching = watchSyncConditions(context, await loadPairing(context), applyConditions);
    events.on('scanRecorded', requestUpload);
    return () => {
      stopWatching();
      events.off('scanRecorded', requestUpload);
      applyConditions({ pairingId: null, hasNetwork: false, isForeground: false });
    };
  }

  async function syncNow(): Promise<SyncOutcome> {
    const countsBefore = await database.read(readScanCounts);
    const requeueFailure = await captureFailure(database.write(requeueFailedScans));
    events.emit('scansUpdated');
    const [uploadFailure, downloadFailure] = await Promise.all([forceUpload(), requestDownload()]);
    void requestHeartbeat();

    const { syncedCount, unsyncedCount } = await database.read(readScanCounts);
    return {
      uploadedCount: Math.max(0, syncedCount - countsBefore.syncedCount),
      unsyncedCount,
      failure: uploadFailure ?? downloadFailure ?? requeueFailure,
    };
  }

  async function uploadInBackground(): Promise<boolean> {
    const failure = await forceUpload();
    return failure === null || failure === 'revoked';
  }

  return {
    startSync,
    getStatus: statusTracker.getStatus,
    downloadTickets: requestDownload,
    syncNow,
    uploadInBackground,
  };
}
