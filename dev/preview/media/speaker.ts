import { addBackgroundListener } from './background';
import processorUrl from './speaker-processor?worker&url';
import { BLOCK_FRAMES, PROCESSOR_NAME, QUEUED_BLOCK_COUNT } from './speaker-queue';
import SpeakerWorker from './speaker-worker?worker';

/** On average, half of the oldest block has been played. */
const MEAN_QUEUED_FRAMES = (QUEUED_BLOCK_COUNT - 0.5) * BLOCK_FRAMES;

const worker = new SpeakerWorker();
let output: { context: AudioContext; controller: AbortController } | undefined;

export async function startOutput(sampleRate: number, onInterrupted: () => void): Promise<void> {
  if (output) {
    return;
  }
  const context = new AudioContext({ sampleRate });
  const controller = new AbortController();
  output = { context, controller };
  addBackgroundListener(() => {
    stopOutput();
    onInterrupted();
  }, controller.signal);

  await context.audioWorklet.addModule(processorUrl);
  // Closing the context any earlier would make `addModule` reject.
  if (controller.signal.aborted) {
    return context.close();
  }
  controller.signal.addEventListener('abort', () => context.close());

  const node = new AudioWorkletNode(context, PROCESSOR_NAME, { outputChannelCount: [2] });
  worker.postMessage('connect', [node.port]);
  node.connect(context.destination);
}

export function stopOutput(): void {
  output?.controller.abort();
  output = undefined;
}

export function getOutputLatencySec(): number {
  if (!output) {
    return 0;
  }
  const { sampleRate, baseLatency, outputLatency } = output.context;
  return MEAN_QUEUED_FRAMES / sampleRate + baseLatency + outputLatency;
}
