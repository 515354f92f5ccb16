import { sumBy } from 'es-toolkit/math/sumBy';

import { MIN_RELIABLE_CONFIDENCE } from '../../audio/limits';
import { CENTS_PER_SEMITONE } from '../../audio/scales';
import type { AnalysisResult, DetectedNote } from '../../native/audio-module';

/** Below the softest singing into a raw phone microphone. */
const MAX_SILENCE_PEAK_DB = -70;

/** Longer than nearly every spoken syllable stays on one pitch. */
const MIN_HELD_NOTE_SEC = 0.25;

/** Of the voiced time. It is low, because calling a quick song speech is the worse mistake. */
const MIN_SINGING_HELD_SHARE = 0.2;

/** Fewer spoken syllables can fit a key by chance. */
const MIN_MELODY_NOTE_COUNT = 16;

/** Shorter notes are scoops and falls, which a singer does not count as range. */
const MIN_RANGE_NOTE_SEC = 0.12;

export type TakeContent = 'singing' | 'speech' | 'noise' | 'silence';

interface NoteSummary {
  lowestMidi: number;
  highestMidi: number;
  /** The distance to the nearest semitone, weighted by duration. */
  averageDriftCents: number;
}

function getDurationSec({ startSec, endSec }: DetectedNote): number {
  return endSec - startSec;
}

export function classifyContent({ confidence, notes, truePeakDb }: AnalysisResult): TakeContent {
  if (notes.length === 0) {
    return truePeakDb < MAX_SILENCE_PEAK_DB ? 'silence' : 'noise';
  }
  const heldNotes = notes.filter(note => getDurationSec(note) >= MIN_HELD_NOTE_SEC);
  const heldShare = sumBy(heldNotes, getDurationSec) / sumBy(notes, getDurationSec);
  const fitsKey = notes.length >= MIN_MELODY_NOTE_COUNT && confidence >= MIN_RELIABLE_CONFIDENCE;
  return heldShare >= MIN_SINGING_HELD_SHARE || fitsKey ? 'singing' : 'speech';
}

/** `notes` must not be empty. Like the key, the range is named without `tuningOffsetCents`. */
export function summarizeNotes(notes: DetectedNote[], tuningOffsetCents: number): NoteSummary {
  const longNotes = notes.filter(note => getDurationSec(note) >= MIN_RANGE_NOTE_SEC);
  const pitches = (longNotes.length > 0 ? longNotes : notes).map(
    note =>
      note.targetMidi + Math.round((note.deviationCents - tuningOffsetCents) / CENTS_PER_SEMITONE),
  );
  const totalDrift = sumBy(notes, note => Math.abs(note.deviationCents) * getDurationSec(note));
  return {
    lowestMidi: Math.min(...pitches),
    highestMidi: Math.max(...pitches),
    averageDriftCents: totalDrift / sumBy(notes, getDurationSec),
  };
}
