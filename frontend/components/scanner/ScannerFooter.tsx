import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSyncStore } from '../../hooks/useStores';
import { colors, radii, sizes, spacing } from '../../theme';
import type { SyncStatus } from '../../types/sync';
import { formatCount } from '../../utils/formatting';
import { Chip, Text, Touchable } from '../ui';

const CONNECTION_CHIPS = {
  online: { label: 'Online', dotColor: colors.success },
  syncing: { label: 'Syncing', dotColor: colors.warning },
  offline: { label: 'Offline', dotColor: colors.offline },
  revoked: { label: 'Unpaired', dotColor: colors.danger },
};

function getConnection(status: SyncStatus): keyof typeof CONNECTION_CHIPS {
  if (!status.isOnline) return 'offline';
  return status.isUploading || status.isDownloading ? 'syncing' : 'online';
}

function Counter({ label, count }: { label: string; count: number }) {
  return (
    <View style={styles.counter}>
      <Text variant="label" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text variant="count" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatCount(count)}
      </Text>
    </View>
  );
}

export function ScannerFooter({ isRevoked }: { isRevoked: boolean }) {
  const { admittedCount, unsyncedCount } = useSyncStore((state) => state.scanCounts);
  const connection = useSyncStore((state) => getConnection(state.status));
  const isCompact = useIsCompact();
  const isStacked = useHasLargeText();
  const chip = CONNECTION_CHIPS[isRevoked ? 'revoked' : connection];
  return (
    <Touchable
      label={`Sync status: ${formatCount(admittedCount)} scanned in, ${formatCount(unsyncedCount)} pending, ${chip.label}`}
      onPress={() => router.navigate('/sync')}
      style={[styles.footer, isCompact && styles.compactFooter, isStacked && styles.stacked]}
    >
      <View style={[styles.counters, isCompact && styles.compactCounters]}>
        <Counter label="Scanned in" count={admittedCount} />
        <View style={styles.divider} />
        <Counter label="Pending" count={unsyncedCount} />
      </View>
      <Chip {...chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.panel,
  },
  compactFooter: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  counters: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', gap: spacing.lg },
  compactCounters: { gap: spacing.sm },
  counter: { flexShrink: 1 },
  divider: { width: sizes.border, marginVertical: spacing.xs, backgroundColor: colors.border },
});
