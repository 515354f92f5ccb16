import { SILENCE_DB } from '../../src/audio/limits';
import type { RecordingEnd, RecordingStatus } from '../../src/native/audio-module';
import type { FakeCalls } from './fake-calls';
import type { FakeMedia, FakeMediaFiles } from './fake-media';

const SINGING_PEAK_DB = -12;

interface Recording {
  outputPath: string;
  maxDurationSec: number;
  media: FakeMedia;
  resolve(end: RecordingEnd): void;
}

/** The recording of the microphone or the camera. Time passes only through `advanceTo`. */
export class FakeRecorder {
  status: RecordingStatus = { durationSec: 0, peakDb: SILENCE_DB };
  private recording: Recording | undefined;

  constructor(
    private readonly files: FakeMediaFiles,
    private readonly calls: FakeCalls,
  ) {}

  get isRecording(): boolean {
    return this.recording !== undefined;
  }

  record(outputPath: string, maxDurationSec: number, media: FakeMedia): Promise<RecordingEnd> {
    this.status = { durationSec: 0, peakDb: SILENCE_DB };
    return new Promise((resolve, reject) => {
      this.recording = { outputPath, maxDurationSec, media, resolve };
      this.calls.runCall('startRecording').catch(error => {
        this.recording = undefined;
        reject(error);
      });
    });
  }

  /** Writes the take up to `durationSec`, and ends it with `limit` at its maximum duration. */
  async advanceTo(durationSec: number, peakDb = SINGING_PEAK_DB): Promise<void> {
    if (!this.recording) {
      throw new Error('advanceTo needs a pending recording');
    }
    const { outputPath, maxDurationSec, media } = this.recording;
    this.status = { durationSec, peakDb };
    await this.files.writeMedia(outputPath, { ...media, durationSec });
    if (durationSec >= maxDurationSec) {
      this.endRecording('limit');
    }
  }

  endRecording(end: RecordingEnd): void {
    this.recording?.resolve(end);
    this.recording = undefined;
  }
}
