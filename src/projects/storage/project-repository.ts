import { Mutex } from 'async-mutex';

import { getErrorCode, ignoreFailure } from '../../native/errors';
import type { FileStore } from '../../native/file-store';
import { createTimestamp, type Project } from '../project';
import { listEntries, readJson } from './file-access';
import { classifyFileErrors } from './file-errors';
import {
  createNewerFormatEntry,
  failUnfinishedAnalysis,
  indexEntrySchema,
  type IndexEntry,
} from './index-entry';
import type { EntryType, StorageLayout } from './layout';
import { ProjectDirectory } from './project-directory';
import { ProjectIndex, type StorageDevice } from './project-index';
import type { ProjectList } from './project-list';
import type { StoredSettings } from './stored-settings';

/** Serializes all access to the stored projects, and keeps the index in step with them. */
export class ProjectRepository {
  private readonly fileStore: FileStore;
  private readonly index: ProjectIndex;
  private readonly mutex = new Mutex();
  /** Any other project that is stored as `analyzing` was interrupted, and reads as `failed`. */
  private readonly analyzingIds = new Set<string>();

  constructor(
    device: StorageDevice,
    private readonly layout: StorageLayout,
    list: ProjectList,
  ) {
    this.fileStore = device.fileStore;
    this.index = new ProjectIndex(device, layout, list, id => this.readIndexEntry(id));
  }

  getDirectory(projectId: string, type: EntryType = 'project'): ProjectDirectory {
    const path = this.layout.getEntryPath(projectId, type);
    return new ProjectDirectory(this.fileStore, projectId, path);
  }

  isAnalyzing(projectId: string): boolean {
    return this.analyzingIds.has(projectId);
  }

  loadIndex(): Promise<void> {
    return this.runExclusive(() => this.index.loadStoredEntries());
  }

  /** Resolves with the names in the projects directory. */
  reconcileIndex(): Promise<string[]> {
    return this.runExclusive(async () => {
      const entries = await listEntries(this.fileStore, this.layout.projectsRoot);
      const entryNames = entries.map(entry => entry.name);
      await this.index.reconcile(entryNames);
      return entryNames;
    });
  }

  /** Reads the rows of `projectIds` again, and those of projects whose settings were saved. */
  refreshIndex(projectIds: string[] = []): Promise<void> {
    return this.runExclusive(() => this.index.refreshEntries(projectIds));
  }

  /** Gives `access` the project's files. It must be brief, and must not call the repository. */
  accessProject<Result>(
    projectId: string,
    access: (project: Project, directory: ProjectDirectory) => Promise<Result> | Result,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      const directory = this.getDirectory(projectId);
      return access(await this.readCurrentProject(directory), directory);
    });
  }

  readProject(projectId: string): Promise<Project> {
    return this.accessProject(projectId, project => project);
  }

  /** Turns a partial or recording directory into a project with one atomic rename. */
  addProject(directory: ProjectDirectory, project: Project): Promise<void> {
    return this.changeProjects([project.id], async () => {
      await directory.project.write(project);
      await this.fileStore.movePath(directory.path, this.getDirectory(project.id).path);
      this.trackStatus(project.id, project.status);
    });
  }

  updateProject(projectId: string, changes: Partial<Project>): Promise<void> {
    return this.changeProjects([projectId], async () => {
      // First, so that an analysis ends in the list even if the disk refuses the write.
      this.trackStatus(projectId, changes.status);
      const directory = this.getDirectory(projectId);
      const project = await this.readCurrentProject(directory);
      await this.index.markDirty(projectId);
      await directory.project.write({ ...project, ...changes });
    });
  }

  /** Leaves the list to `refreshIndex`, so that its cost is independent of the project count. */
  saveSettings(projectId: string, settings: StoredSettings): Promise<void> {
    return this.accessProject(projectId, async (project, directory) => {
      await directory.settings.write(settings);
      await this.index.markDirty(projectId);
      await directory.project.write({ ...project, updatedAt: createTimestamp() });
    });
  }

  removeProjects(projectIds: string[]): Promise<void> {
    return this.changeProjects(projectIds, async () => {
      const removals = projectIds.map(id => this.removeDirectory(id));
      // A failure must not release the mutex while other removals are running.
      await Promise.allSettled(removals);
      await Promise.all(removals);
    });
  }

  /** Renames the directory first, because an interrupted deletion would leave half a project. */
  private async removeDirectory(projectId: string): Promise<void> {
    const path = this.layout.getEntryPath(projectId, 'project');
    const partialPath = this.layout.getEntryPath(projectId, 'partial');
    if (await this.fileStore.hasPath(path)) {
      await this.fileStore.movePath(path, partialPath);
      await ignoreFailure(this.fileStore.deletePath(partialPath));
    }
  }

  private runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return classifyFileErrors(this.fileStore, this.mutex.runExclusive(work));
  }

  /** Afterwards the list shows what is stored, whether or not `change` succeeded. */
  private changeProjects(projectIds: string[], change: () => Promise<void>): Promise<void> {
    return this.runExclusive(() => change().finally(() => this.index.refreshEntries(projectIds)));
  }

  private trackStatus(projectId: string, status: Project['status'] | undefined): void {
    if (status === 'analyzing') {
      this.analyzingIds.add(projectId);
    } else if (status) {
      this.analyzingIds.delete(projectId);
    }
  }

  private async readCurrentProject(directory: ProjectDirectory): Promise<Project> {
    const project = await directory.readProject(this.index.getName(directory.projectId));
    return this.isAnalyzing(project.id) ? project : failUnfinishedAnalysis(project);
  }

  private async readIndexEntry(projectId: string): Promise<IndexEntry | undefined> {
    try {
      return indexEntrySchema.parse(await this.readCurrentProject(this.getDirectory(projectId)));
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'file-missing':
          return undefined;
        case 'newer-format': {
          const { primaryPath } = this.getDirectory(projectId).project;
          return createNewerFormatEntry(projectId, await readJson(this.fileStore, primaryPath));
        }
        default:
          throw error;
      }
    }
  }
}
