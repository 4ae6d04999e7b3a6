import {
  Camera as ExpoCamera,
  CameraView,
  PermissionStatus,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '../../types/dependencies';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'aztec',
    'datamatrix',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'itf14',
    'upc_a',
    'upc_e',
  ],
};

/** Android converts a missing barcode value to this string. */
const ANDROID_MISSING_VALUE = 'null';

/** On Android, `raw` is the encoded text and `data` is a display value. iOS sends only `data`. */
function getEncodedText({ raw, data }: BarcodeScanningResult): string | undefined {
  return [raw, data].find((value) => value && value !== ANDROID_MISSING_VALUE);
}

function CameraPreview({ facing, isTorchOn, onRead, onError }: CameraPreviewProps): ReactElement {
  const onReadRef = useRef(onRead);
  useLayoutEffect(() => {
    onReadRef.current = onRead;
  }, [onRead]);

  // The callback stays attached and unchanged, because detaching it rebinds the Android camera.
  const handleBarcodeScanned = useCallback((barcode: BarcodeScanningResult) => {
    const rawCode = getEncodedText(barcode);
    if (rawCode !== undefined) onReadRef.current(rawCode);
  }, []);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn && facing === 'back'}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcodeScanned}
      onMountError={() => onError()}
    />
  );
}

async function getPermission(): Promise<CameraPermission> {
  const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
  // Android also reports DENIED after a first refusal and after a one-time grant has expired.
  // In both cases it shows the prompt again.
  const canPromptAgain = Platform.OS === 'android' && canAskAgain;
  return status === PermissionStatus.DENIED && canPromptAgain ? 'undetermined' : status;
}

async function requestPermission(): Promise<CameraPermission> {
  const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export const camera: Camera = {
  Preview: CameraPreview,
  getPermission,
  requestPermission,
  openSystemSettings: openSettings,
};
