import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The parts of ffprobe's report that tests read. */
interface ProbeReport {
  format: { duration: string; tags?: Record<string, string> };
  streams: {
    codec_type: 'audio' | 'video';
    codec_name: string;
    sample_rate?: string;
    side_data_list?: { rotation?: number }[];
  }[];
}

const CLICK_SEARCH_SAMPLE_RATE = 48000;

export async function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: (string | string[])[],
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(tool, ['-v', 'error', ...args.flat()], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return stdout;
}

async function readReport<Report>(path: string, args: (string | string[])[]): Promise<Report> {
  return JSON.parse(String(await runTool('ffprobe', [...args, ['-of', 'json'], path])));
}

export function probeFile(path: string): Promise<ProbeReport> {
  return readReport(path, ['-show_format', '-show_streams']);
}

/** The first channel from movie time 0, at the file's own rate unless `sampleRate` is given. */
export async function decodeSamples(path: string, sampleRate?: number): Promise<Float32Array> {
  const bytes = await runTool('ffmpeg', [
    ['-copyts', '-i', path],
    ['-af', 'pan=mono|c0=c0,aresample=async=1:first_pts=0'],
    sampleRate ? ['-ar', `${sampleRate}`] : [],
    ['-f', 'f32le', '-'],
  ]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Each video packet's checksum and presentation time, in decoding order. */
export async function listVideoPackets(path: string): Promise<{ md5: string; timeMs: number }[]> {
  const { packets } = await readReport<{ packets: { data_hash: string; pts_time: string }[] }>(
    path,
    [
      ['-select_streams', 'v'],
      ['-show_packets', '-show_data_hash', 'md5'],
    ],
  );
  return packets.map(packet => ({
    md5: packet.data_hash,
    timeMs: Math.round(1000 * Number(packet.pts_time)),
  }));
}

async function findFlashSec(path: string): Promise<number> {
  const { frames } = await readReport<{ frames: { pts_time: string }[] }>(path, [
    ['-select_streams', 'v'],
    ['-show_entries', 'frame=pts_time'],
  ]);
  const brightnessByFrame = await runTool('ffmpeg', [
    ['-i', path],
    ['-vf', 'scale=1:1,format=gray', '-fps_mode', 'passthrough'],
    ['-f', 'rawvideo', '-'],
  ]);
  return Number(frames[brightnessByFrame.findIndex(brightness => brightness > 200)].pts_time);
}

/** The movie time at which the audio first exceeds half of its peak. */
async function findClickSec(path: string): Promise<number> {
  const magnitudes = (await decodeSamples(path, CLICK_SEARCH_SAMPLE_RATE)).map(Math.abs);
  const peak = magnitudes.reduce((maximum, magnitude) => Math.max(maximum, magnitude));
  return magnitudes.findIndex(magnitude => magnitude > peak / 2) / CLICK_SEARCH_SAMPLE_RATE;
}

/** How much later the click of a flash-and-click video is than its flash. */
export async function measureSyncOffsetSec(path: string): Promise<number> {
  return (await findClickSec(path)) - (await findFlashSec(path));
}
