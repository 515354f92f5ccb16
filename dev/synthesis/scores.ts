import type { SungNote, TakeScore } from './voice';

const [A3, B3, C4, D4, E4, F4, G4, A4] = [57, 59, 60, 62, 64, 65, 67, 69];

/** Four phrases in A minor. */
const PHRASES = [
  { pitches: [A3, C4, E4, D4, C4, B3, A3], beatCounts: [1, 1, 2, 0.5, 0.5, 1, 2] },
  { pitches: [C4, D4, E4, A4, G4, F4, E4], beatCounts: [1, 0.5, 1, 2, 0.5, 1, 2] },
  { pitches: [A4, E4, F4, E4, D4, C4, B3], beatCounts: [2, 1, 0.5, 1, 1, 1.5, 1] },
  { pitches: [A3, C4, E4, D4, C4, B3, A3], beatCounts: [1, 1, 1, 0.5, 1, 0.5, 3] },
];

/** Applied in a cycle. The mean is near 0, so that the take has no overall tuning offset. */
const DETUNES_CENTS = [-30, 22, -14, 34, -24, 12, 28, -36, 16, -20, 14];

/** Applied in a cycle, so that the level swells and falls like a singer's. */
const GAINS = [0.5, 0.7, 0.95, 0.8, 0.6, 0.5, 0.35, 0.55, 0.7, 0.85, 1, 0.75, 0.45];

const BEAT_SEC = 0.5;
const BREATH_SEC = 0.4;
/** The silence that a consonant leaves between two notes. */
const NOTE_GAP_SEC = 0.04;
const MIN_VIBRATO_NOTE_SEC = 0.7;

function createOffPitchNote(
  noteIndex: number,
  midi: number,
  startSec: number,
  intervalSec: number,
): SungNote {
  return {
    midi,
    startSec,
    durationSec: intervalSec - NOTE_GAP_SEC,
    detuneCents: DETUNES_CENTS[noteIndex % DETUNES_CENTS.length],
    gain: GAINS[noteIndex % GAINS.length],
    scoopCents: noteIndex % 3 === 0 ? 90 : 30,
    vibratoCents: intervalSec >= MIN_VIBRATO_NOTE_SEC ? 28 : 8,
  };
}

function createSampleScore(): TakeScore {
  const notes: SungNote[] = [];
  let timeSec = BREATH_SEC;
  for (const { pitches, beatCounts } of PHRASES) {
    for (const [index, midi] of pitches.entries()) {
      const intervalSec = beatCounts[index] * BEAT_SEC;
      notes.push(createOffPitchNote(notes.length, midi, timeSec, intervalSec));
      timeSec += intervalSec;
    }
    timeSec += BREATH_SEC;
  }
  return { notes, durationSec: timeSec };
}

function createLongScore(durationSec: number, noteCount: number): TakeScore {
  const pitches = PHRASES.flatMap(phrase => phrase.pitches);
  const intervalSec = durationSec / noteCount;
  const notes = Array.from({ length: noteCount }, (_, index) =>
    createOffPitchNote(index, pitches[index % pitches.length], index * intervalSec, intervalSec),
  );
  return { notes, durationSec, sampleRate: 48000, channelCount: 2 };
}

/** An off-pitch melody in A minor: 28 notes in 18 s, 44.1 kHz mono. */
export const SAMPLE_SCORE = createSampleScore();

/** The largest take that the app accepts: 800 notes in 240 s, 48 kHz stereo. */
export const LONG_SCORE = createLongScore(240, 800);
