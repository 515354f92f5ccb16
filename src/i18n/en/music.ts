import type { ScaleName } from '../../audio/scales';

const scales: Record<ScaleName, string> = {
  major: 'Major',
  minor: 'Minor',
  chromatic: 'Chromatic',
  majorPentatonic: 'Major pentatonic',
  minorPentatonic: 'Minor pentatonic',
  harmonicMinor: 'Harmonic minor',
  blues: 'Blues',
  dorian: 'Dorian',
  mixolydian: 'Mixolydian',
};

export const music = {
  scales,
  formatKey: (tonic: string, scale: ScaleName): string =>
    scale === 'chromatic' ? scales.chromatic : `${tonic} ${scales[scale].toLowerCase()}`,
  formatConfidence: (percent: number): string => `${percent}% sure`,
  formatLowConfidence: (percent: number): string => `low · ${percent}%`,
};
