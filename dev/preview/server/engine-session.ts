import type {
  AnalysisResult,
  AnalysisStage,
  DspEngine,
  EngineParams,
  Take,
} from '../../../src/native/audio-module';
import { loadAddon } from '../../host/addon';

/** The page's side of the connection. A callback cannot cross it, so progress names its task. */
export interface ProgressFunctions {
  reportAnalysisProgress(taskId: number, stage: AnalysisStage, fraction: number): void;
  reportRenderProgress(taskId: number, fraction: number): void;
}

export interface EngineFunctions extends Omit<DspEngine, 'analyze' | 'render'> {
  analyze(taskId: number, wavPath: string, pitchFramesPath: string): Promise<AnalysisResult>;
  render(taskId: number, take: Take, params: EngineParams, outputPath: string): Promise<void>;
  renderPlayerFrames(frameCount: number): Float32Array;
}

interface EngineSession {
  functions: EngineFunctions;
  /** Ends the page's tasks and playback, as quitting the app would. */
  close(): void;
}

/** One page's use of the addon. Every path goes through `checkPath`. */
export function openEngineSession(
  checkPath: (path: string) => string,
  page: ProgressFunctions,
): EngineSession {
  const { dspEngine, renderPlayerFrames } = loadAddon();
  const taskIds = new Set<number>();
  let hasOpenedPlayer = false;

  const checkTake = (take: Take): Take => ({
    ...take,
    wavPath: checkPath(take.wavPath),
    pitchFramesPath: checkPath(take.pitchFramesPath),
  });

  return {
    functions: {
      ...dspEngine,
      renderPlayerFrames,
      probeWav: path => dspEngine.probeWav(checkPath(path)),
      analyze(taskId, wavPath, pitchFramesPath) {
        taskIds.add(taskId);
        return dspEngine.analyze(
          taskId,
          checkPath(wavPath),
          checkPath(pitchFramesPath),
          (stage, fraction) => page.reportAnalysisProgress(taskId, stage, fraction),
        );
      },
      render(taskId, take, params, outputPath) {
        taskIds.add(taskId);
        return dspEngine.render(taskId, checkTake(take), params, checkPath(outputPath), fraction =>
          page.reportRenderProgress(taskId, fraction),
        );
      },
      openPlayer(take, params) {
        hasOpenedPlayer = true;
        return dspEngine.openPlayer(checkTake(take), params);
      },
    },
    close() {
      taskIds.forEach(taskId => dspEngine.cancelTask(taskId));
      if (hasOpenedPlayer) {
        dspEngine.closePlayer();
      }
    },
  };
}
