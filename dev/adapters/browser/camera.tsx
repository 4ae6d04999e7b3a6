import { prepareZXingModule } from 'barcode-detector';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { camera as phoneCamera } from '../../../frontend/services/platform/camera';
import type { Camera, CameraPreviewProps } from '../../../frontend/types/dependencies';
import type { ControlStore } from '../../preview/controls';
import { SimulatedCamera } from './SimulatedCamera';

export function createBrowserCamera(store: ControlStore): Camera {
  // Without this, expo-camera downloads its barcode decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

  function Preview(props: CameraPreviewProps): ReactElement {
    const { usesWebcam, presentedCode, isCameraBroken, hasRenderError } = useStore(store);
    if (hasRenderError) throw new Error('The preview control hasRenderError is true');
    return usesWebcam ? (
      <phoneCamera.Preview {...props} />
    ) : (
      <SimulatedCamera {...props} presentedCode={presentedCode} isBroken={isCameraBroken} />
    );
  }

  return {
    Preview,
    getPermission: async () => store.getState().cameraPermission,
    async requestPermission() {
      if (store.getState().cameraPermission === 'undetermined') {
        store.setState({ cameraPermission: 'granted' });
      }
      return store.getState().cameraPermission;
    },
    // Simulates a user who leaves the app, grants the permission and returns.
    async openSystemSettings() {
      store.setState({ isForeground: false });
      store.setState({ cameraPermission: 'granted', isForeground: true });
    },
  };
}
