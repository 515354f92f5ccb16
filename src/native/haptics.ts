export interface Haptics {
  /** The light feedback for one step of a selection. */
  playTick(): void;
}
