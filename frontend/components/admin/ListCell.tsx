import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive cells look like a ListGroup. */
export function ListCell({ isFirst, isLast, children }: ListCellProps) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
