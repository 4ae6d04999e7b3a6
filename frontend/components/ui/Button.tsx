import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing, tones, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, border: colors.transparent, text: 'textOnAccent' },
  secondary: { fill: colors.control, border: colors.borderStrong, text: 'textPrimary' },
  danger: { fill: tones.danger.background, border: colors.transparent, text: 'textDanger' },
  plain: { fill: colors.transparent, border: colors.transparent, text: 'textPrimary' },
} as const;
const DISABLED = { fill: colors.control, border: colors.transparent, text: 'textMuted' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { fill, border, text } = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      hitSlop={isSmall ? spacing.xs : undefined}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && (
        <Icon name={icon} size={isSmall ? iconSizes.xs : iconSizes.sm} color={colors[text]} />
      )}
      <Text
        variant={isSmall ? 'captionStrong' : 'button'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  small: { minHeight: sizes.pill },
  label: { flexShrink: 1 },
});
