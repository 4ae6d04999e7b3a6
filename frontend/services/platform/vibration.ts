import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { ScanResult } from '../../types/api';
import type { ErrorReporter, Feedback } from '../../types/dependencies';

const SHORT_PAUSE_MS = 120;
const LONG_PAUSE_MS = 450;

/** Both systems fix the duration of a pulse, so results differ in the pauses between pulses. */
const PULSE_DURATION_MS = Platform.OS === 'ios' ? 400 : 60;

const PAUSES_MS: Record<ScanResult, number[]> = {
  VALID: [],
  BYPASS_ADMITTED: [LONG_PAUSE_MS],
  WRONG_TYPE: [SHORT_PAUSE_MS],
  ALREADY_USED: [SHORT_PAUSE_MS, SHORT_PAUSE_MS],
  VOID: [SHORT_PAUSE_MS, SHORT_PAUSE_MS, SHORT_PAUSE_MS],
  NOT_FOUND: [LONG_PAUSE_MS, SHORT_PAUSE_MS],
  WRONG_EVENT: [SHORT_PAUSE_MS, LONG_PAUSE_MS],
};

async function emitPulse(): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS mutes haptics while the camera runs, but not the system vibration.
    Vibration.vibrate();
  } else {
    await impactAsync(ImpactFeedbackStyle.Heavy);
  }
}

/** A new result cancels the remaining pulses of the previous one. */
export function createVibrator({ reportError }: ErrorReporter): Feedback['vibrate'] {
  let nextPulseTimer: ReturnType<typeof setTimeout> | undefined;

  function emitPulses([pauseMs, ...laterPausesMs]: number[]): void {
    emitPulse().catch(reportError);
    if (pauseMs === undefined) return;
    nextPulseTimer = setTimeout(() => emitPulses(laterPausesMs), PULSE_DURATION_MS + pauseMs);
  }

  return (result) => {
    clearTimeout(nextPulseTimer);
    emitPulses(PAUSES_MS[result]);
  };
}
