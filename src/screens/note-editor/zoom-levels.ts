import type { GraphScale } from '../editor/components/pitch-graph/graph-geometry';
import { MIN_REGULAR_WINDOW_HEIGHT } from '../editor/sections/monitor/monitor-layout';

/** The scale at zoom level 0: a syllable of a quarter second is as wide as its lane is high. */
export const NOTE_EDITOR_SCALE: GraphScale = { pointsPerSec: 120, pointsPerSemitone: 30 };

/** The lowest level at which neighboring lanes fit their labels. */
export const MIN_ZOOM_LEVEL = -3;

/** Here a note of a fast run is as wide as a fingertip. */
export const MAX_ZOOM_LEVEL = 3;

/** A short phone starts zoomed out, so that a phrase's range still fits. */
export function getInitialZoomLevel(windowHeight: number): number {
  return windowHeight < MIN_REGULAR_WINDOW_HEIGHT ? -1 : 0;
}
