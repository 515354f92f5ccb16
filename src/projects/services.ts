import type { StoreApi } from 'zustand';

import type {
  AnalysisProgress,
  AudioPlayer,
  ExportFormat,
  TaskOptions,
} from '../audio/audio-engine';
import type { MixSettings, NoteEdit, Settings, TuneSettings } from '../audio/settings';
import type { AnalysisResult } from '../native/audio-module';
import type { MediaKind, PickedFile } from '../native/document-picker';
import type { ErrorCode } from '../native/errors';
import type { LibraryVideo } from '../native/photo-library';
import type { DeliveryOutcome } from '../native/share-sheet';
import type { Project } from './project';

/** Screens read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** One row of the Projects list. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'kind' | 'durationSec' | 'updatedAt'
> {
  /** `newer-format`: a later release stored it, so it can only be deleted. */
  status: Project['status'] | 'newer-format';
  thumbnailUri?: string;
  /** 9 peaks from 0 to 1; empty until the project is analyzed. */
  waveformPeaks: number[];
}

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest edit first. An unchanged row keeps its identity. */
  projects: ProjectSummary[];
}

export interface ProjectLibrary {
  store: ReadonlyStore<LibraryState>;
  /** Call it at launch, and again to retry. It reports failure through the store. */
  loadProjects(): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** A `name` over the length limit is shortened. */
  duplicateProject(projectId: string, name: string): Promise<void>;
  /** First stops the project's analysis, playback and export. */
  deleteProject(projectId: string): Promise<void>;
  deleteAllProjects(): Promise<void>;
}

export interface StorageMonitor {
  /** Projects, decoded audio and exports. */
  measureUsedBytes(): Promise<number>;
  /** True if the free space is below three times `sourceBytes`. */
  isLowForSource(sourceBytes: number): Promise<boolean>;
  /** Like `isLowForSource`, for a recording of the maximum duration. */
  isLowForRecording(kind: MediaKind): Promise<boolean>;
}

/** A take being recorded. If it is neither saved nor discarded, the next launch recovers it. */
export interface RecordingDraft {
  /** Where the microphone or camera must write. */
  outputPath: string;
  /**
   * Creates the project, starts its analysis and resolves with its id. Rejects with
   * `empty-recording` if nothing was recorded. After any other rejection the take is kept, and the
   * call can be repeated.
   */
  save(): Promise<string>;
  discard(): Promise<void>;
}

/**
 * An import copies and checks the source, starts its analysis, and resolves with the project's id.
 * If it rejects (`too-long`, `no-audio`, `unsupported-format`, `cancelled`, ...), no project remains.
 */
export interface ProjectImporter {
  /** The content decides the project's kind. `fallbackName` is for a blank file name. */
  importFile(file: PickedFile, fallbackName: string, options?: TaskOptions): Promise<string>;
  importLibraryVideo(video: LibraryVideo, name: string, options?: TaskOptions): Promise<string>;
  createRecordingDraft(kind: MediaKind, name: string): Promise<RecordingDraft>;
}

export type AnalysisJob =
  | ({ status: 'running' } & AnalysisProgress)
  | { status: 'finished'; analysis: AnalysisResult }
  | { status: 'failed'; errorCode: ErrorCode };

export interface ProjectAnalyzer {
  /** The latest job of each project since launch, by project id. */
  store: ReadonlyStore<Partial<Record<string, AnalysisJob>>>;
  /** The job is in the store when this returns. Does nothing while one is running. */
  startAnalysis(projectId: string): void;
  /** Keeps the take: its project becomes `failed`. */
  cancelAnalysis(projectId: string): void;
}

export type SaveStatus = 'saved' | 'saving' | 'failed';

/** An edit that cannot be written stays in memory, also after its session has closed. */
interface UnsavedEdits {
  /** The status of each project that was edited since launch, by project id. */
  store: ReadonlyStore<Partial<Record<string, SaveStatus>>>;
  /** It reports failure through the store. */
  saveAllProjects(): Promise<void>;
}

export interface SessionState {
  /** An unchanged part (`tune`, `mix`, `noteEdits`) keeps its identity. */
  settings: Settings;
  canUndo: boolean;
  canRedo: boolean;
  /** A failed save is retried automatically. */
  saveStatus: SaveStatus;
}

export type ExportDestination = 'photos' | 'share' | 'files';

export interface ExportRequest {
  /** `photos` always receives `mp4`, whatever this says. */
  format: ExportFormat;
  destination: ExportDestination;
}

/** An open project. Each edit reaches the player at once, is saved, and is one undo step. */
export interface ProjectSession {
  project: Project;
  analysis: AnalysisResult;
  /** Both stored copies of the settings were damaged, so the session starts from the defaults. */
  hasLostSettings: boolean;
  /** For the video view. */
  sourceUri: string;
  player: AudioPlayer;
  store: ReadonlyStore<SessionState>;
  updateTune(changes: Partial<TuneSettings>): void;
  updateMix(changes: Partial<MixSettings>): void;
  /** Undefined sets the note to Auto. */
  setNoteEdit(noteId: number, edit: NoteEdit | undefined): void;
  resetNoteEdits(): void;
  /** The edits until `endUndoGroup` form one undo step. */
  beginUndoGroup(): void;
  endUndoGroup(): void;
  undo(): void;
  redo(): void;
  /** Writes pending edits now. It reports failure through `saveStatus`. */
  saveNow(): Promise<void>;
  estimateExportBytes(format: ExportFormat): number;
  /**
   * Pauses playback, renders the current settings and hands the file to the destination. Rejects
   * with `photos-denied` before rendering if the permission is refused.
   */
  exportProject(request: ExportRequest, options?: TaskOptions): Promise<DeliveryOutcome>;
  /** Stops playback and any export, and writes pending edits. */
  close(): void;
}

export interface ProjectServices {
  library: ProjectLibrary;
  importer: ProjectImporter;
  analyzer: ProjectAnalyzer;
  storage: StorageMonitor;
  unsavedEdits: UnsavedEdits;
  /**
   * Closes the previous session. Rejects with `file-missing` if the source is gone, and with
   * `corrupt-analysis` if the project must be analyzed again, which also makes it `failed`.
   */
  openSession(projectId: string): Promise<ProjectSession>;
}
