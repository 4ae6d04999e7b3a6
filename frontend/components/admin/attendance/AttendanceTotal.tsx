import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import type { AttendanceCounts } from '../../../types/tickets';
import { formatCount } from '../../../utils/formatting';
import { ProgressBar, Text } from '../../ui';

export function describeAttendance({ checkedInCount, ticketCount }: AttendanceCounts): string {
  return `${formatCount(checkedInCount)} of ${formatCount(ticketCount)} checked in`;
}

export function AttendanceTotal({ counts }: { counts: AttendanceCounts }) {
  const { checkedInCount, ticketCount } = counts;
  return (
    <View accessible aria-label={describeAttendance(counts)} style={styles.total}>
      <View style={styles.counts}>
        <Text variant="display" isTabular>
          {formatCount(checkedInCount)}
        </Text>
        <Text color="textSecondary">{`of ${formatCount(ticketCount)} checked in`}</Text>
      </View>
      <ProgressBar label="Checked in" value={checkedInCount} total={ticketCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
