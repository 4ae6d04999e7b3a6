import range from 'lodash/range';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_LENGTH } from '../../../constants/limits';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '../../../theme';

const SHAKE_OFFSETS = [-spacing.md, spacing.md, -spacing.xs, 0];

export function PinDots({ digitCount, isRejected }: { digitCount: number; isRejected: boolean }) {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isRejected) return;
    // Reanimated skips the animation when Reduce Motion is on.
    const duration = ANIMATION_DURATION_MS / SHAKE_OFFSETS.length;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration }))));
  }, [isRejected, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={[styles.dots, shakeStyle]}
    >
      {range(PIN_LENGTH).map((index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, isRejected && styles.rejected]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.lg + spacing.xs, paddingVertical: spacing.lg },
  dot: {
    width: sizes.pinDot,
    height: sizes.pinDot,
    borderRadius: radii.pill,
    borderWidth: 2 * sizes.border,
    borderColor: colors.textMuted,
  },
  filled: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  rejected: { borderColor: colors.danger },
});
