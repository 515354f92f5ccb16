import type { PcmAudio } from './voice';

export interface WavFormat {
  sampleRate: number;
  channelCount: number;
  encoding: 'int16' | 'float32';
}

export const WAV_HEADER_BYTES = 44;

const ENCODINGS = {
  int16: { formatTag: 1, sampleBytes: 2 },
  float32: { formatTag: 3, sampleBytes: 4 },
};
const INT16_MAX = 32767;

export function createWavHeader(format: WavFormat, dataBytes: number): Uint8Array<ArrayBuffer> {
  const { formatTag, sampleBytes } = ENCODINGS[format.encoding];
  const frameBytes = format.channelCount * sampleBytes;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );
  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, formatTag, true);
  view.setUint16(22, format.channelCount, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, format.sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, 8 * sampleBytes, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Encodes samples from -1 to 1 as a 16-bit PCM WAV file. */
export function encodeWav({ sampleRate, channels }: PcmAudio): Uint8Array<ArrayBuffer> {
  const channelCount = channels.length;
  const dataBytes = channelCount * channels[0].length * Int16Array.BYTES_PER_ELEMENT;
  const bytes = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  bytes.set(createWavHeader({ sampleRate, channelCount, encoding: 'int16' }, dataBytes));
  const interleaved = new Int16Array(bytes.buffer, WAV_HEADER_BYTES);
  channels.forEach((samples, channelIndex) => {
    for (let frame = 0; frame < samples.length; frame++) {
      interleaved[frame * channelCount + channelIndex] = Math.round(samples[frame] * INT16_MAX);
    }
  });
  return bytes;
}
