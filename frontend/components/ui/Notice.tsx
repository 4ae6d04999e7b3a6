import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, tones, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface NoticeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
}

/** A tinted banner. Screen readers announce its title when it appears or changes. */
export function Notice({
  tone,
  icon,
  title,
  message,
  trailing,
}: NoticeContent & { trailing?: ReactNode }) {
  const { foreground, background, border } = tones[tone];
  useAnnouncement(title);
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: background, borderColor: border }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.border,
  },
  text: { flex: 1 },
  trailing: { alignSelf: 'center' },
});
