import {
  BlobSource,
  EncodedPacketSink,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';

import { MAX_IMPORT_DURATION_SEC } from '../../../src/audio/limits';
import type { AudioTrackInfo, MediaInfo } from '../../../src/native/audio-module';
import { AppError } from '../../../src/native/errors';
import { createFileSource, getAudioTrack, getDurationSec, readInput } from './input';

async function describeAudioTrack(track: InputAudioTrack): Promise<AudioTrackInfo> {
  return {
    trackId: track.id,
    codec: (await track.getCodec()) ?? String(await track.getInternalCodecId()),
    sampleRate: await track.getSampleRate(),
    channelCount: await track.getNumberOfChannels(),
    isDecodable: await track.canDecode(),
  };
}

/** Mediabunny reports missing data as the end of a track, which decoding would pad with silence. */
async function checkLastPacket(track: InputVideoTrack): Promise<void> {
  if (!(await new EncodedPacketSink(track).getPacket(Infinity, { metadataOnly: true }))) {
    throw new AppError('unsupported-format', `the last packet of track ${track.id} is missing`);
  }
}

export function probeMedia(path: string): Promise<MediaInfo> {
  return readInput(createFileSource(path), async input => {
    const video = await input.getPrimaryVideoTrack();
    if (video) {
      await checkLastPacket(video);
    }
    return {
      durationSec: await getDurationSec(input),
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
