import type { AudioEngine, ProjectPaths } from '../audio/audio-engine';
import { createAudioEngine } from '../audio/create-audio-engine';
import type { Device } from '../native/device';
import { UnsavedSettings } from './session/unsaved-settings';
import { PITCH_FRAMES_FILE, StorageLayout } from './storage/layout';
import { MediaCache } from './storage/media-cache';
import { ProjectList } from './storage/project-list';
import { ProjectRepository } from './storage/project-repository';
import { StagingArea } from './storage/staging-area';
import { WakeLock } from './wake-lock';

/** What the services share. Each member exists once per launch. */
export interface ServiceContext {
  device: Device;
  engine: AudioEngine;
  layout: StorageLayout;
  list: ProjectList;
  repository: ProjectRepository;
  staging: StagingArea;
  cache: MediaCache;
  unsavedSettings: UnsavedSettings;
  wakeLock: WakeLock;
}

export function createServiceContext(device: Device): ServiceContext {
  const { fileStore } = device;
  const layout = new StorageLayout(fileStore);
  const list = new ProjectList((projectId, relativePath) =>
    fileStore.getFileUri(layout.getProjectFilePath(projectId, relativePath)),
  );
  const repository = new ProjectRepository(device, layout, list);
  const staging = new StagingArea(fileStore, layout, repository);

  function isProcessing(projectId: string): boolean {
    return staging.isStaging(projectId) || repository.isAnalyzing(projectId);
  }

  async function resolveProjectPaths(projectId: string): Promise<ProjectPaths> {
    const { sourcePath, kind, sampleRate } = await repository.readProject(projectId);
    return {
      sourcePath: layout.getProjectFilePath(projectId, sourcePath),
      pitchFramesPath: layout.getProjectFilePath(projectId, PITCH_FRAMES_FILE),
      decodedDirectory: layout.getDecodedDirectory(projectId),
      kind,
      sampleRate,
    };
  }

  return {
    device,
    engine: createAudioEngine(device, resolveProjectPaths),
    layout,
    list,
    repository,
    staging,
    cache: new MediaCache(fileStore, layout, list, isProcessing),
    unsavedSettings: new UnsavedSettings(repository),
    wakeLock: new WakeLock(device.mediaPlatform),
  };
}
