import { createWavHeader, WAV_HEADER_BYTES } from '../../synthesis/wav';
import { writeFile, writeFileAt } from '../transport/files';

interface WavWriterOptions {
  sampleRate: number;
  channelCount: number;
  /** Later audio is dropped. */
  maxDurationSec: number;
  /** The duration of audio that one request writes. */
  flushIntervalSec: number;
}

/** Until `close`, the header declares the largest length, so readers use all the data present. */
const UNFINISHED_DATA_BYTES = 2 ** 32 - WAV_HEADER_BYTES;

/** Streams interleaved samples into a float WAV file. Await each call before the next. */
export class WavWriter {
  private frameCount = 0;
  private flushedDurationSec = 0;
  private flushedBytes = 0;
  private readonly pendingBlocks: Float32Array<ArrayBuffer>[] = [];

  private constructor(
    private readonly path: string,
    private readonly options: WavWriterOptions,
  ) {}

  static async open(path: string, options: WavWriterOptions): Promise<WavWriter> {
    const writer = new WavWriter(path, options);
    await writeFile(path, writer.createHeader(UNFINISHED_DATA_BYTES));
    return writer;
  }

  get durationSec(): number {
    return this.frameCount / this.options.sampleRate;
  }

  get isFull(): boolean {
    return this.countSamplesUntil(this.options.maxDurationSec) === 0;
  }

  async appendSamples(samples: Float32Array<ArrayBuffer>): Promise<void> {
    const block = samples.subarray(0, this.countSamplesUntil(this.options.maxDurationSec));
    this.pendingBlocks.push(block);
    this.frameCount += block.length / this.options.channelCount;
    if (this.durationSec - this.flushedDurationSec >= this.options.flushIntervalSec) {
      await this.flushBlocks();
    }
  }

  appendSilenceUntil(timeSec: number): Promise<void> {
    const endSec = Math.min(timeSec, this.options.maxDurationSec);
    return this.appendSamples(new Float32Array(this.countSamplesUntil(endSec)));
  }

  async close(): Promise<void> {
    await this.flushBlocks();
    await writeFileAt(this.path, 0, this.createHeader(this.flushedBytes));
  }

  private countSamplesUntil(timeSec: number): number {
    const { sampleRate, channelCount } = this.options;
    return Math.max(0, Math.round(timeSec * sampleRate) - this.frameCount) * channelCount;
  }

  private createHeader(dataBytes: number): Blob {
    return new Blob([createWavHeader({ ...this.options, encoding: 'float32' }, dataBytes)]);
  }

  private async flushBlocks(): Promise<void> {
    const data = new Blob(this.pendingBlocks.splice(0));
    await writeFileAt(this.path, WAV_HEADER_BYTES + this.flushedBytes, data);
    this.flushedBytes += data.size;
    this.flushedDurationSec = this.durationSec;
  }
}
