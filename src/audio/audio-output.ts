import type { MediaPlatform } from '../native/audio-module';

/**
 * The output outlasts playback by this long, so that the fade-out reaches a Bluetooth speaker and
 * tapping one note after another does not restart the audio session.
 */
const IDLE_TIMEOUT_MS = 1000;

/** Keeps the speaker, and with it the system's audio focus, only while it is needed. */
export class AudioOutput {
  private isRunning = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly mediaPlatform: MediaPlatform) {}

  async start(sampleRate: number, onInterrupted: () => void): Promise<void> {
    this.clearIdleTimer();
    await this.mediaPlatform.startOutput(sampleRate, () => {
      this.isRunning = false;
      onInterrupted();
    });
    this.isRunning = true;
  }

  stop(): void {
    this.clearIdleTimer();
    this.isRunning = false;
    this.mediaPlatform.stopOutput();
  }

  setIdle(isIdle: boolean): void {
    if (isIdle && this.isRunning) {
      this.idleTimer ??= setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
    } else {
      this.clearIdleTimer();
    }
  }

  private clearIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = undefined;
  }
}
