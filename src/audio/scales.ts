export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_SEMITONE = 100;

/** Semitones above the tonic. */
const SCALE_INTERVALS = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  majorPentatonic: [0, 2, 4, 7, 9],
  minorPentatonic: [0, 3, 5, 7, 10],
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  blues: [0, 3, 5, 6, 7, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
} satisfies Record<string, number[]>;

export type ScaleName = keyof typeof SCALE_INTERVALS;

export const SCALE_NAMES = Object.keys(SCALE_INTERVALS) as ScaleName[];

export interface MusicalKey {
  /** Pitch class of the tonic; 0 is C. */
  key: number;
  scale: ScaleName;
}

/** In ascending order from the tonic. */
export function getScalePitchClasses({ key, scale }: MusicalKey): number[] {
  return SCALE_INTERVALS[scale].map(interval => (key + interval) % SEMITONES_PER_OCTAVE);
}
