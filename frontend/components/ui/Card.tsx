import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

export function Divider() {
  return <View style={styles.divider} />;
}

interface ListGroupProps {
  children: ReactNode;
  /** Makes the rows a radio group with this label. */
  radioGroupLabel?: string;
}

/** A card of rows, with a divider between each two. */
export function ListGroup({ children, radioGroupLabel }: ListGroupProps) {
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.surface}
    >
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: sizes.border, backgroundColor: colors.border },
});
