import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type ColorName, type TextVariant } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  /** A string, or nested Text elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  titleColor,
  leading,
  trailing,
}: RowContentProps) {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

/** A read-only row, which a screen reader reads as one item. */
export function Row({ label, ...content }: RowContentProps & { label?: string }) {
  return (
    <View accessible aria-label={label} style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

type TouchableRowProps = RowContentProps &
  Pick<TouchableProps, 'label' | 'role' | 'onPress' | 'accessibilityHint'> & {
    isChecked?: boolean;
  };

export function TouchableRow({
  label,
  role,
  onPress,
  isChecked,
  accessibilityHint,
  ...content
}: TouchableRowProps) {
  return (
    <Touchable
      label={label}
      role={role}
      onPress={onPress}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  pressed: { backgroundColor: colors.control },
});
