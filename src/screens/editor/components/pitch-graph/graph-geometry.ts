import type { ViewStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { TimeRange } from '../../../../native/audio-module';

/** The magnification from one zoom level to the next. */
const ZOOM_STEP = Math.SQRT2;

/** Graph coordinates have their origin at time 0 and MIDI note 0, so every y is negative. */
export interface GraphScale {
  pointsPerSec: number;
  pointsPerSemitone: number;
}

/** What the graph shows. Its shared values change without a React render. */
export interface GraphViewport {
  /** The scale at zoom level 0. Constant. */
  baseScale: GraphScale;
  centerSec: DerivedValue<number>;
  centerMidi: DerivedValue<number>;
  /** Fractional while it changes. */
  zoomLevel: DerivedValue<number>;
}

export function getZoomFactor(zoomLevel: number): number {
  'worklet';
  return ZOOM_STEP ** zoomLevel;
}

export function getZoomedScale(baseScale: GraphScale, zoomLevel: number): GraphScale {
  'worklet';
  const factor = getZoomFactor(zoomLevel);
  return {
    pointsPerSec: baseScale.pointsPerSec * factor,
    pointsPerSemitone: baseScale.pointsPerSemitone * factor,
  };
}

export function getLaneFrame(midi: number, { pointsPerSemitone }: GraphScale): ViewStyle {
  return { top: -(midi + 0.5) * pointsPerSemitone, height: pointsPerSemitone };
}

export function getNoteFrame(
  { startSec, endSec }: TimeRange,
  midi: number,
  scale: GraphScale,
): ViewStyle {
  return {
    ...getLaneFrame(midi, scale),
    left: startSec * scale.pointsPerSec,
    width: (endSec - startSec) * scale.pointsPerSec,
  };
}
