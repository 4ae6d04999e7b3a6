import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="badge" isCentered isTabular style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '45%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
