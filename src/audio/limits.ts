export const MAX_DURATION_SEC = 240;

/** A key detection below this confidence reads "low". */
export const MIN_RELIABLE_CONFIDENCE = 0.5;

/** The level that meters report for digital silence. */
export const SILENCE_DB = -120;
