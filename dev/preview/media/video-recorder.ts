import { SILENCE_DB } from '../../../src/audio/limits';
import type { RecordingEnd } from '../../../src/native/audio-module';
import { writeFile, writeFileAt } from '../transport/files';
import { Recording } from './capture';

const MIME_TYPE = 'video/mp4;codecs=avc1,opus';
const CHUNK_INTERVAL_MS = 1000;

let recording: Recording | undefined;
let startTimeMs = 0;

/** Yields the parts of an mp4 file until `signal` aborts or `stream` ends. */
function encodeStream(stream: MediaStream, signal: AbortSignal): ReadableStream<Blob> {
  const recorder = new MediaRecorder(stream, { mimeType: MIME_TYPE });
  signal.addEventListener('abort', () => recorder.stop());
  return new ReadableStream({
    start(controller) {
      recorder.ondataavailable = event => controller.enqueue(event.data);
      recorder.onstop = () => controller.close();
      recorder.start(CHUNK_INTERVAL_MS);
    },
  });
}

async function writeChunks(chunks: ReadableStream<Blob>, outputPath: string): Promise<void> {
  await writeFile(outputPath, new Blob());
  let position = 0;
  // After a failed write, the recorder still delivers its last chunk to the stream.
  for await (const chunk of chunks.values({ preventCancel: true })) {
    await writeFileAt(outputPath, position, chunk);
    position += chunk.size;
  }
}

export async function recordVideo(
  stream: MediaStream,
  outputPath: string,
  maxDurationSec: number,
): Promise<RecordingEnd> {
  recording = new Recording();
  recording.connectMeter(stream);
  startTimeMs = performance.now();
  const limitTimer = setTimeout(() => recording?.end('limit'), 1000 * maxDurationSec);
  try {
    return await recording.waitForEnd(
      writeChunks(encodeStream(stream, recording.signal), outputPath),
    );
  } finally {
    clearTimeout(limitTimer);
    recording = undefined;
  }
}

export function stopVideoRecording(): void {
  recording?.end('stopped');
}

export function getRecordedDurationSec(): number {
  return recording ? (performance.now() - startTimeMs) / 1000 : 0;
}

export async function getCameraPeakDb(): Promise<number> {
  return recording?.getPeakDb() ?? SILENCE_DB;
}
