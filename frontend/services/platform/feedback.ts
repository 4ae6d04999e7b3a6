import type { ErrorReporter, Feedback } from '../../types/dependencies';
import { createTonePlayer } from './tones';
import { createVibrator } from './vibration';

export function createFeedback(errorReporter: ErrorReporter): Feedback {
  return { playTone: createTonePlayer(errorReporter), vibrate: createVibrator(errorReporter) };
}
