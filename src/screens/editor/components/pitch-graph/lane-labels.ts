import { SEMITONES_PER_OCTAVE } from '../../../../audio/scales';

/** In points. Closer labels overlap. */
const MIN_LABEL_SPACING = 10;

function getIntervalSemitones(firstClass: number, secondClass: number): number {
  const difference = Math.abs(firstClass - secondClass);
  return Math.min(difference, SEMITONES_PER_OCTAVE - difference);
}

/** The pitch classes whose labels fit. Of two that would overlap, the earlier one is kept. */
export function selectLabeledClasses(pitchClasses: number[], pointsPerSemitone: number): number[] {
  const minSemitones = MIN_LABEL_SPACING / pointsPerSemitone;
  const labeledClasses: number[] = [];
  for (const pitchClass of pitchClasses) {
    if (labeledClasses.every(other => getIntervalSemitones(other, pitchClass) >= minSemitones)) {
      labeledClasses.push(pitchClass);
    }
  }
  return labeledClasses;
}
