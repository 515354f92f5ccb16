import { Mutex } from 'async-mutex';

import type { Settings } from '../../audio/settings';
import type { DetectedNote } from '../../native/audio-module';
import type { ProjectRepository } from '../storage/project-repository';
import { serializeSettings, type StoredSettings } from '../storage/stored-settings';

interface SettingsSnapshot {
  settings: Settings;
  /** The notes that `settings.noteEdits` refers to. */
  notes: DetectedNote[];
}

/** Holds each project's edits until they are on disk, also after its session has closed. */
export class UnsavedSettings {
  private readonly snapshots = new Map<string, SettingsSnapshot>();
  private readonly mutex = new Mutex();

  constructor(private readonly repository: ProjectRepository) {}

  has(projectId: string): boolean {
    return this.snapshots.has(projectId);
  }

  set(projectId: string, snapshot: SettingsSnapshot): void {
    this.snapshots.set(projectId, snapshot);
  }

  discard(projectId: string): void {
    this.snapshots.delete(projectId);
  }

  /** The unsaved settings, or else the stored ones. Undefined if the project has neither. */
  async readLatest(projectId: string): Promise<StoredSettings | undefined> {
    const snapshot = this.snapshots.get(projectId);
    return snapshot
      ? serializeSettings(snapshot.settings, snapshot.notes)
      : this.repository.accessProject(projectId, (_project, directory) =>
          directory.settings.read(),
        );
  }

  saveProject(projectId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const snapshot = this.snapshots.get(projectId);
      if (!snapshot) {
        return;
      }
      const stored = serializeSettings(snapshot.settings, snapshot.notes);
      await this.repository.saveSettings(projectId, stored);
      // An edit made during the write is still unsaved.
      if (this.snapshots.get(projectId) === snapshot) {
        this.snapshots.delete(projectId);
      }
    });
  }

  /** Also brings the list up to date. Never rejects: what cannot be written stays unsaved. */
  async saveAllProjects(): Promise<void> {
    await Promise.allSettled([...this.snapshots.keys()].map(id => this.saveProject(id)));
    await this.repository.refreshIndex();
  }
}
