import type { DspEngine, EngineParams, MediaPlatform, Take } from '../native/audio-module';
import { ignoreFailure } from '../native/errors';
import type { ProjectPaths, RenderTarget, TaskOptions } from './audio-engine';
import type { AudioDevice } from './source-probe';
import { runNativeTask, scaleProgress } from './tasks';

/** In bits per second. Transparent for stereo AAC-LC, and accepted by both platforms' encoders. */
export const AAC_BIT_RATE = 256_000;

/** Decoded AAC overshoots the encoder's input, so a higher ceiling would clip in the player. */
const MAX_AAC_CEILING_DB = -1;

/** The mix takes about this share of an encoded export's time. */
const MIX_PROGRESS_SHARE = 0.4;

function addAacHeadroom(params: EngineParams): EngineParams {
  const limiterCeilingDb = Math.min(params.mix.limiterCeilingDb, MAX_AAC_CEILING_DB);
  return { ...params, mix: { ...params.mix, limiterCeilingDb } };
}

function renderWav(
  dspEngine: DspEngine,
  take: Take,
  { params, outputPath }: Omit<RenderTarget, 'format'>,
  options: TaskOptions,
): Promise<void> {
  return runNativeTask(dspEngine, options, (taskId, reportProgress) =>
    dspEngine.render(taskId, take, params, outputPath, reportProgress),
  );
}

function encodeWav(
  mediaPlatform: MediaPlatform,
  project: ProjectPaths,
  wavPath: string,
  { format, outputPath }: RenderTarget,
  options: TaskOptions,
): Promise<void> {
  const request = { wavPath, outputPath, bitRate: AAC_BIT_RATE };
  return runNativeTask(mediaPlatform, options, (taskId, reportProgress) => {
    if (format === 'm4a') {
      return mediaPlatform.encodeAudio(taskId, request, reportProgress);
    }
    return project.kind === 'video'
      ? mediaPlatform.replaceVideoAudio(taskId, project.sourcePath, request, reportProgress)
      : mediaPlatform.createStillVideo(taskId, request, reportProgress);
  });
}

/** Writes `target.outputPath`, or leaves no file. */
export async function renderTake(
  { dspEngine, mediaPlatform, fileStore }: AudioDevice,
  project: ProjectPaths,
  take: Take,
  target: RenderTarget,
  options: TaskOptions,
): Promise<void> {
  const mixPath = `${target.outputPath}.wav`;
  try {
    if (target.format === 'wav') {
      await renderWav(dspEngine, take, target, options);
    } else {
      const mixTarget = { params: addAacHeadroom(target.params), outputPath: mixPath };
      await renderWav(dspEngine, take, mixTarget, scaleProgress(options, 0, MIX_PROGRESS_SHARE));
      const encodeOptions = scaleProgress(options, MIX_PROGRESS_SHARE, 1);
      await encodeWav(mediaPlatform, project, mixPath, target, encodeOptions);
    }
  } catch (error) {
    await ignoreFailure(fileStore.deletePath(target.outputPath));
    throw error;
  } finally {
    await ignoreFailure(fileStore.deletePath(mixPath));
  }
}
