import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getZoomedScale, getZoomFactor } from '../../editor/components/pitch-graph/graph-geometry';
import { usePlayback } from '../../editor/editor-context';
import { MAX_ZOOM_LEVEL, MIN_ZOOM_LEVEL } from '../zoom-levels';
import type { MovableViewport } from './useViewport';

/**
 * Zooms about the point between the fingers, or about the playhead while the graph scrolls with
 * playback. It runs on the UI thread, so drawing a new zoom level does not interrupt it.
 */
export function usePinchZoom(
  viewport: MovableViewport,
  onActiveChange: (isActive: boolean) => void,
): PinchGesture {
  const { store } = usePlayback();
  const { baseScale, centerMidi, pannedSec, zoomLevel, limits, zoomToLevel } = viewport;
  const { width, height } = viewport.size;

  function startPinch(): void {
    onActiveChange(true);
    if (!store.getState().isPlaying) {
      viewport.stopFollowing();
    }
  }

  function endPinch(finalLevel: number): void {
    onActiveChange(false);
    // Tiles are sharp only at whole levels.
    zoomToLevel(Math.round(finalLevel));
  }

  return usePinchGesture({
    testID: 'graph-pinch',
    onActivate: () => {
      'worklet';
      scheduleOnRN(startPinch);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const levelChange = Math.log(scaleChange) / Math.log(getZoomFactor(1));
      const level = clamp(zoomLevel.value + levelChange, MIN_ZOOM_LEVEL, MAX_ZOOM_LEVEL);
      const { pointsPerSec, pointsPerSemitone } = getZoomedScale(baseScale, zoomLevel.value);
      // Moving the center by this fraction of its distance to the focal point keeps that point still.
      const shiftFraction = 1 - getZoomFactor(zoomLevel.value - level);
      const shiftSec = (shiftFraction * (focalX - width / 2)) / pointsPerSec;
      const shiftSemitones = (shiftFraction * (height / 2 - focalY)) / pointsPerSemitone;
      pannedSec.value = clamp(pannedSec.value + shiftSec, limits.timeSec[0], limits.timeSec[1]);
      centerMidi.value = clamp(centerMidi.value + shiftSemitones, limits.midi[0], limits.midi[1]);
      zoomLevel.value = level;
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(endPinch, zoomLevel.value);
    },
  });
}
