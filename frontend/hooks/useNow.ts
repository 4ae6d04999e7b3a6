import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../constants/timing';
import { startInterval } from '../utils/timers';
import { useAppContext } from './useAppContext';

/** Returns the device time in milliseconds, read again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useAppContext().dependencies;
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(
    () => startInterval(clock, intervalMs, () => setNowMs(clock.now())),
    [clock, intervalMs],
  );
  return nowMs;
}
