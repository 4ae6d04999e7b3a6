import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useSyncStore } from '../../../hooks/useStores';
import { useAttendance } from '../../../hooks/useTicketQueries';
import { spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Attendance } from '../../../types/tickets';
import { calculatePercent, formatAge, formatCount } from '../../../utils/formatting';
import { getTicketListUpdateTime } from '../../../utils/ticketDisplay';
import {
  BackHeader,
  Card,
  Divider,
  Group,
  GroupHeading,
  Notice,
  Screen,
  StateMessage,
  Text,
} from '../../ui';
import { QueryStatus } from '../QueryStatus';
import { ArrivalsCard } from './ArrivalsCard';
import { AttendanceTotal } from './AttendanceTotal';
import { TicketTypeAttendance } from './TicketTypeAttendance';

function Statistic({ title, value }: { title: string; value: string }) {
  return (
    <View accessible aria-label={`${title}: ${value}`} style={styles.statistic}>
      <Text variant="label" color="textMuted">
        {title}
      </Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </View>
  );
}

function OfflineNotice({ pairing }: { pairing: Pairing }) {
  const nowMs = useNow();
  const updatedAt = getTicketListUpdateTime(pairing);
  const age = updatedAt ? ` Ticket list updated ${formatAge(updatedAt, nowMs)}.` : '';
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title="Not updating"
      message={`The latest scans of other devices are missing.${age}`}
    />
  );
}

function AttendanceReport({ attendance, pairing }: { attendance: Attendance; pairing: Pairing }) {
  const isUpdating = useSyncStore((state) => state.status.isOnline) && !pairing.isRevoked;
  const admittedCount = useSyncStore((state) => state.scanCounts.admittedCount);
  const { checkedInCount, ticketCount } = attendance;
  if (ticketCount === 0) {
    return (
      <StateMessage
        icon="ticket-outline"
        tone="warning"
        title="No tickets to count"
        message="Attendance appears here once the organizer adds tickets."
      />
    );
  }
  return (
    <>
      {!isUpdating && <OfflineNotice pairing={pairing} />}
      <Card>
        <View style={styles.total}>
          <GroupHeading title="All gates" />
          <AttendanceTotal counts={attendance} />
        </View>
        <Divider />
        <View style={styles.statistics}>
          <Statistic title="Arrived" value={`${calculatePercent(checkedInCount, ticketCount)}%`} />
          <Statistic title="To come" value={formatCount(ticketCount - checkedInCount)} />
          <Statistic title="This device" value={formatCount(admittedCount)} />
        </View>
      </Card>
      <Group title="Arrivals">
        <ArrivalsCard arrivalsByMinute={attendance.arrivalsByMinute} pairing={pairing} />
      </Group>
      <Group title="By ticket type">
        <TicketTypeAttendance attendance={attendance} pairing={pairing} />
      </Group>
    </>
  );
}

export function AttendanceScreen({ pairing }: { pairing: Pairing }) {
  const query = useAttendance();
  return (
    <Screen header={<BackHeader title="Attendance" />}>
      {query.data ? (
        <AttendanceReport attendance={query.data} pairing={pairing} />
      ) : (
        <QueryStatus query={query} subject="the attendance" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xs, paddingBottom: spacing.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1, gap: spacing.xxs },
});
