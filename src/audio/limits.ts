export const MAX_DURATION_SEC = 240;

/** Codec padding can make a file of the maximum duration this long. */
export const MAX_IMPORT_DURATION_SEC = MAX_DURATION_SEC + 0.1;

export const MAX_SAMPLE_RATE = 192_000;

export const MAX_CHANNEL_COUNT = 8;

/** A key detection below this confidence reads "low". */
export const MIN_RELIABLE_CONFIDENCE = 0.5;

/** The level that meters report for digital silence. */
export const SILENCE_DB = -120;

/** The frame rate of the engine's pitch tracks and curves. */
export const PITCH_FRAMES_PER_SEC = 100;
