import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { sizes, spacing } from '../../theme';
import { BrandMark, Text } from '../ui';

export function PairingIntroduction() {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.compactIntroduction : styles.introduction}>
      <View style={styles.brand}>
        <BrandMark size={sizes.brandMarkSmall} />
        <Text variant="heading">Gateline</Text>
      </View>
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'headline' : 'display'}>
          Pair this device
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary">
          {
            'Enter the device code from your organizer.\nAfter that, scanning works without internet.'
          }
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xxl, paddingTop: spacing.sm, paddingBottom: spacing.md },
  compactIntroduction: { gap: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { gap: spacing.sm },
});
