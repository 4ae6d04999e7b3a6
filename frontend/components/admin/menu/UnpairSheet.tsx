import { router } from 'expo-router';
import { useState } from 'react';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppContext } from '../../../hooks/useAppContext';
import { usePairingStore, useSyncStore } from '../../../hooks/useStores';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { Pairing } from '../../../types/pairing';
import type { SyncOutcome } from '../../../types/sync';
import { formatQuantity } from '../../../utils/formatting';
import { SYNC_FAILURE_NOTICES } from '../../sync/syncNotices';
import { SyncOutcomeNotice } from '../../sync/SyncOutcomeNotice';
import { Button, Notice, Sheet, StateMessage, type NoticeContent } from '../../ui';

function describeLoss(unsyncedCount: number, hasTriedSync: boolean): string {
  const [subject, object] = unsyncedCount === 1 ? ['It has', 'it'] : ['They have', 'them'];
  const advice = hasTriedSync ? '' : ` Sync first to keep ${object}.`;
  return `${subject} not reached the organizer yet.${advice}`;
}

/** Has no message, so that the buttons below it stay in place on a small phone. */
function describeSyncFailure({ failure }: SyncOutcome): NoticeContent {
  const { tone, icon, title } = SYNC_FAILURE_NOTICES[failure ?? 'unexpected'];
  return { tone, icon, title };
}

export function UnpairSheet({ pairing, onClose }: { pairing: Pairing; onClose(): void }) {
  const { errorReporter } = useAppContext().dependencies;
  const unpairDevice = usePairingStore((state) => state.unpairDevice);
  const unsyncedCount = useSyncStore((state) => state.scanCounts.unsyncedCount);
  const { isSyncing, outcome, startSync } = useSyncNow();
  const [isFirstPromptConfirmed, setIsFirstPromptConfirmed] = useState(false);
  const [unpairState, setUnpairState] = useState<'idle' | 'running' | 'failed'>('idle');
  const isSecondPrompt = isFirstPromptConfirmed && unsyncedCount > 0;
  const title = isSecondPrompt
    ? `${formatQuantity(unsyncedCount, 'unsynced scan')} will be lost`
    : 'Unpair this device?';
  useAnnouncement(title);

  async function confirmUnpair(confirmedLossCount: number): Promise<void> {
    setUnpairState('running');
    try {
      await unpairDevice(confirmedLossCount);
    } catch (error) {
      errorReporter.reportError(error);
      setUnpairState('failed');
    }
  }

  function confirmFirstPrompt(): void {
    if (unsyncedCount > 0) setIsFirstPromptConfirmed(true);
    else void confirmUnpair(0);
  }

  function openPairAgain(): void {
    onClose();
    router.navigate('/admin/pair-again');
  }

  const failureNotice = unpairState === 'failed' && (
    <Notice tone="danger" icon="alert-circle-outline" title="Nothing was removed. Try again." />
  );
  return (
    <Sheet label="Unpair" onClose={onClose}>
      {isSecondPrompt ? (
        <StateMessage
          isInline
          icon="warning-outline"
          tone="danger"
          title={title}
          message={describeLoss(unsyncedCount, outcome !== null)}
        >
          {outcome && <Notice {...describeSyncFailure(outcome)} />}
          {failureNotice}
          {pairing.isRevoked ? (
            <Button label="Pair again to sync" onPress={openPairAgain} />
          ) : (
            <Button label="Sync now" isBusy={isSyncing} onPress={startSync} />
          )}
          <Button
            label={`Unpair and lose ${formatQuantity(unsyncedCount, 'scan')}`}
            variant="danger"
            isBusy={unpairState === 'running'}
            onPress={() => confirmUnpair(unsyncedCount)}
          />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </StateMessage>
      ) : (
        <StateMessage
          isInline
          icon="unlink-outline"
          tone="danger"
          title={title}
          message={`This removes ${pairing.event.name}, its tickets and the scan log from this device. Pairing again needs a device code.`}
        >
          {outcome && <SyncOutcomeNotice outcome={outcome} />}
          {failureNotice}
          <Button label="Keep paired" variant="secondary" onPress={onClose} />
          {/* Last, so that a double tap lands on Cancel in the second prompt. */}
          <Button
            label="Unpair device"
            variant="danger"
            isBusy={unpairState === 'running'}
            onPress={confirmFirstPrompt}
          />
        </StateMessage>
      )}
    </Sheet>
  );
}
