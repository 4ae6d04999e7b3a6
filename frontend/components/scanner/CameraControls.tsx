import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '../../hooks/useStores';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../ui';
import { LastResultButton } from './LastResultButton';

interface CameraControlsProps {
  isTorchOn: boolean;
  onToggleTorch(): void;
}

export function CameraControls({ isTorchOn, onToggleTorch }: CameraControlsProps) {
  const isBackCamera = useSettingsStore((state) => state.settings.cameraFacing === 'back');
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const otherFacing = isBackCamera ? 'front' : 'back';
  return (
    <View style={styles.controls}>
      <View style={styles.torch}>
        {isBackCamera && (
          <IconButton
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            variant={isTorchOn ? 'selected' : 'camera'}
            size={sizes.control}
            onPress={onToggleTorch}
          />
        )}
      </View>
      <View style={styles.lastResult}>
        <LastResultButton />
      </View>
      <IconButton
        label={`Switch to ${otherFacing} camera`}
        icon="camera-reverse-outline"
        variant="camera"
        size={sizes.control}
        onPress={() => void updateSettings({ cameraFacing: otherFacing })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  torch: { width: sizes.control },
  lastResult: { flex: 1 },
});
