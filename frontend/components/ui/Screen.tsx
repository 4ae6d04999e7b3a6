import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, columnStyle, spacing } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** A sheet over the whole screen. While it is set, screen readers skip everything else. */
  overlay?: ReactNode;
  /** Fills the screen behind everything else, safe areas included. */
  background?: ReactNode;
  /** False for content that scrolls by itself, such as a FlatList. */
  isScrollable?: boolean;
  /** A tap on empty space leaves the focused text input focused, and reaches the screen's parent. */
  keepsInputFocused?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  overlay,
  background,
  isScrollable = true,
  keepsInputFocused = false,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  // The bottom inset lies behind the open keyboard, so it must not be added to the keyboard height.
  const keyboardOffset = -insets.bottom;
  return (
    <View style={styles.screen}>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        aria-hidden={Boolean(overlay)}
        style={styles.fill}
      >
        <View style={[styles.fill, safeArea]}>
          {header && <View style={styles.column}>{header}</View>}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps={keepsInputFocused ? 'always' : 'handled'}
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.column, styles.content, styles.scrollContent]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.content, styles.fill]}>{children}</View>
          )}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { ...columnStyle, paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg, paddingTop: spacing.md },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
