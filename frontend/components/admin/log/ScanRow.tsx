import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BYPASS_REASON_LABELS } from '../../../constants/bypassReasons';
import { resultStyles, spacing, type ColorName } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { StoredScan, SyncState } from '../../../types/scans';
import { formatCodeSuffix, formatTimeWithSeconds } from '../../../utils/formatting';
import { findTicketType } from '../../../utils/pairingState';
import { IconTile, Text } from '../../ui';

const SYNC_STATES: Record<SyncState, { label: string; color: ColorName }> = {
  pending: { label: 'Pending', color: 'warning' },
  synced: { label: 'Synced', color: 'textMuted' },
  failed: { label: 'Failed', color: 'danger' },
};

function describeBypass({ bypassReason, bypassNote }: StoredScan): string | null {
  if (!bypassReason) return null;
  return [BYPASS_REASON_LABELS[bypassReason], bypassNote].filter(Boolean).join(': ');
}

function describeFailure({ syncState, syncError }: StoredScan): string | null {
  if (syncState !== 'failed') return null;
  return syncError ? `The server refused it: ${syncError}` : 'Not uploaded. Use Sync now to retry.';
}

interface ScanRowProps {
  scan: StoredScan;
  pairing: Pairing;
}

export const ScanRow = memo(function ScanRow({ scan, pairing }: ScanRowProps) {
  const { label, icon, tone } = resultStyles[scan.result];
  const syncState = SYNC_STATES[scan.syncState];
  const time = formatTimeWithSeconds(scan.scannedAt);
  const ticket = [formatCodeSuffix(scan.rawCode), findTicketType(pairing, scan.ticketTypeId)?.name]
    .filter(Boolean)
    .join(' · ');
  const bypass = describeBypass(scan);
  const failure = describeFailure(scan);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, ticket, bypass, time, syncState.label, failure]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textMuted" style={styles.text}>
            {ticket}
          </Text>
          <Text variant="footnote" color={syncState.color}>
            {syncState.label}
          </Text>
        </View>
        {bypass && (
          <Text variant="caption" color="textSecondary">
            {bypass}
          </Text>
        )}
        {failure && (
          <Text variant="caption" color="danger">
            {failure}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
