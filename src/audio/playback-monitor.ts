import type { PlayerState } from '../native/audio-module';

type PlaybackListener = (state: PlayerState) => void;

/** Polls the player at most once per display frame, and only while its state can change. */
export class PlaybackMonitor {
  private readonly listeners = new Set<PlaybackListener>();
  private frameId: number | undefined;
  private transportVersion = 0;

  constructor(private readonly readState: () => Promise<PlayerState>) {}

  subscribe(listener: PlaybackListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  requestState(): void {
    this.frameId ??= requestAnimationFrame(() => this.publishState());
  }

  /** Drops a pending reply, which would show the position from before the command. */
  handleTransportCommand(): void {
    this.transportVersion++;
    this.requestState();
  }

  stopPolling(): void {
    this.transportVersion++;
    if (this.frameId !== undefined) {
      cancelAnimationFrame(this.frameId);
      this.frameId = undefined;
    }
  }

  private async publishState(): Promise<void> {
    this.frameId = undefined;
    const { transportVersion } = this;
    const state = await this.readState();
    if (transportVersion !== this.transportVersion) {
      return;
    }
    if (state.isPlaying) {
      this.requestState();
    }
    this.listeners.forEach(listener => listener(state));
  }
}
