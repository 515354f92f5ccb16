import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../../../theme/ThemeProvider';
import { usePlayback } from '../editor-context';
import type { GraphScale } from './graph-geometry';
import { GraphCanvas } from './GraphCanvas';
import { useVoiceCenter } from './useVoiceCenter';

/** About five seconds across a phone, with the lowest lanes that fit a label. */
export const MONITOR_SCALE: GraphScale = { pointsPerSec: 72, pointsPerSemitone: 11 };

const FADE_HEIGHT = 10;

/** The monitor's graph, centered on the playhead. The take must have a note. */
export function PitchGraph({ height }: { height: number }): ReactElement {
  const { positionSec: centerSec } = usePlayback();
  const centerMidi = useVoiceCenter(height / MONITOR_SCALE.pointsPerSemitone, true);
  const zoomLevel = useSharedValue(0);
  return (
    <>
      <GraphCanvas viewport={{ baseScale: MONITOR_SCALE, centerSec, centerMidi, zoomLevel }} />
      <TopFade />
    </>
  );
}

/** Hides the edge at which lanes and curves are clipped below the dial. */
function TopFade(): ReactElement {
  const { canvas } = usePalette();
  return (
    <View className="absolute inset-x-0 top-0">
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id="graphFade" x2="0" y2="1">
            <Stop offset="0.3" stopColor={canvas} />
            <Stop offset="1" stopColor={canvas} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#graphFade)" />
      </Svg>
    </View>
  );
}
