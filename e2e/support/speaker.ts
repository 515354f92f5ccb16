import type { Page, Worker } from '@playwright/test';

export interface SpeakerRecording {
  countFrames(): Promise<number>;
  /** The left channel, at the project's sample rate. */
  readSamples(): Promise<Float32Array>;
}

function isSpeakerWorker(worker: Worker): boolean {
  return worker.url().includes('speaker-worker');
}

/**
 * Records the blocks on their way into the speaker's queue, so that the result does not depend on
 * whether a busy machine plays them in time.
 */
export async function recordSpeaker(page: Page): Promise<SpeakerRecording> {
  const worker =
    page.workers().find(isSpeakerWorker) ?? (await page.waitForEvent('worker', isSpeakerWorker));
  const interleaved = await worker.evaluateHandle(() => {
    const samples: number[] = [];
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (block: Float32Array) {
      samples.push(...block);
      postMessage.call(this, block);
    };
    return samples;
  });
  return {
    countFrames: () => interleaved.evaluate(samples => samples.length / 2),
    readSamples: () =>
      interleaved.evaluate(samples =>
        Float32Array.from(samples.filter((_, index) => index % 2 === 0)),
      ),
  };
}
