import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { Notice } from '../ui';

/** A notice on an opaque backing, so that it stays readable over the camera image. */
export function CameraNotice(noticeProps: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.backing}>
      <Notice {...noticeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: colors.background, borderRadius: radii.field },
});
