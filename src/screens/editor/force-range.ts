import { CENTS_PER_SEMITONE, SEMITONES_PER_OCTAVE } from '../../audio/scales';
import type { NoteTarget } from '../../native/audio-module';

/** The semitone nearest to the note as it was sung. */
export function getSungMidi({ targetMidi, deviationCents }: NoteTarget): number {
  return Math.round(targetMidi + deviationCents / CENTS_PER_SEMITONE);
}

/** The engine moves a forced note by at most an octave. */
export function getForceRange(target: NoteTarget): { minMidi: number; maxMidi: number } {
  const sungMidi = getSungMidi(target);
  return { minMidi: sungMidi - SEMITONES_PER_OCTAVE, maxMidi: sungMidi + SEMITONES_PER_OCTAVE };
}
