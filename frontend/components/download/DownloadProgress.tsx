import { StyleSheet, View } from 'react-native';

import { useSyncStore } from '../../hooks/useStores';
import { spacing } from '../../theme';
import type { Pairing } from '../../types/pairing';
import { calculatePercent, formatCount, formatQuantity } from '../../utils/formatting';
import { Card, ProgressBar, Text } from '../ui';

interface DownloadProgressProps {
  pairing: Pairing;
  isStopped: boolean;
}

export function DownloadProgress({ pairing, isStopped }: DownloadProgressProps) {
  const ticketCount = useSyncStore((state) => state.ticketCount);
  const totalCount = pairing.serverTicketCount;
  const isComplete = pairing.lastFullSyncAt !== null;
  const percent = isComplete ? 100 : calculatePercent(ticketCount, totalCount ?? 0);
  const progressTitle = isStopped ? 'Download stopped' : 'Downloading tickets';
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">{isComplete ? 'Tickets downloaded' : progressTitle}</Text>
        <Text variant="bodyStrong" color="accent" isTabular>{`${percent}%`}</Text>
      </View>
      <ProgressBar label="Ticket download" value={percent} total={100} />
      <Text variant="caption" color="textMuted" isTabular>
        {totalCount === null
          ? 'Waiting for the ticket list'
          : `${formatCount(ticketCount)} of ${formatQuantity(totalCount, 'ticket')}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg + spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
