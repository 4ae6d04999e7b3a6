import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { sizes, spacing } from '../../theme';
import type { TicketType } from '../../types/api';
import { Chip, IconButton, Text, TicketTypeChip } from '../ui';
import { openPinEntry } from './navigation';

const SHORT_GATE_NAME_MAX_LENGTH = 16;
/** With more chips than this, some are probably scrolled out of view, so their count leads. */
const VISIBLE_CHIP_COUNT = 3;

interface ScannerHeaderProps {
  eventName: string;
  gateName: string;
  /** Null hides the row of chips. */
  ticketTypes: TicketType[] | null;
}

export function ScannerHeader({ eventName, gateName, ticketTypes }: ScannerHeaderProps) {
  const isCompact = useIsCompact();
  // The chips scroll to the window's edges, which on a tablet lie outside the column.
  const gutterWidth = spacing.lg + Math.max(0, useWindowDimensions().width - sizes.column) / 2;
  const isGateNameShort = gateName.length <= SHORT_GATE_NAME_MAX_LENGTH;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="caption" color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
            {eventName}
          </Text>
          <Text role="heading" variant={isGateNameShort ? 'headline' : 'heading'} numberOfLines={2}>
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
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          alwaysBounceHorizontal={false}
          style={{ marginHorizontal: -gutterWidth }}
          contentContainerStyle={[styles.chips, { paddingHorizontal: gutterWidth }]}
        >
          {ticketTypes.length > VISIBLE_CHIP_COUNT && (
            <Chip label={`${ticketTypes.length} types`} />
          )}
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
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
  chips: { gap: spacing.sm },
});
