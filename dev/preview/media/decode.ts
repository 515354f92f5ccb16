import { type AudioSample, AudioSampleSink } from 'mediabunny';

import type { DecodeRequest } from '../../../src/native/audio-module';
import { AppError } from '../../../src/native/errors';
import { createFileSource, getAudioTrack, getDurationSec, readInput } from './input';
import type { ReportProgress } from './tasks';
import { WavWriter } from './wav-writer';

const FLUSH_INTERVAL_SEC = 10;
/** Containers round timestamps, so a smaller step between blocks is not a gap or an overlap. */
const MAX_JITTER_SEC = 0.015;

/** Writes `block` at its timestamp: after silence if it is late, without its start if it is early. */
async function writeBlock(writer: WavWriter, block: AudioSample): Promise<void> {
  const { timestamp, sampleRate, numberOfChannels } = block;
  const samples = new Float32Array(block.numberOfFrames * numberOfChannels);
  block.copyTo(samples, { planeIndex: 0, format: 'f32' });
  block.close();
  if (writer.durationSec > 0 && Math.abs(timestamp - writer.durationSec) < MAX_JITTER_SEC) {
    return writer.appendSamples(samples);
  }
  await writer.appendSilenceUntil(timestamp);
  const overlapFrames = Math.round((writer.durationSec - timestamp) * sampleRate);
  return writer.appendSamples(samples.subarray(Math.max(0, overlapFrames) * numberOfChannels));
}

export function decodeAudio(request: DecodeRequest, reportProgress: ReportProgress): Promise<void> {
  return readInput(createFileSource(request.sourcePath), async input => {
    const durationSec = await getDurationSec(input);
    const sink = new AudioSampleSink(await getAudioTrack(input, request.trackId));
    let writer: WavWriter | undefined;
    for await (const block of sink.samples()) {
      // The decoder's format can differ from the container's, as for HE-AAC.
      writer ??= await WavWriter.open(request.outputPath, {
        sampleRate: block.sampleRate,
        channelCount: block.numberOfChannels,
        maxDurationSec: request.maxDurationSec,
        flushIntervalSec: FLUSH_INTERVAL_SEC,
      });
      await writeBlock(writer, block);
      reportProgress(writer.durationSec / durationSec);
      if (writer.isFull) {
        break;
      }
    }
    if (!writer) {
      throw new AppError('unsupported-format', `track ${request.trackId} has no decodable packet`);
    }
    await writer.appendSilenceUntil(request.minDurationSec);
    await writer.close();
  });
}
