import {
  ALL_FORMATS,
  CustomSource,
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  Logging,
  LogLevel,
  type Source,
} from 'mediabunny';

import { AppError, getErrorCode } from '../../../src/native/errors';
import { readFileRange } from '../transport/files';
import { host } from '../transport/host';

// It warns of unsupported codecs, which the app reports to the user itself.
Logging.level = LogLevel.Errors;

export function createFileSource(path: string): Source {
  return new CustomSource({
    getSize: () =>
      host.getFileSize(path).catch(error => {
        throw new AppError('file-missing', String(error));
      }),
    read: (start, end) => readFileRange(path, start, end),
    prefetchProfile: 'network',
  });
}

/** Opens `source` for the duration of `read`. A parser's or decoder's error is `unsupported-format`. */
export async function readInput<Result>(
  source: Source,
  read: (input: Input) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ source, formats: ALL_FORMATS });
  try {
    return await read(input);
  } catch (error) {
    throw getErrorCode(error) === 'unknown'
      ? new AppError('unsupported-format', String(error))
      : error;
  } finally {
    input.dispose();
  }
}

export async function getAudioTrack(input: Input, trackId: number): Promise<InputAudioTrack> {
  const track = (await input.getAudioTracks()).find(({ id }) => id === trackId);
  if (!track) {
    throw new AppError('no-audio', `no audio track has trackId ${trackId}`);
  }
  return track;
}

export async function getVideoTrack(input: Input): Promise<InputVideoTrack> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new AppError('unsupported-format', 'the file has no video track');
  }
  return track;
}

export async function getDurationSec(input: Input): Promise<number> {
  // The header of a video from MediaRecorder declares only the duration of its first fragment.
  if (await input.getPrimaryVideoTrack()) {
    return input.computeDuration();
  }
  return (await input.getDurationFromMetadata()) || input.computeDuration();
}
