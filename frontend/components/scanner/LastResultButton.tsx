import { StyleSheet } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useScannerStore } from '../../hooks/useStores';
import { colors, iconSizes, radii, resultStyles, sizes, spacing, tones } from '../../theme';
import { formatTime } from '../../utils/formatting';
import { Icon, Text, Touchable } from '../ui';

export function LastResultButton() {
  const scan = useScannerStore((state) => state.lastOutcome?.scan);
  const reviewLastOutcome = useScannerStore((state) => state.reviewLastOutcome);
  const isCompact = useIsCompact();
  if (!scan) return null;

  const { label, icon, tone } = resultStyles[scan.result];
  const text = `Last: ${label} · ${formatTime(scan.scannedAt)}`;
  return (
    <Touchable
      label={text}
      accessibilityHint="Opens the last result"
      hitSlop={spacing.xs}
      onPress={reviewLastOutcome}
      style={styles.button}
    >
      <Icon name={icon} size={iconSizes.xs} color={tones[tone].foreground} />
      <Text variant="chip" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {isCompact ? `Last: ${label}` : text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.cameraControl,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
