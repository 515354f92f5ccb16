import type {
  CameraVideoOutput,
  Recorder,
  RecordingFinishedReason,
} from 'react-native-vision-camera';

import type { RecordingEnd } from '../audio-module';
import { AppError, ignoreFailure } from '../errors';

/** The code of AVError.diskFull, and CameraX's name for the same error. */
const DISK_FULL_PATTERN = /-11807|ERROR_INSUFFICIENT_STORAGE/;

/** One take. A vision-camera recorder cannot be reused. */
export class VideoRecording {
  /** Set once the recorder has started. */
  private recorder?: Recorder;
  private isStopRequested = false;
  private durationSec = 0;

  /** Resolves when the file is closed, which is later than the recorder's own stop. */
  async record(
    output: CameraVideoOutput,
    filePath: string,
    maxDurationSec: number,
  ): Promise<RecordingEnd> {
    try {
      const recorder = await output.createRecorder({ filePath, maxDuration: maxDurationSec });
      return await new Promise<RecordingEnd>((resolve, reject) => {
        recorder
          .startRecording(
            (_filePath, reason) => resolve(this.getRecordingEnd(reason)),
            // iOS reports a call or backgrounding as an error, and usually leaves a playable file.
            error => resolve(DISK_FULL_PATTERN.test(error.message) ? 'full' : 'interrupted'),
          )
          .then(() => this.handleStart(recorder), reject);
      });
    } catch (error) {
      throw new AppError('camera-unavailable', String(error));
    }
  }

  async stop(): Promise<void> {
    this.isStopRequested = true;
    // Android rejects if the recording has just ended by itself, which `record` reports.
    await ignoreFailure(this.recorder?.stopRecording());
  }

  getDurationSec(): number {
    // iOS reports NaN before the first frame, and Android reports 0 after the stop.
    this.durationSec = Math.max(this.durationSec, this.recorder?.recordedDuration || 0);
    return this.durationSec;
  }

  private handleStart(recorder: Recorder): void {
    this.recorder = recorder;
    if (this.isStopRequested) {
      this.stop();
    }
  }

  private getRecordingEnd(reason: RecordingFinishedReason): RecordingEnd {
    if (reason !== 'stopped') {
      return 'limit';
    }
    // Android also reports backgrounding as "stopped".
    return this.isStopRequested ? 'stopped' : 'interrupted';
  }
}
