import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { FRONTEND_DIRECTORY } from '../server/paths';

interface Note {
  frequencyHz: number;
  durationMs: number;
}

const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'assets/tones');
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 32_000;
const FADE_MS = 5;
const PAUSE_MS = 35;
/** Saturation adds harmonics, which a phone's speaker plays louder than a pure sine wave. */
const SATURATION_GAIN = 2.5;

function createNotes(durationMs: number, ...frequenciesHz: number[]): Note[] {
  return frequenciesHz.map((frequencyHz) => ({ frequencyHz, durationMs }));
}

/** Admissions are high and rising. Refusals are lower, and differ in rhythm as well as pitch. */
const NOTES_BY_TONE_NAME: Record<string, Note[]> = {
  valid: [...createNotes(70, 1568), ...createNotes(130, 2349)],
  'bypass-admitted': createNotes(85, 1319, 1661, 1976),
  'already-used': createNotes(130, 466, 466, 466),
  void: createNotes(600, 392),
  'wrong-type': createNotes(100, 988, 740, 988, 740),
  'not-found': [...createNotes(150, 784), ...createNotes(300, 523)],
  'wrong-event': createNotes(140, 1047, 831, 622),
};

function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Returns the note's samples, followed by a pause. The fades prevent clicks. */
function synthesizeNote({ frequencyHz, durationMs }: Note): number[] {
  const sampleCount = getSampleCount(durationMs);
  const fadeSampleCount = getSampleCount(FADE_MS);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const sine = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    const envelope = Math.min(1, index / fadeSampleCount, (sampleCount - index) / fadeSampleCount);
    return Math.round(PEAK_AMPLITUDE * envelope * Math.tanh(SATURATION_GAIN * sine));
  });
  return [...samples, ...new Array<number>(getSampleCount(PAUSE_MS)).fill(0)];
}

for (const [toneName, notes] of Object.entries(NOTES_BY_TONE_NAME)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesizeNote));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${toneName}.wav`), waveFile.toBuffer());
}
