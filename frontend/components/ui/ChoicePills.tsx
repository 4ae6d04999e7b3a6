import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoicePillsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** On a phone, scrolls sideways to the screen edges. Without it the pills share the width, and wrap. */
  isScrollable?: boolean;
}

export function ChoicePills<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChoicePillsProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  // In a tablet's column no screen edge cuts a pill, so nothing would hint at scrolling.
  const isScrolling = isScrollable && width <= sizes.column;
  // Equal widths, with a minimum that follows the text size so that enlarged pills wrap.
  const sharedPill = [styles.sharedPill, { minWidth: sizes.pill * fontScale }];
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        isScrollable && styles.spacedGroup,
        isScrolling ? styles.scrollingGroup : styles.wrappingGroup,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.pill, !isScrollable && sharedPill, isSelected && styles.selected]}
          >
            <Text variant="captionStrong" color={isSelected ? 'textOnAccent' : 'textPrimary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrolling) return pills;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  spacedGroup: { gap: spacing.sm },
  scrollingGroup: { paddingHorizontal: spacing.lg },
  wrappingGroup: { flexWrap: 'wrap' },
  pill: {
    minHeight: sizes.pill,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  sharedPill: { flex: 1, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.selected },
});
