import { CanvasSink, EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import type { AudioTrackInfo, MediaInfo } from '../../../src/native/audio-module';
import { createFileSource, getAudioTrack, getDurationSec, getVideoTrack, readInput } from './input';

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

/** An upright JPEG of the frame near `timeSec`, at most `maxSizePx` on each side. */
export function renderThumbnail(
  videoPath: string,
  timeSec: number,
  maxSizePx: number,
): Promise<Blob> {
  return readInput(createFileSource(videoPath), async input => {
    const track = await getVideoTrack(input);
    const frameTimeSec = Math.max(timeSec, await track.getFirstTimestamp());
    const { canvas: frame } = (await new CanvasSink(track).getCanvas(frameTimeSec))!;
    const scale = Math.min(1, maxSizePx / Math.max(frame.width, frame.height));
    const thumbnail = new OffscreenCanvas(scale * frame.width, scale * frame.height);
    thumbnail.getContext('2d')!.drawImage(frame, 0, 0, thumbnail.width, thumbnail.height);
    return thumbnail.convertToBlob({ type: 'image/jpeg' });
  });
}
