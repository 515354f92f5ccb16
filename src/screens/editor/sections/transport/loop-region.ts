import { clamp } from 'es-toolkit/math/clamp';

import type { TimeRange } from '../../../../native/audio-module';

export type LoopEdge = keyof TimeRange;

const MIN_LOOP_SEC = 0.5;

/** About one sung phrase. */
const INITIAL_LOOP_SEC = 4;

/** Of a long take, so that the two handles start a finger's width apart. */
const INITIAL_LOOP_FRACTION = 0.15;

/** A region that starts at the playhead, or earlier if the take ends too soon. */
export function createLoopRegion(positionSec: number, durationSec: number): TimeRange {
  const lengthSec = Math.max(INITIAL_LOOP_SEC, INITIAL_LOOP_FRACTION * durationSec);
  const endSec = Math.min(positionSec + lengthSec, durationSec);
  return { startSec: Math.max(0, endSec - lengthSec), endSec };
}

/** The edge stays inside the take, and at least the minimum length from the other edge. */
export function moveLoopEdge(
  region: TimeRange,
  edge: LoopEdge,
  timeSec: number,
  durationSec: number,
): TimeRange {
  const limitedSec =
    edge === 'startSec'
      ? Math.min(timeSec, region.endSec - MIN_LOOP_SEC)
      : Math.max(timeSec, region.startSec + MIN_LOOP_SEC);
  return { ...region, [edge]: clamp(limitedSec, 0, durationSec) };
}

/** The edge nearest to `timeSec`, if it is within `toleranceSec`. */
export function findLoopEdge(
  region: TimeRange,
  timeSec: number,
  toleranceSec: number,
): LoopEdge | undefined {
  const edge = timeSec < (region.startSec + region.endSec) / 2 ? 'startSec' : 'endSec';
  return Math.abs(timeSec - region[edge]) <= toleranceSec ? edge : undefined;
}
