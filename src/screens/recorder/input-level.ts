/** The platforms report the peak of about this interval. */
export const READING_INTERVAL_MS = 100;

/** Longer than a breath between two phrases. */
const QUIET_WINDOW_READINGS = 3000 / READING_INTERVAL_MS;

/** Long enough to read the warning. */
const CLIPPING_HOLD_READINGS = 2000 / READING_INTERVAL_MS;

/** A raw phone microphone reads about -36 dBFS at 94 dB SPL, so soft singing peaks near -50 dBFS. */
const MIN_SINGING_PEAK_DB = -55;

const MIN_CLIPPING_PEAK_DB = -0.5;

const METER_FLOOR_DB = -70;

export type InputLevel = 'unknown' | 'quiet' | 'good' | 'clipping';

/** `peaksDb` are consecutive readings, oldest first. */
export function classifyLevel(peaksDb: number[]): InputLevel {
  if (Math.max(...peaksDb.slice(-CLIPPING_HOLD_READINGS)) >= MIN_CLIPPING_PEAK_DB) {
    return 'clipping';
  }
  if (Math.max(...peaksDb.slice(-QUIET_WINDOW_READINGS)) >= MIN_SINGING_PEAK_DB) {
    return 'good';
  }
  return peaksDb.length < QUIET_WINDOW_READINGS ? 'unknown' : 'quiet';
}

export function computeMeterFraction(peakDb: number): number {
  return Math.max(0, 1 - peakDb / METER_FLOOR_DB);
}

/** Amplitudes from 0 to 1, relative to the loudest reading, so that a quiet microphone draws a full waveform. */
export function normalizePeaks(peaksDb: number[]): number[] {
  const referenceDb = Math.max(MIN_SINGING_PEAK_DB, ...peaksDb);
  return peaksDb.map(peakDb => 10 ** ((peakDb - referenceDb) / 20));
}
