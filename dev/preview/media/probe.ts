import { BlobSource, EncodedPacketSink, type Input, type InputAudioTrack } from 'mediabunny';

import { MAX_IMPORT_DURATION_SEC } from '../../../src/audio/limits';
import type { AudioTrackInfo, MediaInfo } from '../../../src/native/audio-module';
import { AppError } from '../../../src/native/errors';
import { createFileSource, getAudioTrack, getDurationSec, readInput } from './input';

/** Edit lists and rounding can make a header declare this much more than the packets hold. */
const MAX_MISSING_SEC = 0.5;

async function describeAudioTrack(track: InputAudioTrack): Promise<AudioTrackInfo> {
  return {
    trackId: track.id,
    codec: (await track.getCodec()) ?? String(await track.getInternalCodecId()),
    sampleRate: await track.getSampleRate(),
    channelCount: await track.getNumberOfChannels(),
    isDecodable: await track.canDecode(),
  };
}

/** Mediabunny ends a truncated video where its data ends, whereas a phone refuses it. */
async function checkCompleteness(input: Input, durationSec: number): Promise<void> {
  const declaredSec = (await input.getDurationFromMetadata()) ?? 0;
  if (durationSec < declaredSec - MAX_MISSING_SEC) {
    throw new AppError('unsupported-format', `the file has ${durationSec} s of ${declaredSec} s`);
  }
}

export function probeMedia(path: string): Promise<MediaInfo> {
  return readInput(createFileSource(path), async input => {
    const video = await input.getPrimaryVideoTrack();
    const durationSec = await getDurationSec(input);
    await checkCompleteness(input, durationSec);
    return {
      durationSec,
      audioTracks: await Promise.all((await input.getAudioTracks()).map(describeAudioTrack)),
      videoTrack: video
        ? { width: await video.getDisplayWidth(), height: await video.getDisplayHeight() }
        : undefined,
    };
  });
}

/** Stops once the sum exceeds `limitSec`. */
async function sumPacketDurations(track: InputAudioTrack, limitSec: number): Promise<number> {
  const sink = new EncodedPacketSink(track);
  let durationSec = 0;
  for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
    durationSec += packet.duration;
    if (durationSec > limitSec) {
      break;
    }
  }
  return durationSec;
}

export function measureAudioDuration(
  path: string,
  trackId: number,
  limitSec: number,
): Promise<number> {
  return readInput(createFileSource(path), async input =>
    sumPacketDurations(await getAudioTrack(input, trackId), limitSec),
  );
}

export function estimateDurationSec(file: Blob): Promise<number> {
  return readInput(new BlobSource(file), async input => {
    const [track] = await input.getAudioTracks();
    // Mediabunny makes no estimate for ADTS.
    return (
      (await input.getDurationFromMetadata()) ?? sumPacketDurations(track, MAX_IMPORT_DURATION_SEC)
    );
  });
}
