import type { AudioTrackInfo, MediaInfo, MediaPlatform } from '../native/audio-module';
import type { Device } from '../native/device';
import { AppError } from '../native/errors';
import type { SourceInfo } from './audio-engine';
import { MAX_CHANNEL_COUNT, MAX_IMPORT_DURATION_SEC, MAX_SAMPLE_RATE } from './limits';

export type AudioDevice = Pick<Device, 'dspEngine' | 'mediaPlatform' | 'fileStore'>;

export interface SourceProbe {
  info: SourceInfo;
  /** The track to decode. Undefined for PCM WAV, which DspEngine reads itself. */
  trackId?: number;
}

/** An iPhone's spatial video has this track beside a stereo one with the same sound. */
const SPATIAL_AUDIO_CODEC = /apac/i;

/** These streams have no header that states their duration. */
const ESTIMATED_DURATION_EXTENSION = /\.(aac|mp3)$/;

function chooseAudioTrack({ audioTracks, videoTrack }: MediaInfo): AudioTrackInfo {
  if (videoTrack && audioTracks.length === 0) {
    throw new AppError('no-audio', 'audioTracks is empty');
  }
  const track = audioTracks.find(
    ({ isDecodable, codec, sampleRate, channelCount }) =>
      isDecodable &&
      !SPATIAL_AUDIO_CODEC.test(codec) &&
      sampleRate <= MAX_SAMPLE_RATE &&
      channelCount <= MAX_CHANNEL_COUNT,
  );
  if (!track) {
    throw new AppError('unsupported-format', `no usable track in ${JSON.stringify(audioTracks)}`);
  }
  return track;
}

function checkDuration(durationSec: number, maxDurationSec: number): void {
  if (durationSec <= 0) {
    throw new AppError('unsupported-format', `durationSec is ${durationSec}`);
  }
  if (durationSec > maxDurationSec) {
    throw new AppError('too-long', `durationSec ${durationSec} exceeds ${maxDurationSec}`);
  }
}

async function findDurationSec(
  mediaPlatform: MediaPlatform,
  sourcePath: string,
  media: MediaInfo,
): Promise<number> {
  // A fragmented mp4 can declare a duration of 0.
  if (media.durationSec > 0 && !ESTIMATED_DURATION_EXTENSION.test(sourcePath)) {
    return media.durationSec;
  }
  const { trackId } = chooseAudioTrack(media);
  return mediaPlatform.measureAudioDuration(sourcePath, trackId, MAX_IMPORT_DURATION_SEC);
}

/** Decides how a source is read, without decoding it. */
export async function probeSource(
  { dspEngine, mediaPlatform }: AudioDevice,
  sourcePath: string,
  maxDurationSec = Infinity,
): Promise<SourceProbe> {
  const wav = await dspEngine.probeWav(sourcePath);
  if (wav) {
    checkDuration(wav.durationSec, maxDurationSec);
    return { info: { kind: 'audio', durationSec: wav.durationSec } };
  }
  const media = await mediaPlatform.probeMedia(sourcePath);
  const durationSec = await findDurationSec(mediaPlatform, sourcePath, media);
  checkDuration(durationSec, maxDurationSec);
  const { trackId } = chooseAudioTrack(media);
  if (!media.videoTrack) {
    return { info: { kind: 'audio', durationSec }, trackId };
  }
  const { width, height } = media.videoTrack;
  const aspectRatio = width > 0 && height > 0 ? width / height : undefined;
  return { info: { kind: 'video', durationSec, aspectRatio }, trackId };
}
