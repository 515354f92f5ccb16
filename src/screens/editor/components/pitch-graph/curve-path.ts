import { range } from 'es-toolkit/math/range';

import { PITCH_FRAMES_PER_SEC } from '../../../../audio/limits';
import type { PitchCurve, TimeRange } from '../../../../native/audio-module';
import type { GraphScale } from './graph-geometry';

// A phone rasterizes each Svg view into a bitmap, so none is larger than this, in points.
export const TILE_WIDTH = 128;
export const MAX_STRIP_HEIGHT = 256;

/** Paths use tenths of a point, because integers convert to text much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;

/** In points. Closer vertices lengthen a path without changing its look. */
const MIN_VERTEX_SPACING = 1.2;

/** In points. A path extends this far past its tile, so that the stroke joins its neighbor's. */
const PATH_OVERLAP = 4;

/** In points. Strips start and end on this grid, so that a small change resizes no view. */
const STRIP_GRID = 16;

export interface CurvePath {
  /** SVG path data, with x measured from the tile's left edge. Empty if no frame is voiced. */
  data: string;
  /** The vertical extent, in points. */
  top: number;
  bottom: number;
}

/** The time that the paths of tiles `firstIndex` to `lastIndex` cover. */
export function getTileRange(
  firstIndex: number,
  lastIndex: number,
  { pointsPerSec }: GraphScale,
): TimeRange {
  return {
    startSec: Math.max(0, firstIndex * TILE_WIDTH - PATH_OVERLAP) / pointsPerSec,
    endSec: ((lastIndex + 1) * TILE_WIDTH + PATH_OVERLAP) / pointsPerSec,
  };
}

export function buildCurvePath(
  curve: PitchCurve,
  series: 'sungMidi' | 'tunedMidi',
  tileIndex: number,
  scale: GraphScale,
): CurvePath {
  const pitches = curve[series];
  const curveStartFrame = Math.round(curve.startSec * PITCH_FRAMES_PER_SEC);
  const pointsPerFrame = scale.pointsPerSec / PITCH_FRAMES_PER_SEC;
  const frameStride = Math.ceil(MIN_VERTEX_SPACING / pointsPerFrame);
  const { startSec, endSec } = getTileRange(tileIndex, tileIndex, scale);
  // A multiple of the stride, so that neighboring tiles share the vertices in their overlap.
  const startFrame = Math.ceil((startSec * PITCH_FRAMES_PER_SEC) / frameStride) * frameStride;

  const commands: string[] = [];
  let top = Infinity;
  let bottom = -Infinity;
  let command = 'M';
  for (let frame = startFrame; frame < endSec * PITCH_FRAMES_PER_SEC; frame += frameStride) {
    const midi = pitches[frame - curveStartFrame];
    if (midi) {
      const x = frame * pointsPerFrame - tileIndex * TILE_WIDTH;
      const y = -midi * scale.pointsPerSemitone;
      commands.push(
        `${command}${Math.round(x * PATH_UNITS_PER_POINT)} ${Math.round(y * PATH_UNITS_PER_POINT)}`,
      );
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
    command = midi ? 'L' : 'M';
  }
  return { data: commands.join(''), top, bottom };
}

/** Divides the height that `paths` occupy into the Svg views of one tile. */
export function computeStrips(paths: CurvePath[]): { top: number; height: number }[] {
  if (paths.every(path => path.data === '')) {
    return [];
  }
  const pathTop = Math.min(...paths.map(path => path.top)) - PATH_OVERLAP;
  const pathBottom = Math.max(...paths.map(path => path.bottom)) + PATH_OVERLAP;
  const tileTop = Math.floor(pathTop / STRIP_GRID) * STRIP_GRID;
  const tileBottom = Math.ceil(pathBottom / STRIP_GRID) * STRIP_GRID;
  return range(tileTop, tileBottom, MAX_STRIP_HEIGHT).map(top => ({
    top,
    height: Math.min(MAX_STRIP_HEIGHT, tileBottom - top),
  }));
}
