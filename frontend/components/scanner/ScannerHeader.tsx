import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { TicketType } from '../../types/api';
import { Chip, IconButton, Text, TicketTypeChip } from '../ui';
import { openPinEntry } from './navigation';

interface ScannerHeaderProps {
  eventName: string;
  gateName: string;
  /** Null hides the row of chips. */
  ticketTypes: TicketType[] | null;
}

export function ScannerHeader({ eventName, gateName, ticketTypes }: ScannerHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {eventName}
          </Text>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {gateName}
          </Text>
        </View>
        <IconButton
          label="Supervisor menu"
          icon="settings-outline"
          variant="camera"
          onPress={openPinEntry}
        />
      </View>
      {ticketTypes && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          alwaysBounceHorizontal={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {ticketTypes.map((ticketType) => (
            <TicketTypeChip key={ticketType.id} ticketType={ticketType} />
          ))}
          {ticketTypes.length === 0 && <Chip label="This gate admits no ticket types" />}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
