import { SILENCE_DB } from '../../../src/audio/limits';
import type { RecordingEnd, RecordingStatus } from '../../../src/native/audio-module';
import { AppError } from '../../../src/native/errors';
import { closeStream, openCaptureStream, Recording } from './capture';
import { WavWriter } from './wav-writer';

/** Blocks last 10 ms, so the page can stall for 30 s without losing audio. */
const MAX_QUEUED_BLOCKS = 3000;
/** The most audio that a reload can lose. */
const FLUSH_INTERVAL_SEC = 0.1;

let recording: Recording | undefined;
let durationSec = 0;

async function writeMicrophone(
  take: Recording,
  outputPath: string,
  maxDurationSec: number,
): Promise<void> {
  const stream = await openCaptureStream().catch(error => {
    throw new AppError('audio-unavailable', String(error));
  });
  try {
    take.connectMeter(stream);
    const [track] = stream.getAudioTracks();
    const blocks = new MediaStreamTrackProcessor({ track, maxBufferSize: MAX_QUEUED_BLOCKS });
    const writer = await WavWriter.open(outputPath, {
      sampleRate: track.getSettings().sampleRate!,
      channelCount: 1,
      maxDurationSec,
      flushIntervalSec: FLUSH_INTERVAL_SEC,
    });
    for await (const block of blocks.readable) {
      const samples = new Float32Array(block.numberOfFrames);
      block.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
      block.close();
      await writer.appendSamples(samples);
      durationSec = writer.durationSec;
      if (writer.isFull) {
        take.end('limit');
      }
      if (take.signal.aborted) {
        break;
      }
    }
    await writer.close();
  } finally {
    closeStream(stream);
  }
}

export function recordAudio(outputPath: string, maxDurationSec: number): Promise<RecordingEnd> {
  recording = new Recording();
  durationSec = 0;
  return recording
    .waitForEnd(writeMicrophone(recording, outputPath, maxDurationSec))
    .finally(() => {
      recording = undefined;
    });
}

export function stopRecording(): void {
  recording?.end('stopped');
}

export function getRecordingStatus(): RecordingStatus {
  return { durationSec, peakDb: recording?.getPeakDb() ?? SILENCE_DB };
}
