import { useEffect, useState } from 'react';

import type { CameraPermission } from '../types/dependencies';
import { useAppContext } from './useAppContext';
import { useIsForeground } from './useIsForeground';

export type CameraStatus = CameraPermission | 'loading' | 'failed';

export interface CameraAccess {
  status: CameraStatus;
  requestPermission(): void;
  openSystemSettings(): void;
  /** Call this when the preview fails to start. */
  markFailed(): void;
  retry(): void;
}

/** Tracks whether the camera can be used. The permission is read again on each foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera, errorReporter } = useAppContext().dependencies;
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CameraStatus>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isForeground) return;
    camera.getPermission().then(setStatus, (error: unknown) => {
      errorReporter.reportError(error);
      setStatus('failed');
    });
  }, [camera, errorReporter, isForeground, retryCount]);

  return {
    status,
    requestPermission: () =>
      void camera.requestPermission().then(setStatus, errorReporter.reportError),
    openSystemSettings: () => void camera.openSystemSettings().catch(errorReporter.reportError),
    markFailed: () => setStatus('failed'),
    retry: () => setRetryCount((count) => count + 1),
  };
}
