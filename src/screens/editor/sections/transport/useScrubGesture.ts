import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import { usePlayback, useSession } from '../../editor-context';
import { findLoopEdge, moveLoopEdge, type LoopEdge } from './loop-region';

/** The touch area extends this far beyond each end of the waveform. */
export const WAVEFORM_MARGIN = 16;

const HANDLE_TOUCH_RADIUS = 22;
const DRAG_ACTIVATION_DISTANCE = 4;

/** A tap seeks. A drag moves the loop handle that it starts on, or else the playhead. */
export function useScrubGesture(waveformWidth: number): ComposedGesture {
  const { durationSec } = useSession().analysis;
  const { store, seek, setLoopRegion } = usePlayback();
  const draggedEdge = useRef<LoopEdge>(undefined);
  const secPerPoint = durationSec / waveformWidth;

  function getTimeSec(x: number): number {
    return (x - WAVEFORM_MARGIN) * secPerPoint;
  }

  const dragGesture = usePanGesture({
    testID: 'waveform-drag',
    disableReanimated: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onBegin: ({ x }) => {
      const { loopRegion } = store.getState();
      draggedEdge.current =
        loopRegion && findLoopEdge(loopRegion, getTimeSec(x), HANDLE_TOUCH_RADIUS * secPerPoint);
    },
    onUpdate: ({ x }) => {
      const { loopRegion } = store.getState();
      if (loopRegion && draggedEdge.current) {
        setLoopRegion(moveLoopEdge(loopRegion, draggedEdge.current, getTimeSec(x), durationSec));
      } else {
        seek(getTimeSec(x));
      }
    },
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x }) => seek(getTimeSec(x)),
  });
  return useCompetingGestures(dragGesture, tapGesture);
}
