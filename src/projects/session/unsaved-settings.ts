import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { Settings } from '../../audio/settings';
import type { DetectedNote } from '../../native/audio-module';
import type { SaveStatus } from '../services';
import type { ProjectRepository } from '../storage/project-repository';
import { serializeSettings, type StoredSettings } from '../storage/stored-settings';

interface SettingsSnapshot {
  settings: Settings;
  /** The notes that `settings.noteEdits` refers to. */
  notes: DetectedNote[];
}

/** Holds each project's edits until they are on disk, also after its session has closed. */
export class UnsavedSettings {
  readonly store = createStore<Partial<Record<string, SaveStatus>>>(() => ({}));
  private readonly snapshots = new Map<string, SettingsSnapshot>();
  private readonly mutex = new Mutex();

  constructor(private readonly repository: ProjectRepository) {}

  getSaveStatus(projectId: string): SaveStatus {
    return this.store.getState()[projectId] ?? 'saved';
  }

  setSnapshot(projectId: string, snapshot: SettingsSnapshot): void {
    this.snapshots.set(projectId, snapshot);
    if (this.getSaveStatus(projectId) === 'saved') {
      this.store.setState({ [projectId]: 'saving' });
    }
  }

  discardSnapshot(projectId: string): void {
    this.snapshots.delete(projectId);
    this.store.setState({ [projectId]: 'saved' });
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

  /** Never rejects: what cannot be written stays unsaved, with the status `failed`. */
  saveProject(projectId: string): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.writeSnapshot(projectId).catch(() => this.store.setState({ [projectId]: 'failed' })),
    );
  }

  /** Also brings the list up to date. */
  async saveAllProjects(): Promise<void> {
    await Promise.all([...this.snapshots.keys()].map(id => this.saveProject(id)));
    await this.repository.refreshIndex();
  }

  private async writeSnapshot(projectId: string): Promise<void> {
    const snapshot = this.snapshots.get(projectId);
    if (!snapshot) {
      return;
    }
    const stored = serializeSettings(snapshot.settings, snapshot.notes);
    await this.repository.saveSettings(projectId, stored);
    if (this.snapshots.get(projectId) === snapshot) {
      this.discardSnapshot(projectId);
    } else {
      // An edit made during the write is still unsaved.
      this.store.setState({ [projectId]: 'saving' });
    }
  }
}
