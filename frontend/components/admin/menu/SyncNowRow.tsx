import max from 'lodash/max';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useSyncStore } from '../../../hooks/useStores';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { colors, spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { ScanCounts } from '../../../types/scans';
import { formatCount, formatQuantity, formatRecentTime } from '../../../utils/formatting';
import { SyncOutcomeNotice } from '../../sync/SyncOutcomeNotice';
import { Badge, MenuRow, ProgressBar } from '../../ui';

function describeBacklog(counts: ScanCounts, pairing: Pairing, nowMs: number): string {
  const { pendingCount, failedCount } = counts;
  const syncedAt = max([pairing.lastFullSyncAt, pairing.lastDeltaSyncAt, pairing.lastUploadAt]);
  const parts = [
    pendingCount > 0 && `${formatCount(pendingCount)} pending`,
    failedCount > 0 && `${formatCount(failedCount)} failed`,
    syncedAt && `last synced ${formatRecentTime(syncedAt, nowMs)}`,
  ];
  return upperFirst(parts.filter(Boolean).join(' · '));
}

function describeProgress(pendingCount: number): string {
  if (pendingCount === 0) return 'Updating the ticket list…';
  return `Uploading ${formatQuantity(pendingCount, 'scan')}…`;
}

export function SyncNowRow({ pairing }: { pairing: Pairing }) {
  const counts = useSyncStore((state) => state.scanCounts);
  const { isSyncing, outcome, startSync } = useSyncNow();
  const [initialUnsyncedCount, setInitialUnsyncedCount] = useState(0);
  const nowMs = useNow();
  const { pendingCount, failedCount, unsyncedCount } = counts;

  function handlePress(): void {
    if (isSyncing) return;
    setInitialUnsyncedCount(unsyncedCount);
    void startSync();
  }

  const badge = unsyncedCount > 0 && (
    <Badge label={formatCount(unsyncedCount)} tone={failedCount > 0 ? 'danger' : 'warning'} />
  );
  return (
    <View>
      <MenuRow
        icon="sync-outline"
        title="Sync now"
        subtitle={
          isSyncing ? describeProgress(pendingCount) : describeBacklog(counts, pairing, nowMs)
        }
        trailing={isSyncing ? <ActivityIndicator color={colors.accent} aria-hidden /> : badge}
        onPress={handlePress}
      />
      {isSyncing && initialUnsyncedCount > 0 && (
        <View style={styles.detail}>
          <ProgressBar
            label="Scans uploaded"
            value={Math.max(0, initialUnsyncedCount - unsyncedCount)}
            total={initialUnsyncedCount}
          />
        </View>
      )}
      {outcome && (
        <View style={styles.detail}>
          <SyncOutcomeNotice outcome={outcome} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
