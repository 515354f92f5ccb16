import { SEMITONES_PER_OCTAVE, type MusicalKey, type ScaleName } from './scales';

// Spelling uses the line of fifths: ... B♭ = -2, F = -1, C = 0, G = 1, ... B = 5, F♯ = 6 ...

const LETTERS_IN_FIFTHS = 'FCGDAEB';
const SEMITONES_PER_FIFTH = 7;
const G_FLAT_POSITION = -6;
const A_SHARP_POSITION = 10;

/** Semitones from a scale's tonic up to the major key with the same key signature. */
const RELATIVE_MAJOR_INTERVALS: Record<ScaleName, number> = {
  major: 0,
  minor: 3,
  chromatic: 0,
  majorPentatonic: 0,
  minorPentatonic: 3,
  harmonicMinor: 3,
  blues: 3,
  dorian: 10,
  mixolydian: 5,
};

export interface NoteName {
  /** The letter and its accidental, such as "B♭". */
  name: string;
  /** MIDI note 60 is in octave 4. */
  octave: number;
}

function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** The position of `midi` among the twelve that start at `lowestPosition`. */
function findFifthsPosition(midi: number, lowestPosition: number): number {
  return (
    lowestPosition + wrapIndex(midi * SEMITONES_PER_FIFTH - lowestPosition, SEMITONES_PER_OCTAVE)
  );
}

function findSpelledPosition(midi: number, { key, scale }: MusicalKey): number {
  const signature = findFifthsPosition(key + RELATIVE_MAJOR_INTERVALS[scale], G_FLAT_POSITION);
  // In A minor, the twelve spellings run from the blues scale's E♭ to the leading tone G♯.
  const position = findFifthsPosition(midi, signature - 3);
  // Outside the key signature, prefer B to C♭ and F to E♯.
  if (position < Math.min(G_FLAT_POSITION, signature - 1)) {
    return position + SEMITONES_PER_OCTAVE;
  }
  return position > A_SHARP_POSITION ? position - SEMITONES_PER_OCTAVE : position;
}

/** Spells a whole MIDI note or a pitch class for `musicalKey`: B♭, not A♯, in F major. */
export function spellNote(midi: number, musicalKey: MusicalKey): NoteName {
  const letterIndex = findSpelledPosition(midi, musicalKey) + 1;
  const alteration = Math.floor(letterIndex / LETTERS_IN_FIFTHS.length);
  const letter = LETTERS_IN_FIFTHS[wrapIndex(letterIndex, LETTERS_IN_FIFTHS.length)];
  return {
    name: letter + ['♭', '', '♯'][alteration + 1],
    octave: Math.floor((midi - alteration) / SEMITONES_PER_OCTAVE) - 1,
  };
}
