import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BackHeaderProps {
  title: string;
  onBack?(): void;
}

/** Goes to the previous screen, or home when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackHeader({ title, onBack = navigateBack }: BackHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" variant="plain" onPress={onBack} />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  title: { flex: 1 },
});
