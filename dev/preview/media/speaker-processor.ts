import { PROCESSOR_NAME, QUEUED_BLOCK_COUNT } from './speaker-queue';

// TypeScript's dom library lacks the globals of an audio worklet.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** Plays interleaved stereo blocks. It requests one for each that ends, so the latency is constant. */
class SpeakerProcessor extends AudioWorkletProcessor {
  private readonly blocks: Float32Array[] = [];
  private sampleIndex = 0;

  constructor() {
    super();
    this.port.onmessage = event => this.blocks.push(event.data);
    for (let index = 0; index < QUEUED_BLOCK_COUNT; index++) {
      this.port.postMessage('request');
    }
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    const [block] = this.blocks;
    if (block) {
      for (let frame = 0; frame < left.length; frame++) {
        left[frame] = block[this.sampleIndex++];
        right[frame] = block[this.sampleIndex++];
      }
      if (this.sampleIndex === block.length) {
        this.blocks.shift();
        this.sampleIndex = 0;
        this.port.postMessage('request');
      }
    }
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, SpeakerProcessor);
