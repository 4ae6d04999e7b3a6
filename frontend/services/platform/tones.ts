import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import mapValues from 'lodash/mapValues';

import type { ScanResult } from '../../types/api';
import type { ErrorReporter, Feedback } from '../../types/dependencies';

const TONE_ASSETS: Record<ScanResult, number> = {
  VALID: require('../../assets/tones/valid.wav'),
  ALREADY_USED: require('../../assets/tones/already-used.wav'),
  WRONG_TYPE: require('../../assets/tones/wrong-type.wav'),
  NOT_FOUND: require('../../assets/tones/not-found.wav'),
  WRONG_EVENT: require('../../assets/tones/wrong-event.wav'),
  VOID: require('../../assets/tones/void.wav'),
  BYPASS_ADMITTED: require('../../assets/tones/bypass-admitted.wav'),
};

async function loadPlayers(): Promise<Record<ScanResult, AudioPlayer>> {
  // Without keepAudioSessionActive, iOS deactivates the audio session after each tone.
  return mapValues(TONE_ASSETS, (asset) =>
    createAudioPlayer(asset, { keepAudioSessionActive: true }),
  );
}

/** Loads every tone at once, so that the first result sounds without delay. */
export function createTonePlayer({ reportError }: ErrorReporter): Feedback['playTone'] {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    reportError,
  );
  const playersPromise = loadPlayers().catch((error: unknown) => {
    reportError(error);
    return null;
  });

  async function playFromStart(result: ScanResult): Promise<void> {
    const players = await playersPromise;
    if (players === null) return;
    // A finished tone stays at its end.
    await players[result].seekTo(0);
    players[result].play();
  }

  return (result) => {
    playFromStart(result).catch(reportError);
  };
}
