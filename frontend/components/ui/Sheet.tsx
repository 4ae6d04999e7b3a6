import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import {
  ANIMATION_DURATION_MS,
  colors,
  columnStyle,
  gradients,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { Touchable } from './Touchable';

// Reanimated skips both animations when Reduce Motion is on.
const BACKDROP_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const SHEET_ANIMATION = SlideInDown.duration(ANIMATION_DURATION_MS);

interface SheetProps {
  /** What a screen reader calls the sheet. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. Pass it to Screen as `overlay`. */
export function Sheet({ label, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // A sheet stays mounted under a screen that one of its buttons opens.
  const isFocused = useIsFocused();
  useBackHandler(onClose, isFocused);
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={BACKDROP_ANIMATION} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Touchable
          label="Close"
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View entering={SHEET_ANIMATION} style={styles.sheet}>
          <LinearGradient
            colors={gradients.brand}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.handle}
          />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    ...columnStyle,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg + spacing.xs },
});
