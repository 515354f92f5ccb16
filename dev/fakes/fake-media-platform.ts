import type { EncodeRequest, MediaPlatform } from '../../src/native/audio-module';
import { AppError } from '../../src/native/errors';
import type { CallName, FakeCalls } from './fake-calls';
import { AAC_TRACK, createFakeAudio, type FakeMedia, type FakeMediaFiles } from './fake-media';
import type { FakePhotoLibrary } from './fake-photo-library';
import type { FakeRecorder } from './fake-recorder';

const STILL_PICTURE_TRACK = { width: 720, height: 720 };

export interface FakeMediaPlatform extends MediaPlatform {
  isKeptAwake: boolean;
  /** Undefined while the output is stopped. */
  outputSampleRate: number | undefined;
  outputLatencySec: number;
  /** Acts like a call or unplugged headphones. */
  interruptOutput(): void;
}

export function createFakeMediaPlatform(
  files: FakeMediaFiles,
  calls: FakeCalls,
  recorder: FakeRecorder,
  photoLibrary: FakePhotoLibrary,
): FakeMediaPlatform {
  let onOutputInterrupted: (() => void) | undefined;

  /** Like the real tasks, it leaves a partial file if it fails or is cancelled. */
  async function startTask(
    name: CallName,
    taskId: number,
    outputPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const partialWrite = files.writeContent(outputPath, 'partial');
    await Promise.all([partialWrite, calls.runCall(name, taskId, onProgress)]);
  }

  async function writeEncoded(request: EncodeRequest, format: Partial<FakeMedia>): Promise<void> {
    const mix = await files.readMedia(request.wavPath);
    await files.writeMedia(request.outputPath, { ...mix, audioTracks: [AAC_TRACK], ...format });
  }

  const platform: FakeMediaPlatform = {
    isKeptAwake: false,
    outputSampleRate: undefined,
    outputLatencySec: 0,
    interruptOutput() {
      platform.stopOutput();
      onOutputInterrupted?.();
    },

    async probeMedia(path) {
      await calls.runCall('probeMedia');
      const { container, audioTracks, videoTrack, ...media } = await files.readMedia(path);
      if (!path.endsWith(`.${container}`)) {
        throw new AppError('unsupported-format', `the extension of ${path} is not ${container}`);
      }
      return { durationSec: media.headerDurationSec ?? media.durationSec, audioTracks, videoTrack };
    },
    measureAudioDuration: async path => (await files.readMedia(path)).durationSec,
    async decodeAudio(taskId, request, onProgress) {
      await startTask('decodeAudio', taskId, request.outputPath, onProgress);
      const source = await files.readMedia(request.sourcePath);
      const audioSec = source.audioDurationSec ?? source.durationSec;
      const paddedSec = Math.max(audioSec, request.minDurationSec);
      const durationSec = Math.min(paddedSec, request.maxDurationSec);
      await files.writeMedia(request.outputPath, createFakeAudio({ durationSec }));
    },
    async encodeAudio(taskId, request, onProgress) {
      await startTask('encodeAudio', taskId, request.outputPath, onProgress);
      await writeEncoded(request, { container: 'm4a' });
    },
    async replaceVideoAudio(taskId, videoPath, request, onProgress) {
      await startTask('replaceVideoAudio', taskId, request.outputPath, onProgress);
      const { videoTrack } = await files.readMedia(videoPath);
      await writeEncoded(request, { container: 'mp4', videoTrack });
    },
    async createStillVideo(taskId, request, onProgress) {
      await startTask('createStillVideo', taskId, request.outputPath, onProgress);
      await writeEncoded(request, { container: 'mp4', videoTrack: STILL_PICTURE_TRACK });
    },
    async copyLibraryVideo(taskId, assetUri, outputPath, onProgress) {
      await startTask('copyLibraryVideo', taskId, outputPath, onProgress);
      await files.writeMedia(outputPath, photoLibrary.getMedia(assetUri));
    },
    cancelTask: taskId => calls.cancelTask(taskId),
    async createThumbnail(_videoPath, _timeSec, _maxSizePx, outputPath) {
      await calls.runCall('createThumbnail');
      await files.writeContent(outputPath, 'JPEG');
    },

    recordAudio: (outputPath, maxDurationSec) =>
      recorder.record(outputPath, maxDurationSec, createFakeAudio()),
    stopRecording: () => recorder.endRecording('stopped'),
    getRecordingStatus: () => recorder.status,
    getCameraPeakDb: async () => recorder.status.peakDb,

    async startOutput(sampleRate, onInterrupted) {
      await calls.runCall('startOutput');
      platform.outputSampleRate ??= sampleRate;
      onOutputInterrupted = onInterrupted;
    },
    stopOutput() {
      platform.outputSampleRate = undefined;
    },
    getOutputLatencySec: () => platform.outputLatencySec,
    setKeepAwake(isEnabled) {
      platform.isKeptAwake = isEnabled;
    },
  };
  return platform;
}
