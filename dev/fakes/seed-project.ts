import type { AnalysisResult } from '../../src/native/audio-module';
import { createProjectServices } from '../../src/projects/create-services';
import type {
  AnalysisJob,
  ProjectAnalyzer,
  ProjectSession,
  ProjectSummary,
} from '../../src/projects/services';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeAudio, type FakeMedia } from './fake-media';

interface SeedOptions {
  name?: string;
  media?: FakeMedia;
  status?: Exclude<ProjectSummary['status'], 'analyzing'>;
  /** Replaces fields of the canned analysis. */
  analysis?: Partial<AnalysisResult>;
  /** Makes the project's saved edits. */
  edit?(session: ProjectSession): void;
}

/** Resolves with the project's job once it has finished or failed. */
export function waitForJob({ store }: ProjectAnalyzer, projectId: string): Promise<AnalysisJob> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkJob);
    function checkJob(): void {
      const job = store.getState()[projectId];
      if (job && job.status !== 'running') {
        unsubscribe();
        resolve(job);
      }
    }
    checkJob();
  });
}

function upgradeFormatVersion({ disk }: FakeDevice, projectId: string): void {
  for (const path of disk.findFiles(`${projectId}/project.`)) {
    disk.writeFile(path, JSON.stringify({ ...JSON.parse(disk.readFile(path)), formatVersion: 2 }));
  }
  disk.keyValues.delete('project-index');
}

/** Stores a project as an earlier launch would have. Call it before the app starts. */
export async function seedProject(
  device: FakeDevice,
  { name = 'Take', media = createFakeAudio(), status, analysis = {}, edit }: SeedOptions = {},
): Promise<string> {
  const earlierDevice = createFakeDevice({ disk: device.disk });
  earlierDevice.dspEngine.analysisOverrides = analysis;
  if (status === 'failed') {
    earlierDevice.calls.failNext('analyze', 'interrupted');
  }
  const services = createProjectServices(earlierDevice);
  await services.library.loadProjects();
  const file = earlierDevice.documentPicker.offerFile(`${name}.${media.container}`, media);
  const projectId = await services.importer.importFile(file, name);
  await waitForJob(services.analyzer, projectId);
  if (edit) {
    const session = await services.openSession(projectId);
    edit(session);
    await session.saveNow();
    session.close();
    await services.library.loadProjects();
  }
  earlierDevice.faults.terminate();
  if (status === 'newer-format') {
    upgradeFormatVersion(device, projectId);
  }
  return projectId;
}
