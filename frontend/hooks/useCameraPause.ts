import { useEffect, useState } from 'react';

import { CAMERA_IDLE_TIMEOUT_MS } from '../constants/timing';
import { createTimer } from '../utils/timers';
import { useAppContext } from './useAppContext';

interface CameraPause {
  isPaused: boolean;
  /** Restarts the idle timeout, and resumes a paused camera. */
  recordActivity(): void;
}

/** Pauses the camera after the idle timeout. Each time `isCameraNeeded` turns on, it resumes. */
export function useCameraPause(isCameraNeeded: boolean): CameraPause {
  const { clock } = useAppContext().dependencies;
  const [isPaused, setIsPaused] = useState(false);
  const [idleTimer] = useState(() => createTimer(clock, () => setIsPaused(true)));

  useEffect(() => {
    if (!isCameraNeeded) return;
    idleTimer.start(CAMERA_IDLE_TIMEOUT_MS);
    return () => {
      idleTimer.cancel();
      setIsPaused(false);
    };
  }, [idleTimer, isCameraNeeded]);

  function recordActivity(): void {
    idleTimer.start(CAMERA_IDLE_TIMEOUT_MS);
    setIsPaused(false);
  }

  return { isPaused, recordActivity };
}
