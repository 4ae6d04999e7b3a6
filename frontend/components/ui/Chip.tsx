import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import type { TicketType } from '../../types/api';
import { Text } from './Text';

interface ChipProps {
  label: string;
  dotColor?: string;
  /** Wraps a long label. Otherwise it is cut to one line. */
  isMultiline?: boolean;
}

export function Chip({ label, dotColor, isMultiline = false }: ChipProps) {
  return (
    <View style={styles.chip}>
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      <Text variant="chip" numberOfLines={isMultiline ? undefined : 1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TicketTypeChip({ ticketType }: { ticketType: TicketType }) {
  return <Chip label={ticketType.name} dotColor={ticketType.colour} />;
}

/** All of `ticketTypes`, on as many lines as they need. */
export function TicketTypeChips({ ticketTypes }: { ticketTypes: readonly TicketType[] }) {
  return (
    <View style={styles.list}>
      {ticketTypes.map((ticketType) => (
        <Chip
          key={ticketType.id}
          label={ticketType.name}
          dotColor={ticketType.colour}
          isMultiline
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
