import { AppError } from '../native/errors';
import { createTimestamp, type Project } from './project';
import type { ServiceContext } from './service-context';
import { classifyFileErrors } from './storage/file-errors';
import { PITCH_FRAMES_FILE } from './storage/layout';

/** Creates an independent project with the same source, analysis and settings, and no exports. */
export async function copyProject(
  { device, repository, staging, unsavedSettings }: ServiceContext,
  projectId: string,
  name: string,
): Promise<Project> {
  const { fileStore } = device;
  const original = await repository.readProject(projectId);
  const originalDirectory = repository.getDirectory(projectId);
  const settings = await unsavedSettings.readLatest(projectId);
  const { sourcePath, analysisPath, thumbnailPath } = original;
  const relativePaths = [
    sourcePath,
    ...(thumbnailPath ? [thumbnailPath] : []),
    ...(original.status === 'ready' ? [analysisPath, PITCH_FRAMES_FILE] : []),
  ];

  return staging.createProject(async directory => {
    for (const relativePath of relativePaths) {
      const originalPath = originalDirectory.resolvePath(relativePath);
      if (await fileStore.hasPath(originalPath)) {
        const copy = fileStore.copyFile(originalPath, directory.resolvePath(relativePath));
        await classifyFileErrors(fileStore, copy, original.sourceBytes);
      } else if (relativePath === sourcePath) {
        throw new AppError('file-missing', `${originalPath} does not exist`);
      }
    }
    if (settings) {
      await directory.settings.write(settings);
    }
    const createdAt = createTimestamp();
    return { ...original, id: directory.projectId, name, createdAt, updatedAt: createdAt };
  });
}
