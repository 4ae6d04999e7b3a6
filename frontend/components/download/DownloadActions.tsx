import { useState } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { usePairingStore, useSyncStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import type { SyncFailure } from '../../types/sync';
import { formatDuration } from '../../utils/formatting';
import { SYNC_FAILURE_NOTICES } from '../sync/syncNotices';
import { Button, Notice } from '../ui';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'Connect to Wi-Fi or mobile data. The download continues where it stopped.',
  server_error: 'Try again in a moment. The download continues where it stopped.',
  revoked: 'The organizer reset or revoked this device code. Pair the device again.',
  storage_full: 'Free some space on this device, then retry.',
  unexpected: 'Retry. The download continues where it stopped.',
};

interface DownloadActionsProps {
  pairing: Pairing;
  failure: SyncFailure | null;
}

/** A failed download comes first. The clock warning then stays until it is acknowledged. */
export function DownloadActions({ pairing, failure }: DownloadActionsProps) {
  const { errorReporter } = useAppContext().dependencies;
  const isDownloading = useSyncStore((state) => state.status.isDownloading);
  const retryDownload = useSyncStore((state) => state.retryDownload);
  const unpairDevice = usePairingStore((state) => state.unpairDevice);
  const acknowledgeClockWarning = usePairingStore((state) => state.acknowledgeClockWarning);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { serverOffsetMs, isClockWarningPending } = pairing;

  function handleSaveError(error: unknown): void {
    errorReporter.reportError(error);
    setHasSaveFailed(true);
  }

  return (
    <>
      {hasSaveFailed && (
        <Notice {...SYNC_FAILURE_NOTICES.storage_full} title="That change was not saved" />
      )}
      {failure && (
        <>
          <Notice {...SYNC_FAILURE_NOTICES[failure]} message={FAILURE_MESSAGES[failure]} />
          {failure !== 'revoked' && (
            <Button label="Retry" isBusy={isDownloading} onPress={retryDownload} />
          )}
          <Button
            label="Back to pairing"
            variant={failure === 'revoked' ? 'primary' : 'secondary'}
            onPress={() => unpairDevice(0).catch(handleSaveError)}
          />
        </>
      )}
      {!failure && isClockWarningPending && (
        <>
          <Notice
            tone="warning"
            icon="time-outline"
            title={`This device’s clock is ${formatDuration(serverOffsetMs)} ${serverOffsetMs < 0 ? 'fast' : 'slow'}`}
            message="Turn on automatic time so that scan times are right."
          />
          <Button
            label="Got it"
            variant="secondary"
            onPress={() => acknowledgeClockWarning().catch(handleSaveError)}
          />
        </>
      )}
    </>
  );
}
