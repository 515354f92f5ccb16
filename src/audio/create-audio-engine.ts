import type { AnalysisStage, Take } from '../native/audio-module';
import type { AnalysisProgress, AudioEngine, ProjectPaths, TaskOptions } from './audio-engine';
import { createPlayer } from './player';
import { renderTake } from './render-take';
import { SourceDecoder } from './source-decoder';
import { probeSource, type AudioDevice } from './source-probe';
import { runNativeTask, scaleProgress } from './tasks';

/** Small, because the source has usually been decoded already and the bar then starts here. */
const DECODE_PROGRESS_SHARE = 0.15;

function createTake({ pitchFramesPath, kind }: ProjectPaths, wavPath: string): Take {
  return { wavPath, pitchFramesPath, hasFixedDuration: kind === 'video' };
}

function createStageOptions(
  { signal, onProgress }: TaskOptions<AnalysisProgress>,
  getStage: () => AnalysisStage,
): TaskOptions {
  return { signal, onProgress: fraction => onProgress?.({ stage: getStage(), fraction }) };
}

export function createAudioEngine(
  device: AudioDevice,
  resolveProjectPaths: (projectId: string) => Promise<ProjectPaths>,
): AudioEngine {
  const { dspEngine } = device;
  const decoder = new SourceDecoder(device);
  const { openTake, closeTake, ...player } = createPlayer(device);
  let openController: AbortController | undefined;

  /** `processTake` receives the options for the progress that remains after decoding. */
  async function runWithTake<Result>(
    projectId: string,
    options: TaskOptions,
    processTake: (take: Take, project: ProjectPaths, stepOptions: TaskOptions) => Promise<Result>,
  ): Promise<Result> {
    const project = await resolveProjectPaths(projectId);
    const decodeOptions = scaleProgress(options, 0, DECODE_PROGRESS_SHARE);
    const stepOptions = scaleProgress(options, DECODE_PROGRESS_SHARE, 1);
    return decoder.runWithWav(project, decodeOptions, wavPath =>
      processTake(createTake(project, wavPath), project, stepOptions),
    );
  }

  function closePlayer(): void {
    if (openController) {
      openController.abort();
      openController = undefined;
      closeTake();
    }
  }

  return {
    ...player,
    inspectSource: async sourcePath => (await probeSource(device, sourcePath)).info,
    validateImport: (paths, options = {}) => decoder.validateImport(paths, options),
    analyze(projectId, options = {}) {
      let currentStage: AnalysisStage = 'decoding';
      const stageOptions = createStageOptions(options, () => currentStage);
      return runWithTake(projectId, stageOptions, (take, _project, stepOptions) =>
        runNativeTask(dspEngine, stepOptions, (taskId, reportProgress) =>
          dspEngine.analyze(taskId, take.wavPath, take.pitchFramesPath, (stage, fraction) => {
            currentStage = stage;
            reportProgress(fraction);
          }),
        ),
      );
    },
    async render(projectId, target, options = {}) {
      await runWithTake(projectId, options, (take, project, stepOptions) =>
        renderTake(device, project, take, target, stepOptions),
      );
      return target.outputPath;
    },
    openPlayer(projectId, params) {
      closePlayer();
      openController = new AbortController();
      const { signal } = openController;
      return runWithTake(projectId, { signal }, (take, project) =>
        openTake(take, params, project.sampleRate, signal),
      );
    },
    closePlayer,
  };
}
