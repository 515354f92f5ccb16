import type { AnalysisProgress, TaskOptions } from '../audio/audio-engine';
import { computeInputGainDb } from '../audio/input-gain';
import type { AnalysisResult } from '../native/audio-module';
import { ignoreFailure } from '../native/errors';
import type { Project } from './project';
import type { ServiceContext } from './service-context';
import { THUMBNAIL_FILE } from './storage/layout';

const ROW_PEAK_COUNT = 9;

/** A row's picture at three pixels per point, with room to crop a 16:9 frame to a square. */
const THUMBNAIL_SIZE_PX = 384;

/** The first frames of a video are often dark while the exposure settles. */
const THUMBNAIL_TIME_SEC = 1;

/** Averages each interval, because its maximum would be near 1 throughout most takes. */
function computeRowPeaks(peaks: number[]): number[] {
  const intervalLength = peaks.length / ROW_PEAK_COUNT;
  const means = Array.from({ length: ROW_PEAK_COUNT }, (_, index) => {
    const interval = peaks.slice(index * intervalLength, Math.ceil((index + 1) * intervalLength));
    return interval.reduce((mean, peak) => mean + peak / interval.length, 0);
  });
  const largestMean = Math.max(...means);
  return means.map(mean => (largestMean > 0 ? Number((mean / largestMean).toFixed(2)) : 0));
}

async function addThumbnail(
  { device, layout, repository }: ServiceContext,
  projectId: string,
): Promise<void> {
  const project = await repository.readProject(projectId);
  if (project.kind === 'audio' || project.thumbnailPath) {
    return;
  }
  await device.mediaPlatform.createThumbnail(
    layout.getProjectFilePath(projectId, project.sourcePath),
    Math.min(THUMBNAIL_TIME_SEC, project.durationSec / 2),
    THUMBNAIL_SIZE_PX,
    layout.getProjectFilePath(projectId, THUMBNAIL_FILE),
  );
  await repository.updateProject(projectId, { thumbnailPath: THUMBNAIL_FILE });
}

/** A durationSec of 0 means that project.json was lost or the take could not be probed. */
async function findMissingFields(
  { engine, layout, repository }: ServiceContext,
  projectId: string,
): Promise<Partial<Project>> {
  const { durationSec, sourcePath } = await repository.readProject(projectId);
  return durationSec > 0
    ? {}
    : engine.inspectSource(layout.getProjectFilePath(projectId, sourcePath));
}

/** Takes a project through `analyzing` to `ready`, or to `failed` if it rejects. */
export async function analyzeProject(
  context: ServiceContext,
  projectId: string,
  options: TaskOptions<AnalysisProgress>,
): Promise<AnalysisResult> {
  const { cache, engine, repository } = context;
  try {
    const missingFields = await findMissingFields(context, projectId);
    await repository.updateProject(projectId, { ...missingFields, status: 'analyzing' });
    // Without a thumbnail, the row shows the waveform.
    await ignoreFailure(addThumbnail(context, projectId));
    await cache.trimDecodedAudio();
    const analysis = await engine.analyze(projectId, options);
    await repository.accessProject(projectId, (project, directory) =>
      directory.writeAnalysis(project, analysis),
    );
    await repository.updateProject(projectId, {
      status: 'ready',
      durationSec: analysis.durationSec,
      sampleRate: analysis.sampleRate,
      inputGainDb: computeInputGainDb(analysis.truePeakDb),
      waveformPeaks: computeRowPeaks(analysis.waveformPeaks),
    });
    return analysis;
  } catch (error) {
    await ignoreFailure(repository.updateProject(projectId, { status: 'failed' }));
    throw error;
  }
}
