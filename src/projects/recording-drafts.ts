import type { SourceInfo } from '../audio/audio-engine';
import type { MediaKind } from '../native/document-picker';
import { AppError, getErrorCode, ignoreFailure, type ErrorCode } from '../native/errors';
import { createTimestamp, createUnanalyzedProject } from './project';
import { shortenProjectName } from './project-name';
import type { ServiceContext } from './service-context';
import type { ProjectAnalyzer, RecordingDraft } from './services';
import { readFileSize } from './storage/file-access';
import { classifyFileErrors } from './storage/file-errors';
import { createId, SOURCE_FILE_STEM } from './storage/layout';
import type { ProjectDirectory } from './storage/project-directory';

/** Deleted before saving, to make room for the project's files when the take has filled the disk. */
const RESERVE_FILE = 'reserve.txt';
const RESERVE_BYTES = 32_768;

const UNPLAYABLE_ERROR_CODES: ErrorCode[] = ['file-missing', 'no-audio', 'unsupported-format'];

/**
 * About half a second of audio. Both platforms report any unexpected probe failure as
 * `unsupported-format`, so a larger file becomes a project even if it seems unplayable.
 */
const MAX_EMPTY_TAKE_BYTES = 100_000;

/** Takes are recorded into their own directories, which outlive a crash. */
export class RecordingDrafts {
  /** Takes that are being recorded or saved, and that recovery must therefore skip. */
  private readonly activeIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly analyzer: ProjectAnalyzer,
  ) {}

  async createDraft(kind: MediaKind, name: string): Promise<RecordingDraft> {
    const { device, repository, wakeLock } = this.context;
    const directory = repository.getDirectory(createId(), 'recording');
    this.activeIds.add(directory.projectId);
    const preparation = this.prepareDirectory(directory, kind, shortenProjectName(name));
    const outputPath = await classifyFileErrors(device.fileStore, preparation);
    const releaseWakeLock = wakeLock.acquire();
    let saveResult: Promise<string> | undefined;
    return {
      outputPath,
      save: () => {
        releaseWakeLock();
        saveResult ??= this.saveTake(directory).catch(error => {
          saveResult = undefined;
          throw error;
        });
        return saveResult;
      },
      discard: async () => {
        releaseWakeLock();
        await ignoreFailure(saveResult);
        await classifyFileErrors(device.fileStore, device.fileStore.deletePath(directory.path));
      },
    };
  }

  /** Saves the takes that a crash or a failed save left. One that fails stays for the next call. */
  async recoverTakes(recordingIds: string[]): Promise<void> {
    const { repository } = this.context;
    for (const id of recordingIds) {
      if (!this.activeIds.has(id)) {
        await ignoreFailure(this.saveTake(repository.getDirectory(id, 'recording')));
      }
    }
  }

  private async prepareDirectory(
    directory: ProjectDirectory,
    kind: MediaKind,
    name: string,
  ): Promise<string> {
    const { camera, fileStore } = this.context.device;
    const id = directory.projectId;
    const sourcePath = `${SOURCE_FILE_STEM}.${kind === 'video' ? camera.fileExtension : 'wav'}`;
    await fileStore.createDirectory(directory.path);
    await fileStore.writeText(directory.resolvePath(RESERVE_FILE), ' '.repeat(RESERVE_BYTES));
    await directory.project.write(
      createUnanalyzedProject({ id, name, kind, sourcePath, sourceBytes: 0, durationSec: 0 }),
    );
    return directory.resolvePath(sourcePath);
  }

  private saveTake(directory: ProjectDirectory): Promise<string> {
    this.activeIds.add(directory.projectId);
    const save = classifyFileErrors(this.context.device.fileStore, this.createProject(directory));
    return save.finally(() => this.activeIds.delete(directory.projectId));
  }

  private async createProject(directory: ProjectDirectory): Promise<string> {
    const { fileStore } = this.context.device;
    const project = await directory.readProject();
    const sourcePath = directory.resolvePath(project.sourcePath);
    const sourceBytes = await readFileSize(fileStore, sourcePath);
    const info = await this.inspectTake(sourcePath);
    if (!info && sourceBytes <= MAX_EMPTY_TAKE_BYTES) {
      await ignoreFailure(fileStore.deletePath(directory.path));
      throw new AppError('empty-recording', `${sourcePath} has no playable audio`);
    }
    await fileStore.deletePath(directory.resolvePath(RESERVE_FILE));
    await this.context.repository.addProject(directory, {
      ...project,
      ...info,
      sourceBytes,
      updatedAt: createTimestamp(),
    });
    this.analyzer.startAnalysis(project.id);
    return project.id;
  }

  /** Undefined if the file holds no playable audio. Rejects if that could not be determined. */
  private async inspectTake(sourcePath: string): Promise<SourceInfo | undefined> {
    try {
      return await this.context.engine.inspectSource(sourcePath);
    } catch (error) {
      if (UNPLAYABLE_ERROR_CODES.includes(getErrorCode(error))) {
        return undefined;
      }
      throw error;
    }
  }
}
