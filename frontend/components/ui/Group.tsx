import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

export function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textMuted">
      {title}
    </Text>
  );
}

/** Content under an upper-case heading. */
export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <GroupHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
