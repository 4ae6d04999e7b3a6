import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createFeedback } from '../../frontend/services/platform/feedback';
import { resultStyles } from '../../frontend/theme';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const RESULTS = Object.keys(resultStyles);
const TONE_DIRECTORY = path.join(__dirname, '../../frontend/assets/tones');

const reportError = jest.fn();
const vibrateSystem = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
const emitPulse = Platform.OS === 'ios' ? vibrateSystem : impactAsync;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function getPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

async function playTones(feedback, results) {
  results.forEach(feedback.playTone);
  await jest.runAllTimersAsync();
}

describe('tones', () => {
  it('plays in silent mode without interrupting other audio', () => {
    createFeedback({ reportError });

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('loads every tone in advance and keeps the audio session active', () => {
    createFeedback({ reportError });

    expect(createAudioPlayer.mock.calls.map(([, options]) => options)).toEqual(
      RESULTS.map(() => ({ keepAudioSessionActive: true })),
    );
  });

  it('plays each result on its own player', async () => {
    await playTones(createFeedback({ reportError }), RESULTS);

    expect(getPlayers().map(({ play }) => play.mock.calls.length)).toEqual(RESULTS.map(() => 1));
  });

  it('bundles a different recording for each result', () => {
    const recordings = readdirSync(TONE_DIRECTORY).map((fileName) =>
      readFileSync(path.join(TONE_DIRECTORY, fileName), 'base64'),
    );

    expect(new Set(recordings).size).toBe(RESULTS.length);
  });

  it('seeks to the start before it plays', async () => {
    await playTones(createFeedback({ reportError }), ['VALID']);

    const [{ seekTo, play }] = getPlayers();
    expect(seekTo).toHaveBeenCalledWith(0);
    expect(seekTo.mock.invocationCallOrder[0]).toBeLessThan(play.mock.invocationCallOrder[0]);
  });

  it('reports a playback error instead of throwing it', async () => {
    const error = new Error('Audio session activation failed');
    const feedback = createFeedback({ reportError });
    getPlayers()[0].play.mockImplementation(() => {
      throw error;
    });

    await playTones(feedback, ['VALID']);

    expect(reportError.mock.calls).toEqual([[error]]);
  });

  it('reports a loading error once instead of throwing it', async () => {
    const error = new Error('Audio is unavailable');
    createAudioPlayer.mockImplementationOnce(() => {
      throw error;
    });

    await playTones(createFeedback({ reportError }), ['VALID', 'VOID']);

    expect(reportError.mock.calls).toEqual([[error]]);
  });
});

describe('vibration', () => {
  function recordPulseOffsets(result) {
    const startMs = Date.now();
    const offsetsMs = [];
    emitPulse.mockImplementation(() => offsetsMs.push(Date.now() - startMs));
    createFeedback({ reportError }).vibrate(result);
    jest.runAllTimers();
    return offsetsMs.join();
  }

  it('uses the system vibration on iOS and haptics on Android', () => {
    createFeedback({ reportError }).vibrate('VALID');

    const callCounts = [vibrateSystem.mock.calls.length, impactAsync.mock.calls.length];
    expect(callCounts).toEqual(Platform.select({ ios: [1, 0], android: [0, 1] }));
  });

  it('has a different pattern for each result', () => {
    const patterns = RESULTS.map(recordPulseOffsets);

    expect(new Set(patterns).size).toBe(RESULTS.length);
  });

  it('cancels the remaining pulses when the next result arrives', () => {
    const feedback = createFeedback({ reportError });
    feedback.vibrate('VOID');

    feedback.vibrate('VALID');
    jest.runAllTimers();

    expect(emitPulse).toHaveBeenCalledTimes(2);
  });

  it('reports a vibration error instead of throwing it', async () => {
    const error = new Error('No vibrator');
    emitPulse.mockImplementationOnce(() => {
      throw error;
    });

    createFeedback({ reportError }).vibrate('VALID');
    await jest.runAllTimersAsync();

    expect(reportError.mock.calls).toEqual([[error]]);
  });
});
