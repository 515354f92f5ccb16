import type { TaskOptions } from '../audio/audio-engine';
import { detectContainer } from '../audio/container';
import { MAX_IMPORT_DURATION_SEC } from '../audio/limits';
import { rejectOnAbort, runNativeTask, scaleProgress, throwIfAborted } from '../audio/tasks';
import { AppError } from '../native/errors';
import { createUnanalyzedProject } from './project';
import { deriveProjectName, shortenProjectName } from './project-name';
import type { ServiceContext } from './service-context';
import type { ProjectAnalyzer, ProjectImporter } from './services';
import { classifyFileErrors } from './storage/file-access';
import { SOURCE_FILE_STEM } from './storage/layout';

/** The copy's name until its container is known. iOS writes a library video as QuickTime. */
const INCOMING_FILE = 'incoming.mov';

/** Decoding is the rest of an import's progress. */
const COPY_PROGRESS_SHARE = 0.4;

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
      const name = deriveProjectName(file.fileName, fallbackName);
      return importSource(name, file.sizeBytes, options, (outputPath, { signal }) =>
        rejectOnAbort(documentPicker.copyPickedFile(file, outputPath), signal),
      );
    },
    async importLibraryVideo({ assetUri, durationSec, sizeBytes }, name, options = {}) {
      // Spares the copy. The library's figure can be truncated, so the copy is checked as well.
      if (durationSec > MAX_IMPORT_DURATION_SEC) {
        throw new AppError('too-long', `${assetUri} has durationSec ${durationSec}`);
      }
      return importSource(shortenProjectName(name), sizeBytes, options, (outputPath, copyOptions) =>
        runNativeTask(mediaPlatform, copyOptions, (taskId, reportProgress) =>
          mediaPlatform.copyLibraryVideo(taskId, assetUri, outputPath, reportProgress),
        ),
      );
    },
  };
}
