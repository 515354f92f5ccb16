import type { TaskOptions } from '../audio/audio-engine';
import { detectContainer } from '../audio/container';
import { MAX_IMPORT_DURATION_SEC } from '../audio/limits';
import { rejectOnAbort, runNativeTask, scaleProgress, throwIfAborted } from '../audio/tasks';
import { AppError } from '../native/errors';
import { createUnanalyzedProject } from './project';
import { deriveProjectName, shortenProjectName } from './project-name';
import type { ServiceContext } from './service-context';
import type { ProjectAnalyzer, ProjectImporter } from './services';
import { classifyFileErrors } from './storage/file-errors';
import { SOURCE_FILE_STEM } from './storage/layout';

/** The copy's name until its container is known. iOS writes a library video as QuickTime. */
const INCOMING_FILE = 'incoming.mov';

/** Decoding is the rest of an import's progress. */
const COPY_PROGRESS_SHARE = 0.4;

/**
 * A smaller file is copied in a fraction of a second. Only mp3 and ADTS can misstate their
 * duration, and 240 s of either is smaller than this.
 */
const MIN_SLOW_COPY_BYTES = 32_000_000;

/** Spares a slow copy. The estimate can be too low, so the copy is checked as well. */
function checkEstimatedDuration(durationSec: number): void {
  if (durationSec > MAX_IMPORT_DURATION_SEC) {
    throw new AppError('too-long', `the estimated durationSec is ${durationSec}`);
  }
}

export function createImporter(
  { device, engine, layout, staging }: ServiceContext,
  analyzer: ProjectAnalyzer,
): Omit<ProjectImporter, 'createRecordingDraft'> {
  const { documentPicker, fileStore, mediaPlatform } = device;

  async function importSource(
    name: string,
    sizeBytes: number,
    options: TaskOptions,
    copySource: (outputPath: string, copyOptions: TaskOptions) => Promise<void>,
  ): Promise<string> {
    const project = await staging.createProject(async directory => {
      const id = directory.projectId;
      const incomingPath = directory.resolvePath(INCOMING_FILE);
      const copy = copySource(incomingPath, scaleProgress(options, 0, COPY_PROGRESS_SHARE));
      await classifyFileErrors(fileStore, copy, sizeBytes);

      const sourceFile = `${SOURCE_FILE_STEM}.${await detectContainer(fileStore, incomingPath)}`;
      const sourcePath = directory.resolvePath(sourceFile);
      await fileStore.movePath(incomingPath, sourcePath);

      const info = await engine.validateImport(
        { sourcePath, decodedDirectory: layout.getDecodedDirectory(id) },
        scaleProgress(options, COPY_PROGRESS_SHARE, 1),
      );
      const sourceBytes = await fileStore.getFileSize(sourcePath);
      throwIfAborted(options.signal);
      return createUnanalyzedProject({ id, name, sourcePath: sourceFile, sourceBytes, ...info });
    });
    analyzer.startAnalysis(project.id);
    return project.id;
  }

  return {
    async importFile(file, fallbackName, options = {}) {
      if (file.sizeBytes >= MIN_SLOW_COPY_BYTES) {
        // A provider may be unable to seek in a file that it can copy.
        const estimate = documentPicker.estimateDurationSec(file).catch(() => 0);
        checkEstimatedDuration(await rejectOnAbort(estimate, options.signal));
      }
      const name = deriveProjectName(file.fileName, fallbackName);
      return importSource(name, file.sizeBytes, options, (outputPath, { signal }) =>
        rejectOnAbort(documentPicker.copyPickedFile(file, outputPath), signal),
      );
    },
    async importLibraryVideo({ assetUri, durationSec, sizeBytes }, name, options = {}) {
      checkEstimatedDuration(durationSec);
      return importSource(shortenProjectName(name), sizeBytes, options, (outputPath, copyOptions) =>
        runNativeTask(mediaPlatform, copyOptions, (taskId, reportProgress) =>
          mediaPlatform.copyLibraryVideo(taskId, assetUri, outputPath, reportProgress),
        ),
      );
    },
  };
}
