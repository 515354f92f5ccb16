import { ignoreFailure } from '../../native/errors';
import type { FileStore } from '../../native/file-store';
import type { Project } from '../project';
import { classifyFileErrors } from './file-errors';
import { createId, type StorageLayout } from './layout';
import type { ProjectDirectory } from './project-directory';
import type { ProjectRepository } from './project-repository';

type FillDirectory = (directory: ProjectDirectory) => Promise<Project>;

/** Builds imports and duplicates in partial directories, so that a project appears whole or not at all. */
export class StagingArea {
  private readonly activeIds = new Set<string>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly layout: StorageLayout,
    private readonly repository: ProjectRepository,
  ) {}

  isStaging(projectId: string): boolean {
    return this.activeIds.has(projectId);
  }

  async createProject(fillDirectory: FillDirectory): Promise<Project> {
    const projectId = createId();
    this.activeIds.add(projectId);
    try {
      return await classifyFileErrors(this.fileStore, this.buildProject(projectId, fillDirectory));
    } catch (error) {
      await ignoreFailure(this.deletePartialFiles(projectId));
      throw error;
    } finally {
      this.activeIds.delete(projectId);
    }
  }

  /** Never rejects, because the next launch tries again. */
  async deleteAbandonedDirectories(partialIds: string[]): Promise<void> {
    const abandonedIds = partialIds.filter(id => !this.isStaging(id));
    await Promise.allSettled(abandonedIds.map(id => this.deletePartialFiles(id)));
  }

  private async buildProject(projectId: string, fillDirectory: FillDirectory): Promise<Project> {
    const directory = this.repository.getDirectory(projectId, 'partial');
    await this.fileStore.createDirectory(directory.path);
    const project = await fillDirectory(directory);
    await this.repository.addProject(directory, project);
    return project;
  }

  private async deletePartialFiles(projectId: string): Promise<void> {
    await this.fileStore.deletePath(this.layout.getDecodedDirectory(projectId));
    await this.fileStore.deletePath(this.layout.getEntryPath(projectId, 'partial'));
  }
}
