import { once } from 'es-toolkit/function/once';

import type { MediaPlatform } from '../native/audio-module';

/** Keeps the screen awake while anything holds the lock. */
export class WakeLock {
  private holderCount = 0;

  constructor(private readonly mediaPlatform: MediaPlatform) {}

  /** Returns the function that releases the lock. Calling that again does nothing. */
  acquire(): () => void {
    this.addHolders(1);
    return once(() => this.addHolders(-1));
  }

  private addHolders(count: number): void {
    this.holderCount += count;
    this.mediaPlatform.setKeepAwake(this.holderCount > 0);
  }
}
