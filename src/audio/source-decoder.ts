import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit/function/memoize';

import { AppError, getErrorCode, ignoreFailure } from '../native/errors';
import type { SourceInfo, SourcePaths, TaskOptions } from './audio-engine';
import { MAX_IMPORT_DURATION_SEC } from './limits';
import { probeSource, type AudioDevice, type SourceProbe } from './source-probe';
import { runNativeTask } from './tasks';

/** Encoder delay and padding explain a decode that is this much shorter than its header says. */
const MAX_MISSING_AUDIO_SEC = 0.5;

function getDecodedPath({ decodedDirectory }: SourcePaths): string {
  return `${decodedDirectory}/audio.wav`;
}

/** Provides each source's audio as a WAV file that DspEngine can read. */
export class SourceDecoder {
  private readonly getMutex = memoize((_decodedDirectory: string) => new Mutex());

  constructor(private readonly device: AudioDevice) {}

  async validateImport(paths: SourcePaths, options: TaskOptions): Promise<SourceInfo> {
    const probe = await probeSource(this.device, paths.sourcePath, MAX_IMPORT_DURATION_SEC);
    await this.convertToWav(paths, probe, options);
    return probe.info;
  }

  /** Calls `processWav`, after decoding the source unless it is PCM WAV or was decoded before. */
  async runWithWav<Result>(
    paths: SourcePaths,
    options: TaskOptions,
    processWav: (wavPath: string) => Promise<Result>,
  ): Promise<Result> {
    const mutex = this.getMutex(paths.decodedDirectory);
    const wavPath = await mutex.runExclusive(() => this.prepareWav(paths, options));
    try {
      return await processWav(wavPath);
    } catch (error) {
      // The decoded file may be the damaged one, so a retry must start from the source.
      if (['unsupported-format', 'corrupt-analysis'].includes(getErrorCode(error))) {
        await ignoreFailure(this.device.fileStore.deletePath(paths.decodedDirectory));
      }
      throw error;
    }
  }

  private async prepareWav(paths: SourcePaths, options: TaskOptions): Promise<string> {
    const { fileStore } = this.device;
    if (!(await fileStore.hasPath(paths.sourcePath))) {
      throw new AppError('file-missing', `sourcePath ${paths.sourcePath} does not exist`);
    }
    if (await fileStore.hasPath(getDecodedPath(paths))) {
      return getDecodedPath(paths);
    }
    return this.convertToWav(paths, await probeSource(this.device, paths.sourcePath), options);
  }

  private async convertToWav(
    paths: SourcePaths,
    { info, trackId }: SourceProbe,
    options: TaskOptions,
  ): Promise<string> {
    const { fileStore, mediaPlatform } = this.device;
    const { sourcePath, decodedDirectory } = paths;
    if (trackId === undefined) {
      return sourcePath;
    }
    const isVideo = info.kind === 'video';
    const request = {
      sourcePath,
      trackId,
      outputPath: `${decodedDirectory}/partial.wav`,
      // The player's clock drives the picture, so a video's audio must span the whole video.
      minDurationSec: isVideo ? info.durationSec : 0,
      maxDurationSec: isVideo ? info.durationSec : MAX_IMPORT_DURATION_SEC,
    };
    try {
      await fileStore.createDirectory(decodedDirectory);
      await runNativeTask(mediaPlatform, options, (taskId, reportProgress) =>
        mediaPlatform.decodeAudio(taskId, request, reportProgress),
      );
      await this.checkDecodedDuration(request.outputPath, info.durationSec);
      await fileStore.movePath(request.outputPath, getDecodedPath(paths));
      return getDecodedPath(paths);
    } catch (error) {
      await ignoreFailure(fileStore.deletePath(decodedDirectory));
      throw error;
    }
  }

  /** A truncated file can have an intact header, and a decoder then just stops early. */
  private async checkDecodedDuration(wavPath: string, expectedSec: number): Promise<void> {
    const decodedSec = (await this.device.dspEngine.probeWav(wavPath))?.durationSec ?? 0;
    if (decodedSec === 0 || decodedSec < expectedSec - MAX_MISSING_AUDIO_SEC) {
      throw new AppError('unsupported-format', `decoded ${decodedSec} s of ${expectedSec} s`);
    }
  }
}
