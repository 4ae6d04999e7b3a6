import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Attendance } from '../../../types/tickets';
import { formatCount } from '../../../utils/formatting';
import { findTicketType } from '../../../utils/pairingState';
import { getTicketTypeName } from '../../../utils/ticketDisplay';
import { ListGroup, ProgressBar, Text } from '../../ui';
import { describeAttendance } from './AttendanceTotal';

interface TicketTypeAttendanceProps {
  attendance: Attendance;
  pairing: Pairing;
}

/** The ticket types that have tickets, the largest first. */
export function TicketTypeAttendance({ attendance, pairing }: TicketTypeAttendanceProps) {
  const rows = [...attendance.byTicketType].sort((a, b) => b.ticketCount - a.ticketCount);
  return (
    <ListGroup>
      {rows.map((counts) => {
        const name = getTicketTypeName(pairing, counts.ticketTypeId);
        return (
          <View
            key={counts.ticketTypeId}
            accessible
            aria-label={`${name}: ${describeAttendance(counts)}`}
            style={styles.row}
          >
            <View style={styles.line}>
              <Text variant="bodyStrong" style={styles.name}>
                {name}
              </Text>
              <Text variant="captionStrong" isTabular>
                {formatCount(counts.checkedInCount)}
                <Text variant="caption" color="textMuted">
                  {` of ${formatCount(counts.ticketCount)}`}
                </Text>
              </Text>
            </View>
            <ProgressBar
              label={name}
              value={counts.checkedInCount}
              total={counts.ticketCount}
              color={findTicketType(pairing, counts.ticketTypeId)?.colour}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The counts move to their own line only when enlarged text makes them wider than the other half.
  name: { flexGrow: 1, flexBasis: '50%' },
});
