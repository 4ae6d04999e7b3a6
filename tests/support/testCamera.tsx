import { useEffect } from 'react';

import type { CameraPermission, CameraPreviewProps } from '../../frontend/types/dependencies';

export function createTestCamera() {
  const state = {
    permission: 'granted' as CameraPermission,
    /** What the user answers to the system's permission prompt. */
    promptAnswer: 'granted' as CameraPermission,
    /** The props of the mounted preview, or null while none is mounted. */
    previewProps: null as CameraPreviewProps | null,
  };

  function Preview(props: CameraPreviewProps) {
    useEffect(() => {
      Object.assign(state, { previewProps: props });
      return () => void Object.assign(state, { previewProps: null });
    }, [props]);
    return null;
  }

  return {
    state,
    Preview,
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => (state.permission = state.promptAnswer)),
    openSystemSettings: jest.fn(async () => {}),
  };
}
