import { SCANNING_GRACE_PERIOD_MS } from '../../constants/timing';
import { useSyncStore } from '../../hooks/useStores';
import { useSyncNow } from '../../hooks/useSyncNow';
import { formatDuration, formatQuantity } from '../../utils/formatting';
import { SyncOutcomeNotice } from '../sync/SyncOutcomeNotice';
import { Button, StateMessage } from '../ui';
import { openPinEntry } from './navigation';

export function EventEnded() {
  const admittedCount = useSyncStore((state) => state.scanCounts.admittedCount);
  const { isSyncing, outcome, startSync } = useSyncNow();
  const people = formatQuantity(admittedCount, 'person', 'people');

  return (
    <StateMessage
      icon="flag-outline"
      tone="accent"
      title="Event ended"
      message={`Scanning closed ${formatDuration(SCANNING_GRACE_PERIOD_MS)} after the event. ${people} came in through this device.`}
    >
      {outcome && <SyncOutcomeNotice outcome={outcome} />}
      <Button label="Sync now" isBusy={isSyncing} onPress={startSync} />
      <Button
        label="Unpair"
        variant="secondary"
        icon="lock-closed-outline"
        onPress={() => openPinEntry('unpair')}
      />
    </StateMessage>
  );
}
