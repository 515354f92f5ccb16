import type { Ref } from 'react';

export interface VideoHandle {
  /** Resolves when the frame is shown, or after a short timeout. */
  seek(positionSec: number): Promise<void>;
  getPositionSec(): Promise<number>;
}

/** A muted player that never takes audio focus. It fills its parent and shows the whole picture. */
export interface VideoViewProps {
  ref: Ref<VideoHandle>;
  uri: string;
  isPlaying: boolean;
  /** The handle is usable from here on. */
  onLoad(): void;
  onError(): void;
}
