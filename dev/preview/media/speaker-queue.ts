/** A multiple of Web Audio's 128-frame render quantum. */
export const BLOCK_FRAMES = 512;

/** About 130 ms, which covers the round trip to the engine on a busy machine. */
export const QUEUED_BLOCK_COUNT = 12;

export const PROCESSOR_NAME = 'speaker';
