import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CameraPermission } from '../../frontend/types/dependencies';

export type DatabaseState = 'working' | 'failing' | 'blocked';

/** The simulated phone's surroundings. The dev panel and Playwright change them. */
export interface PreviewControls {
  serverUrl: string | null;
  hasNetwork: boolean;
  isForeground: boolean;
  isStorageFull: boolean;
  /** While it is `blocked`, statements wait for another state. */
  databaseState: DatabaseState;
  clockOffsetMs: number;
  /** Uses the phone's own camera adapter on the webcam instead of the simulated camera. */
  usesWebcam: boolean;
  cameraPermission: CameraPermission;
  isCameraBroken: boolean;
  /** The camera preview throws while it renders, which the app's error boundary catches. */
  hasRenderError: boolean;
  /** The code in view of the simulated camera, which reads it in every frame. */
  presentedCode: string | null;
}

export type ControlStore = StoreApi<PreviewControls>;

declare global {
  interface Window {
    previewControls: ControlStore;
    /** Playwright sets this before the page loads. */
    initialPreviewControls?: Partial<PreviewControls>;
  }
}

/** The controls survive a reload of the tab, so that the app can be restarted while offline. */
export function createControlStore(overrides: Partial<PreviewControls> = {}): ControlStore {
  const initialControls: PreviewControls = {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
    hasNetwork: true,
    isForeground: true,
    isStorageFull: false,
    databaseState: 'working',
    clockOffsetMs: 0,
    usesWebcam: false,
    cameraPermission: 'granted',
    isCameraBroken: false,
    hasRenderError: false,
    presentedCode: null,
    ...overrides,
  };

  return createStore<PreviewControls>()(
    persist(() => initialControls, {
      name: 'gateline-preview-controls',
      storage: createJSONStorage(() => sessionStorage),
      partialize: ({ serverUrl, presentedCode, ...persistedControls }) => persistedControls,
    }),
  );
}

/** Calls `listener` with the current value of one control, then on each change of it. */
export function subscribeToControl<Name extends keyof PreviewControls>(
  store: ControlStore,
  name: Name,
  listener: (value: PreviewControls[Name]) => void,
): () => void {
  listener(store.getState()[name]);
  return store.subscribe((controls, previousControls) => {
    if (controls[name] !== previousControls[name]) listener(controls[name]);
  });
}
