import { useMemo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '../../editor-context';
import { GraphCanvas } from './GraphCanvas';
import { useVoiceCenter } from './useVoiceCenter';

/** About five seconds across a phone. */
export const POINTS_PER_SEC = 72;

/** In points. The graph then spans an octave, which holds nearly every phrase. */
const MIN_LANE_HEIGHT = 8;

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
  return <GraphCanvas viewport={{ baseScale, centerSec, centerMidi, zoomLevel }} />;
}
