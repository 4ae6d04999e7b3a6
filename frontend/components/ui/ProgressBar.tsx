import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, sizes } from '../../theme';
import { calculatePercent } from '../../utils/formatting';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  /** A solid colour in place of the gradient. */
  color?: string;
}

export function ProgressBar({ label, value, total, color }: ProgressBarProps) {
  const percent = calculatePercent(value, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {value > 0 && (
        <LinearGradient
          colors={color ? [color, color] : gradients.progress}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.fill, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, minWidth: sizes.progressBar, borderRadius: radii.pill },
});
