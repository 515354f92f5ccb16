import { useMemo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '../../editor-context';
import { GraphCanvas } from './GraphCanvas';
import { useVoiceCenter } from './useVoiceCenter';

/** About five seconds across a phone. */
export const POINTS_PER_SEC = 72;

/** In points. A lower lane cannot fit its label. */
const MIN_LANE_HEIGHT = 11;

/** The monitor's graph: a whole number of lanes, centered on the playhead. The take must have a note. */
export function PitchGraph({ height }: { height: number }): ReactElement {
  const { positionSec: centerSec } = usePlayback();
  const laneCount = Math.floor(height / MIN_LANE_HEIGHT);
  const baseScale = useMemo(
    () => ({ pointsPerSec: POINTS_PER_SEC, pointsPerSemitone: height / laneCount }),
    [height, laneCount],
  );
  const centerMidi = useVoiceCenter(laneCount, true);
  const zoomLevel = useSharedValue(0);
  // The key remounts the canvas if the window is resized, because its `baseScale` must be constant.
  return <GraphCanvas key={height} viewport={{ baseScale, centerSec, centerMidi, zoomLevel }} />;
}
