import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../../../i18n';
import { formatDuration } from '../../../../i18n/format';
import { getAdjustableProps } from '../../components/adjustable-props';
import { usePlayback, usePlaybackState, useSession } from '../../editor-context';
import { moveLoopEdge, type LoopEdge } from './loop-region';

const EDGES: LoopEdge[] = ['startSec', 'endSec'];
const EDGE_STEP_SEC = 1;

const HANDLE_CLASSES: Record<LoopEdge, string> = {
  startSec: '-left-2.5 rounded-l-md',
  endSec: '-right-2.5 rounded-r-md',
};

/** The loop region on a waveform that is `width` wide. `useScrubGesture` drags its handles. */
export function LoopFrame({ width }: { width: number }): ReactElement | null {
  const { durationSec } = useSession().analysis;
  const { setLoopRegion } = usePlayback();
  const region = usePlaybackState(state => state.loopRegion);
  if (!region) {
    return null;
  }

  const startX = (region.startSec / durationSec) * width;
  const endX = (region.endSec / durationSec) * width;
  return (
    <View className="absolute inset-y-1" style={{ left: startX, width: endX - startX }}>
      <View className="flex-1 border-y-2 border-sung bg-sung/10" />
      {EDGES.map(edge => (
        <View
          key={edge}
          className={`absolute inset-y-0 w-2.5 items-center justify-center bg-sung ${HANDLE_CLASSES[edge]}`}
          {...getAdjustableProps({
            label: strings.editor.transport.loopEdges[edge],
            valueText: formatDuration(region[edge]),
            fraction: region[edge] / durationSec,
            onStep: direction =>
              setLoopRegion(
                moveLoopEdge(region, edge, region[edge] + direction * EDGE_STEP_SEC, durationSec),
              ),
          })}
        >
          <View className="h-3 w-0.5 rounded-full bg-card" />
        </View>
      ))}
    </View>
  );
}
