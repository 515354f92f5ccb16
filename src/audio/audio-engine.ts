import type {
  AnalysisResult,
  AnalysisStage,
  EngineParams,
  NoteTarget,
  PitchCurve,
  PlaybackSource,
  PlayerState,
  TimeRange,
} from '../native/audio-module';
import type { MediaKind } from '../native/document-picker';

export interface TaskOptions<Progress = number> {
  /** Aborting makes the task reject with `cancelled`. */
  signal?: AbortSignal;
  /** A numeric progress is the completed fraction, from 0 to 1. */
  onProgress?(progress: Progress): void;
}

export interface AnalysisProgress {
  stage: AnalysisStage;
  /** Of all stages together, from 0 to 1. */
  fraction: number;
}

/** An audio project's `mp4` has a still picture. */
export type ExportFormat = 'mp4' | 'm4a' | 'wav';

export interface RenderTarget {
  format: ExportFormat;
  params: EngineParams;
  outputPath: string;
}

export interface SourceInfo {
  kind: MediaKind;
  durationSec: number;
  /** Display width over height of a video. */
  aspectRatio?: number;
}

export interface SourcePaths {
  /** Its extension must match its content. */
  sourcePath: string;
  /** Holds the WAV of a source that needs decoding. It is created again if it was deleted. */
  decodedDirectory: string;
}

export interface ProjectPaths extends SourcePaths {
  pitchFramesPath: string;
  kind: MediaKind;
  /** The processing rate, which analysis determines. */
  sampleRate: number;
}

/** Plays the open project. */
export interface AudioPlayer {
  /** Rejects with `audio-unavailable` if the system refuses to play, as during a call. */
  play(): Promise<void>;
  /** Like `play`, for `range` only. */
  playRange(range: TimeRange): Promise<void>;
  pause(): void;
  seek(positionSec: number): void;
  setLoopRegion(region: TimeRange | undefined): void;
  setAB(source: PlaybackSource): void;
  /** Indexed by note id. Reflects every earlier `setParams` call. */
  getNoteTargets(): Promise<NoteTarget[]>;
  /** Reflects every earlier `setParams` call. */
  getPitchCurve(range: TimeRange): Promise<PitchCurve>;
  /**
   * Reports what is audible: soon after subscribing, after each command or parameter change, and on
   * every display frame during playback. Returns the function that unsubscribes.
   */
  subscribeToPlayback(listener: (state: PlayerState) => void): () => void;
}

/** Sequences DspEngine and MediaPlatform. A task that rejects leaves no partial file. */
export interface AudioEngine extends AudioPlayer {
  /** Decodes nothing and accepts any duration. Rejects with `no-audio` or `unsupported-format`. */
  inspectSource(sourcePath: string): Promise<SourceInfo>;
  /** Like `inspectSource`, but rejects with `too-long`, and then proves that the audio decodes. */
  validateImport(paths: SourcePaths, options?: TaskOptions): Promise<SourceInfo>;
  analyze(projectId: string, options?: TaskOptions<AnalysisProgress>): Promise<AnalysisResult>;
  /** Resolves with the output path. */
  render(projectId: string, target: RenderTarget, options?: TaskOptions): Promise<string>;
  /** Replaces the open project: paused at 0, tuned, with no loop region. */
  openPlayer(projectId: string, params: EngineParams): Promise<void>;
  closePlayer(): void;
  setParams(params: EngineParams): void;
}
