import type { RefObject } from 'react';

import { MAX_DURATION_SEC } from '../../audio/limits';
import type { MediaPlatform, RecordingEnd } from '../../native/audio-module';
import type { CameraHandle } from '../../native/camera-view';
import { AppError } from '../../native/errors';

/** The microphone or the camera. */
export interface CaptureSource {
  /** Rejects if recording cannot start. Otherwise resolves once the file is closed. */
  recordTake(outputPath: string): Promise<RecordingEnd>;
  /** Does nothing unless `recordTake` is pending. */
  stopRecording(): void;
  getDurationSec(): number;
  getPeakDb(): Promise<number>;
}

export function createMicrophoneSource(mediaPlatform: MediaPlatform): CaptureSource {
  return {
    recordTake: outputPath => mediaPlatform.recordAudio(outputPath, MAX_DURATION_SEC),
    stopRecording: () => mediaPlatform.stopRecording(),
    getDurationSec: () => mediaPlatform.getRecordingStatus().durationSec,
    getPeakDb: async () => mediaPlatform.getRecordingStatus().peakDb,
  };
}

export function createCameraSource(
  mediaPlatform: MediaPlatform,
  cameraRef: RefObject<CameraHandle | null>,
): CaptureSource {
  return {
    async recordTake(outputPath) {
      if (!cameraRef.current) {
        throw new AppError('camera-unavailable', 'the camera view is not mounted');
      }
      return cameraRef.current.recordVideo(outputPath, MAX_DURATION_SEC);
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
    getDurationSec: () => cameraRef.current?.getRecordedDurationSec() ?? 0,
    getPeakDb: () => mediaPlatform.getCameraPeakDb(),
  };
}
