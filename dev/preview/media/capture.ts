import { SILENCE_DB } from '../../../src/audio/limits';
import type { RecordingEnd } from '../../../src/native/audio-module';
import { getErrorCode } from '../../../src/native/errors';
import { addBackgroundListener } from './background';

/** About 100 ms. */
const METER_WINDOW_FRAMES = 4096;

/** Opens the microphone without voice processing, and a camera if `video` is given. */
export function openCaptureStream(video?: MediaTrackConstraints): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    video,
  });
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** What audio and video recordings share: the level meter, and the reason that ends them. */
export class Recording {
  /** Aborts, with a RecordingEnd as its reason, when the recording must end. */
  readonly signal: AbortSignal;
  private readonly controller = new AbortController();
  private readonly context = new AudioContext();
  private readonly analyser = new AnalyserNode(this.context, { fftSize: METER_WINDOW_FRAMES });

  constructor() {
    this.signal = this.controller.signal;
    addBackgroundListener(() => this.end('interrupted'), this.signal);
  }

  connectMeter(stream: MediaStream): void {
    this.context.createMediaStreamSource(stream).connect(this.analyser);
  }

  /** Only the first reason counts. */
  end(reason: RecordingEnd): void {
    this.controller.abort(reason);
  }

  getPeakDb(): number {
    const samples = new Float32Array(METER_WINDOW_FRAMES);
    this.analyser.getFloatTimeDomainData(samples);
    return Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
  }

  /**
   * If `fileWritten` resolves without a call to `end`, the device was lost. Rejects only if the
   * microphone did not open, because the app discards a take that rejects.
   */
  async waitForEnd(fileWritten: Promise<void>): Promise<RecordingEnd> {
    try {
      await fileWritten;
      return this.signal.reason ?? 'interrupted';
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'audio-unavailable') {
        throw error;
      }
      return errorCode === 'storage-full' ? 'full' : 'interrupted';
    } finally {
      this.controller.abort();
      this.context.close();
    }
  }
}
