import type { Container } from '../../src/audio/container';
import type { AudioTrackInfo, EngineParams, MediaInfo } from '../../src/native/audio-module';
import { AppError } from '../../src/native/errors';
import type { FileStore } from '../../src/native/file-store';
import type { FakeDisk } from './fake-disk';

/** A fake media file is its container's real signature, followed by this description as JSON. */
export interface FakeMedia extends MediaInfo {
  container: Container;
  /** What the header claims, if that is not `durationSec`. */
  headerDurationSec?: number;
  /** Where the audio ends, if that is before `durationSec`. */
  audioDurationSec?: number;
  /** The parameters that an export was rendered with. */
  params?: EngineParams;
}

const SIGNATURES: Record<Container, string> = {
  wav: 'RIFF....WAVE',
  m4a: '....ftypM4A ',
  mp4: '....ftypisom',
  mov: '....ftypqt  ',
  mp3: '\xff\xfb',
  aac: '\xff\xf1',
};

export const AAC_TRACK: AudioTrackInfo = {
  trackId: 1,
  codec: 'aac ',
  sampleRate: 48000,
  channelCount: 2,
  isDecodable: true,
};

/** A WAV file of 12 s, unless `overrides` says otherwise. */
export function createFakeAudio(overrides: Partial<FakeMedia> = {}): FakeMedia {
  const { container = 'wav' } = overrides;
  const track = container === 'wav' ? { ...AAC_TRACK, codec: 'lpcm' } : AAC_TRACK;
  return { container, durationSec: 12, audioTracks: [track], ...overrides };
}

/** A portrait mp4 file of 12 s, unless `overrides` says otherwise. */
export function createFakeVideo(overrides: Partial<FakeMedia> = {}): FakeMedia {
  const videoTrack = { width: 1080, height: 1920 };
  return createFakeAudio({ container: 'mp4', videoTrack, ...overrides });
}

export function encodeFakeMedia(media: FakeMedia): string {
  return `${SIGNATURES[media.container]}\n${JSON.stringify(media)}\n`;
}

/** File access as native code has it: failures carry an error code. */
export class FakeMediaFiles {
  constructor(
    private readonly fileStore: FileStore,
    private readonly disk: FakeDisk,
  ) {}

  async readContent(path: string): Promise<string> {
    try {
      return await this.fileStore.readText(path);
    } catch (error) {
      throw new AppError(this.disk.hasPath(path) ? 'io-failed' : 'file-missing', String(error));
    }
  }

  async writeContent(path: string, content: string): Promise<void> {
    try {
      await this.fileStore.writeText(path, content);
    } catch (error) {
      const isFull = this.disk.getFreeBytes() === 0;
      throw new AppError(isFull ? 'storage-full' : 'io-failed', String(error));
    }
  }

  /** Undefined for a truncated file, or one that is not media. */
  async probeMedia(path: string): Promise<FakeMedia | undefined> {
    const description = /\n(\{.*\})\n$/.exec(await this.readContent(path));
    return description ? JSON.parse(description[1]) : undefined;
  }

  async readMedia(path: string): Promise<FakeMedia> {
    const media = await this.probeMedia(path);
    if (!media) {
      throw new AppError('unsupported-format', `${path} is not a media file`);
    }
    return media;
  }

  writeMedia(path: string, media: FakeMedia): Promise<void> {
    return this.writeContent(path, encodeFakeMedia(media));
  }
}
