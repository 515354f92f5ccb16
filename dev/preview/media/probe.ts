import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import type { AudioTrackInfo, MediaInfo } from '../../../src/native/audio-module';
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

export function probeMedia(path: string): Promise<MediaInfo> {
  return readInput(createFileSource(path), async input => {
    const video = await input.getPrimaryVideoTrack();
    return {
      durationSec: await getDurationSec(input),
      audioTracks: await Promise.all((await input.getAudioTracks()).map(describeAudioTrack)),
      videoTrack: video
        ? { width: await video.getDisplayWidth(), height: await video.getDisplayHeight() }
        : undefined,
    };
  });
}

export function measureAudioDuration(
  path: string,
  trackId: number,
  limitSec: number,
): Promise<number> {
  return readInput(createFileSource(path), async input => {
    const sink = new EncodedPacketSink(await getAudioTrack(input, trackId));
    let durationSec = 0;
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
      durationSec += packet.duration;
      if (durationSec > limitSec) {
        break;
      }
    }
    return durationSec;
  });
}
