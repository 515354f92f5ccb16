import {
  AudioSampleSink,
  AudioSampleSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputVideoTrack,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
  UrlSource,
} from 'mediabunny';

import stillPictureUrl from '../../../modules/audio-engine/assets/still-picture.mp4';
import type { EncodeRequest } from '../../../src/native/audio-module';
import { writeFile, writeFileAt } from '../transport/files';
import { createFileSource, getDurationSec, getVideoTrack, readInput } from './input';
import type { ReportProgress } from './tasks';

/** The packets of `track` before `endSec`. */
interface VideoClip {
  track: InputVideoTrack;
  endSec: number;
}

async function createMp4Output(path: string): Promise<Output> {
  await writeFile(path, new Blob());
  const file = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => writeFileAt(path, position, new Blob([data])),
  });
  return new Output({
    format: new Mp4OutputFormat(),
    target: new StreamTarget(file, { chunked: true }),
  });
}

/** Adds a video track to `output`. Returns a function that copies its packets up to `timeSec`. */
async function addVideoTrack(
  output: Output,
  { track, endSec }: VideoClip,
): Promise<(timeSec: number) => Promise<void>> {
  const source = new EncodedVideoPacketSource((await track.getCodec())!);
  output.addVideoTrack(source, { transformationMatrix: await track.getTransformationMatrix() });
  const decoderConfig = (await track.getDecoderConfig())!;
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getFirstPacket();
  return async timeSec => {
    while (packet && packet.timestamp < Math.min(timeSec, endSec)) {
      await source.add(packet, { decoderConfig });
      packet = await sink.getNextPacket(packet);
    }
  };
}

async function addAacTrack(output: Output, bitrate: number): Promise<AudioSampleSource> {
  // Chromium has no AAC encoder on Linux. This one is large, so it loads on first use.
  const { registerAacEncoder } = await import('@mediabunny/aac-encoder');
  registerAacEncoder();
  const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate }) });
  output.addAudioTrack(source);
  return source;
}

/** Writes the WAV as AAC, interleaved with `video`. No metadata is copied, so no location is. */
export function writeMp4(
  request: EncodeRequest,
  reportProgress: ReportProgress,
  video?: VideoClip,
): Promise<void> {
  return readInput(createFileSource(request.wavPath), async wav => {
    const durationSec = await getDurationSec(wav);
    const [wavTrack] = await wav.getAudioTracks();
    const output = await createMp4Output(request.outputPath);
    const copyVideoUntil = video && (await addVideoTrack(output, video));
    const audioSource = await addAacTrack(output, request.bitRate);
    await output.start();
    try {
      for await (const block of new AudioSampleSink(wavTrack).samples()) {
        await audioSource.add(block).finally(() => block.close());
        await copyVideoUntil?.(block.timestamp);
        reportProgress(block.timestamp / durationSec);
      }
      await copyVideoUntil?.(Infinity);
    } catch (error) {
      await output.cancel();
      throw error;
    }
    await output.finalize();
  });
}

export function replaceVideoAudio(
  videoPath: string,
  request: EncodeRequest,
  reportProgress: ReportProgress,
): Promise<void> {
  return readInput(createFileSource(videoPath), async input =>
    writeMp4(request, reportProgress, { track: await getVideoTrack(input), endSec: Infinity }),
  );
}

export async function createStillVideo(
  request: EncodeRequest,
  reportProgress: ReportProgress,
): Promise<void> {
  const endSec = await readInput(createFileSource(request.wavPath), getDurationSec);
  return readInput(new UrlSource(stillPictureUrl), async input =>
    writeMp4(request, reportProgress, { track: await getVideoTrack(input), endSec }),
  );
}
