// A take whose true peak is in this range keeps its level.
const MIN_WORKING_PEAK_DB = -12;
const MAX_WORKING_PEAK_DB = -1.5;

const TARGET_PEAK_DB = -3;

/** More would only amplify the noise of a nearly silent take. */
const MAX_INPUT_GAIN_DB = 30;

/** Raw phone microphones are very quiet, and many files peak at full scale. */
export function computeInputGainDb(truePeakDb: number): number {
  if (truePeakDb >= MIN_WORKING_PEAK_DB && truePeakDb <= MAX_WORKING_PEAK_DB) {
    return 0;
  }
  return Math.min(TARGET_PEAK_DB - truePeakDb, MAX_INPUT_GAIN_DB);
}
