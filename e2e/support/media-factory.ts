import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SAMPLE_SCORE } from '../../dev/synthesis/scores';
import { synthesizeTake, type TakeScore } from '../../dev/synthesis/voice';
import { encodeWav } from '../../dev/synthesis/wav';
import { runTool } from './ffmpeg';

interface VideoOptions {
  durationSec?: number;
  frameRate?: number;
  /** Adds a display matrix that turns the landscape picture upright, as phones do. */
  isRotated?: boolean;
  /** With `isRotated`, the matrix also mirrors the picture, as front cameras do. */
  isMirrored?: boolean;
  /** The time at which the audio track starts. The click stays with the flash. */
  audioStartSec?: number;
}

const FLASH_TIME_SEC = 1;
const CLICK_DURATION_SEC = 0.004;

/** From the type field of a version 0 `tkhd` box to its matrix (ISO/IEC 14496-12). */
const MATRIX_OFFSET_BYTES = 44;
/** The matrix's first two rows, in 16.16 fixed point. */
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0];
const MIRRORED_QUARTER_TURN_MATRIX = [0, 0x10000, 0, 0x10000, 0, 0];

/** Edits the first track's header, because ffmpeg's option for this differs between versions. */
async function setDisplayMatrix(path: string, matrix: number[]): Promise<void> {
  const bytes = await readFile(path);
  const offset = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + MATRIX_OFFSET_BYTES;
  matrix.forEach((value, index) => bytes.writeInt32BE(value, offset + 4 * index));
  await writeFile(path, bytes);
}

/** Creates input files in `directory`. Each method returns the path of its file. */
export class MediaFactory {
  constructor(private readonly directory: string) {}

  async createFile(fileName: string, content: Uint8Array | string): Promise<string> {
    const path = join(this.directory, fileName);
    await writeFile(path, content);
    return path;
  }

  createTake(fileName: string, score: TakeScore): Promise<string> {
    return this.createFile(fileName, encodeWav(synthesizeTake(score)));
  }

  /** `args` are ffmpeg's inputs and output options. */
  async createWithFfmpeg(fileName: string, args: (string | string[])[]): Promise<string> {
    const path = join(this.directory, fileName);
    await runTool('ffmpeg', [...args, path]);
    return path;
  }

  /** The sample melody over a color gradient. `size` is WIDTHxHEIGHT in pixels. */
  async createSungVideo(fileName: string, size: string): Promise<string> {
    return this.createWithFfmpeg(fileName, [
      ['-f', 'lavfi', '-i', `gradients=s=${size}:r=5:c0=SlateBlue:c1=Coral:seed=1`],
      ['-i', await this.createTake(`${fileName}.wav`, SAMPLE_SCORE)],
      ['-t', `${SAMPLE_SCORE.durationSec}`, '-pix_fmt', 'yuv420p'],
    ]);
  }

  /** A 320×180 H.264 video with B-frames, a location, and a white frame and a click at 1 s. */
  async createVideo(fileName: string, options: VideoOptions = {}): Promise<string> {
    const { durationSec = 3, frameRate = 30, isRotated, audioStartSec = 0 } = options;
    const clickSec = FLASH_TIME_SEC - audioStartSec;
    const click = `0.7*cos(2*PI*3000*t)*between(t,${clickSec},${clickSec + CLICK_DURATION_SEC})`;
    const flash = `drawbox=c=white:t=fill:enable='eq(n,${Math.round(FLASH_TIME_SEC * frameRate)})'`;
    const path = await this.createWithFfmpeg(fileName, [
      ['-f', 'lavfi', '-i', `testsrc2=s=320x180:r=${frameRate},${flash}`],
      ['-itsoffset', `${audioStartSec}`],
      ['-f', 'lavfi', '-i', `aevalsrc='${click}':s=48000`],
      ['-t', `${durationSec}`],
      ['-c:v', 'libx264', '-preset', 'ultrafast', '-bf', '2', '-c:a', 'aac'],
      ['-metadata', 'location=+48.8584+002.2945/'],
    ]);
    if (isRotated) {
      await setDisplayMatrix(
        path,
        options.isMirrored ? MIRRORED_QUARTER_TURN_MATRIX : QUARTER_TURN_MATRIX,
      );
    }
    return path;
  }
}
