import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useCameraPause } from '../../hooks/useCameraPause';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScannerStore, useSettingsStore } from '../../hooks/useStores';
import type { Pairing } from '../../types/pairing';
import { Button, Notice, StateMessage } from '../ui';
import { CameraBackground } from './CameraBackground';
import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { KeyboardScannerInput } from './KeyboardScannerInput';
import { LastResultButton } from './LastResultButton';
import { openPinEntry } from './navigation';
import { ScannerLayout } from './ScannerLayout';
import { Viewfinder } from './Viewfinder';

/** The scanner of an open event with a gate. The camera is mounted only while it is in use. */
export function GateScanner({ pairing }: { pairing: Pairing }) {
  const { cameraFacing, keyboardScanner } = useSettingsStore((state) => state.settings);
  const handleCameraRead = useScannerStore((state) => state.handleCameraRead);
  const handleKeyboardRead = useScannerStore((state) => state.handleKeyboardRead);
  const hasFailure = useScannerStore((state) => state.failure !== null);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isActive = isFocused && isForeground && !hasFailure;
  const hasCamera = access.status === 'granted';
  const { isPaused, recordActivity } = useCameraPause(isActive && hasCamera);
  const isCameraShown = hasCamera && !isPaused;
  const isCameraRunning = isActive && isCameraShown;
  const isKeyboardListening = isActive && keyboardScanner;
  useKeepAwake(isCameraRunning || isKeyboardListening);

  function readCameraCode(rawCode: string): void {
    recordActivity();
    void handleCameraRead(rawCode);
  }

  const layout = (
    <ScannerLayout
      pairing={pairing}
      background={
        isCameraRunning && (
          <CameraBackground
            facing={cameraFacing}
            isTorchOn={isTorchOn}
            onRead={readCameraCode}
            onError={access.markFailed}
          />
        )
      }
      controls={
        isCameraShown ? (
          <CameraControls isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} />
        ) : (
          <LastResultButton />
        )
      }
    >
      {keyboardScanner && !isCameraShown && access.status !== 'loading' && (
        <Notice tone="accent" icon="barcode-outline" title="Keyboard scanner is on" />
      )}
      {isCameraShown && <Viewfinder />}
      {isPaused && (
        <StateMessage
          icon="pause"
          tone="accent"
          title="Camera paused"
          message="Saving battery while the line is quiet."
        >
          <Button label="Tap to resume" onPress={recordActivity} />
        </StateMessage>
      )}
      <CameraUnavailable access={access} subject="tickets">
        <Button
          label="Manual lookup"
          variant="secondary"
          icon="lock-closed-outline"
          onPress={() => openPinEntry('lookup')}
        />
      </CameraUnavailable>
    </ScannerLayout>
  );

  return (
    <View style={styles.fill}>
      {isKeyboardListening && <KeyboardScannerInput onRead={handleKeyboardRead} />}
      {isPaused ? (
        // A tap anywhere resumes. Screen readers use the button inside.
        <Pressable
          accessible={false}
          focusable={false}
          onPress={recordActivity}
          style={styles.fill}
        >
          {layout}
        </Pressable>
      ) : (
        layout
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
