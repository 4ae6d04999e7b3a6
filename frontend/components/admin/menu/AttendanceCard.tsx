import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAttendance } from '../../../hooks/useTicketQueries';
import { sizes, spacing, typography } from '../../../theme';
import { Card, Chevron, Text, Touchable } from '../../ui';
import { AttendanceTotal, describeAttendance } from '../attendance/AttendanceTotal';

export function AttendanceCard({ eventName }: { eventName: string }) {
  const { data: attendance, hasFailed } = useAttendance();
  const status = hasFailed ? 'Could not count the tickets' : 'Counting tickets…';
  return (
    <Touchable
      label={`Attendance: ${attendance ? describeAttendance(attendance) : status}`}
      onPress={() => router.navigate('/admin/attendance')}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label" color="textMuted" numberOfLines={2} style={styles.eventName}>
            {eventName}
          </Text>
          <Chevron />
        </View>
        <View style={styles.total}>
          {attendance ? (
            <AttendanceTotal counts={attendance} />
          ) : (
            <Text color="textSecondary">{status}</Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  eventName: { flex: 1 },
  // As high as the counts, so that the menu does not move under a finger when they arrive.
  total: {
    minHeight: typography.display.lineHeight + spacing.sm + sizes.progressBar,
    justifyContent: 'center',
  },
});
