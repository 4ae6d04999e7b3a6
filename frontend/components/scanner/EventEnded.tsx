import { useState } from 'react';

import { SCANNING_GRACE_PERIOD_MS } from '../../constants/timing';
import { useSyncStore } from '../../hooks/useStores';
import type { SyncOutcome } from '../../types/sync';
import { formatDuration, formatQuantity } from '../../utils/formatting';
import { SyncOutcomeNotice } from '../sync/SyncOutcomeNotice';
import { Button, StateMessage } from '../ui';
import { openPinEntry } from './navigation';

export function EventEnded() {
  const admittedCount = useSyncStore((state) => state.scanCounts.admittedCount);
  const isSyncingNow = useSyncStore((state) => state.isSyncingNow);
  const syncNow = useSyncStore((state) => state.syncNow);
  const [outcome, setOutcome] = useState<SyncOutcome | null>(null);
  const people = formatQuantity(admittedCount, 'person', 'people');

  async function handleSync(): Promise<void> {
    setOutcome(null);
    setOutcome(await syncNow());
  }

  return (
    <StateMessage
      icon="flag-outline"
      tone="accent"
      title="Event ended"
      message={`Scanning closed ${formatDuration(SCANNING_GRACE_PERIOD_MS)} after the event. ${people} came in through this device.`}
    >
      {outcome && <SyncOutcomeNotice outcome={outcome} />}
      <Button label="Sync now" isBusy={isSyncingNow} onPress={handleSync} />
      <Button
        label="Unpair"
        variant="secondary"
        icon="lock-closed-outline"
        onPress={() => openPinEntry('unpair')}
      />
    </StateMessage>
  );
}
