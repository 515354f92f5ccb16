import type { AnalysisResult, DetectedNote } from '../../src/native/audio-module';
import { convertMidiToHz } from '../synthesis/pitch-units';

/** A3 C4 E4 D4 C4 B3 A3 E4, repeated. */
const MELODY_MIDI = [57, 60, 64, 62, 60, 59, 57, 64];
const DEVIATIONS_CENTS = [-30, 22, -14, 34, -24, 12, 8, -18];

/** The rest of each note's interval is silent. */
const SUNG_FRACTION = 0.8;

/** `noteCount` evenly spaced notes in A minor. Note 0 is an A3 that is 30 cents flat. */
export function createFakeNotes(noteCount: number, durationSec: number): DetectedNote[] {
  const intervalSec = durationSec / noteCount;
  return Array.from({ length: noteCount }, (_, id) => {
    const targetMidi = MELODY_MIDI[id % MELODY_MIDI.length];
    const deviationCents = DEVIATIONS_CENTS[id % DEVIATIONS_CENTS.length];
    return {
      id,
      startSec: id * intervalSec,
      endSec: (id + SUNG_FRACTION) * intervalSec,
      meanHz: convertMidiToHz(targetMidi + deviationCents / 100),
      targetMidi,
      deviationCents,
    };
  });
}

/** Eight notes, confidently in A minor, at a level that needs no input gain. */
export function createFakeAnalysis(durationSec: number): AnalysisResult {
  return {
    sampleRate: 48000,
    durationSec,
    detectedKey: 9,
    detectedScale: 'minor',
    confidence: 0.82,
    keyCandidates: [
      { key: 9, scale: 'minor', probability: 0.88 },
      { key: 0, scale: 'major', probability: 0.06 },
      { key: 4, scale: 'minor', probability: 0.03 },
      { key: 2, scale: 'minor', probability: 0.01 },
    ],
    pitchClassHistogram: [0.25, 0, 0.125, 0, 0.25, 0, 0, 0, 0, 0.25, 0, 0.125],
    tuningOffsetCents: -4,
    notes: createFakeNotes(MELODY_MIDI.length, durationSec),
    truePeakDb: -6,
    vocalLevelDb: -18,
    waveformPeaks: Array.from({ length: 128 }, (_, index) => 1 - (index % 16) / 16),
  };
}
