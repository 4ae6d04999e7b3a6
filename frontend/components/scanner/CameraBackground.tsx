import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '../../hooks/useAppContext';
import { gradients, MAX_FONT_SCALE, sizes } from '../../theme';
import type { CameraPreviewProps } from '../../types/dependencies';

/** The running camera, darkened at both ends so that text stays readable over any image. */
export function CameraBackground(previewProps: CameraPreviewProps) {
  const { Preview } = useAppContext().dependencies.camera;
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.background}>
      <Preview {...previewProps} />
      <LinearGradient
        colors={gradients.cameraScrim}
        locations={[0, 0.5, 0.7, 0.88, 1]}
        style={{ height: insets.top + sizes.cameraScrim * fontScale }}
      />
      <LinearGradient
        colors={gradients.cameraScrim}
        locations={[0, 0.25, 0.5, 0.75, 1]}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={{ height: insets.bottom + sizes.cameraScrim }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', overflow: 'hidden' },
});
