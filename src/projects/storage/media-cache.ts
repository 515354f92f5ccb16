import { ignoreFailure } from '../../native/errors';
import type { FileStore } from '../../native/file-store';
import { listEntries } from './file-access';
import type { StorageLayout } from './layout';
import type { ProjectList } from './project-list';

/** Of the projects with decoded audio (up to about 100 MB each), this many newest keep it. */
const DECODED_PROJECT_COUNT = 3;

/**
 * Bounds the decoded audio and the exports, which can all be made again. No method rejects, because
 * the next launch deletes whatever is left.
 */
export class MediaCache {
  private lastOpenedId: string | undefined;
  private lastExportDirectory: string | undefined;

  constructor(
    private readonly fileStore: FileStore,
    private readonly layout: StorageLayout,
    private readonly list: ProjectList,
    private readonly isProcessing: (projectId: string) => boolean,
  ) {}

  /** Keeps the decoded audio of `projectId` until another project is opened. */
  retainDecodedAudio(projectId: string): Promise<void> {
    this.lastOpenedId = projectId;
    return this.trimDecodedAudio();
  }

  trimDecodedAudio(): Promise<void> {
    return ignoreFailure(
      this.deleteEntries(
        this.layout.decodedRoot,
        (id, cachedIds) => !this.needsAudio(id, cachedIds),
      ),
    );
  }

  /** Keeps only the latest export, which the app that received it may still be reading. */
  async retainExport(exportDirectory: string): Promise<void> {
    const previousDirectory = this.lastExportDirectory;
    this.lastExportDirectory = exportDirectory;
    if (previousDirectory) {
      await ignoreFailure(this.fileStore.deletePath(previousDirectory));
    }
  }

  deleteOldExports(): Promise<void> {
    const isObsolete = (projectId: string): boolean => projectId !== this.lastOpenedId;
    return ignoreFailure(this.deleteEntries(this.layout.exportsRoot, isObsolete));
  }

  async deleteProjectFiles(projectId: string): Promise<void> {
    await ignoreFailure(this.fileStore.deletePath(this.layout.getDecodedDirectory(projectId)));
    await ignoreFailure(this.fileStore.deletePath(this.layout.getExportsDirectory(projectId)));
  }

  private needsAudio(projectId: string, cachedIds: string[]): boolean {
    const { projects } = this.list.store.getState();
    const recentProjects = projects
      .filter(project => cachedIds.includes(project.id))
      .slice(0, DECODED_PROJECT_COUNT);
    return (
      projectId === this.lastOpenedId ||
      this.isProcessing(projectId) ||
      recentProjects.some(project => project.id === projectId)
    );
  }

  private async deleteEntries(
    directory: string,
    isObsolete: (projectId: string, cachedIds: string[]) => boolean,
  ): Promise<void> {
    const cachedIds = (await listEntries(this.fileStore, directory)).map(entry => entry.name);
    for (const projectId of cachedIds) {
      if (isObsolete(projectId, cachedIds)) {
        await this.fileStore.deletePath(`${directory}/${projectId}`);
      }
    }
  }
}
