import type { AnalysisStage, DspEngine } from '../../../src/native/audio-module';
import { host } from '../transport/host';

const analysisListeners = new Map<number, (stage: AnalysisStage, fraction: number) => void>();
const renderListeners = new Map<number, (fraction: number) => void>();

host.$functions.reportAnalysisProgress = (taskId, stage, fraction) =>
  analysisListeners.get(taskId)?.(stage, fraction);
host.$functions.reportRenderProgress = (taskId, fraction) =>
  renderListeners.get(taskId)?.(fraction);

/** The real engine, which runs in the Vite process. */
export const dspEngine: DspEngine = {
  analyze(taskId, wavPath, pitchFramesPath, onProgress) {
    analysisListeners.set(taskId, onProgress);
    return host
      .analyze(taskId, wavPath, pitchFramesPath)
      .finally(() => analysisListeners.delete(taskId));
  },
  render(taskId, take, params, outputPath, onProgress) {
    renderListeners.set(taskId, onProgress);
    return host
      .render(taskId, take, params, outputPath)
      .finally(() => renderListeners.delete(taskId));
  },
  probeWav: host.probeWav,
  cancelTask: host.cancelTask,
  openPlayer: host.openPlayer,
  closePlayer: host.closePlayer,
  setParams: host.setParams,
  // As `onPress` handlers, these two would get an event, which cannot be serialized.
  play: () => host.play(),
  pause: () => host.pause(),
  playRange: host.playRange,
  seek: host.seek,
  setLoopRegion: host.setLoopRegion,
  setPlaybackSource: host.setPlaybackSource,
  getPlayerState: host.getPlayerState,
  getNoteTargets: host.getNoteTargets,
  getPitchCurve: host.getPitchCurve,
};
