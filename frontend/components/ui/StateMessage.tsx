import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { columnStyle, spacing, type IconName, type Tone } from '../../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
  /** For use in a sheet or list: a small icon, and no space around the content. */
  isInline?: boolean;
}

/** An empty, paused or failed state, centred in the free space of its parent. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  children,
  isInline = false,
}: StateMessageProps) {
  const isSmall = useIsCompact() || isInline;
  return (
    <View style={[styles.state, !isInline && styles.centered, isSmall && styles.small]}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} shape={isSmall ? 'smallCircle' : 'circle'} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { ...columnStyle, gap: spacing.xl },
  centered: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  small: { gap: spacing.lg },
  icon: { alignItems: 'center' },
  text: { gap: spacing.sm },
  actions: { gap: spacing.md },
});
