import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { strings } from '../../../../i18n';
import { formatDuration } from '../../../../i18n/format';
import { getAdjustableProps } from '../../components/adjustable-props';
import { usePlayback, usePlaybackState, useSession } from '../../editor-context';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { LoopFrame } from './LoopFrame';
import { useScrubGesture, WAVEFORM_MARGIN } from './useScrubGesture';
import { Waveform } from './Waveform';

/** A screen reader or the arrow keys cross the take in at most this many steps. */
const SEEK_STEP_COUNT = 40;

export function Scrubber(): ReactElement {
  const [touchWidth, handleLayout] = useLayoutWidth();
  const width = Math.max(0, touchWidth - 2 * WAVEFORM_MARGIN);
  const gesture = useScrubGesture(width);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea} onLayout={handleLayout}>
        <View className="h-11 justify-center">
          <Waveform width={width} />
          <PositionControl />
          <LoopFrame width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** Draws nothing: it is the waveform's element for screen readers and the keyboard. */
function PositionControl(): ReactElement {
  const { durationSec } = useSession().analysis;
  const { seek } = usePlayback();
  const wholeSec = usePlaybackState(({ readout }) => Math.floor(readout.positionSec));
  const { position, formatPosition } = strings.editor.transport;
  const adjustableProps = getAdjustableProps({
    label: position,
    valueText: formatPosition(formatDuration(wholeSec), formatDuration(durationSec)),
    fraction: wholeSec / durationSec,
    onStep: direction => seek(wholeSec + direction * Math.ceil(durationSec / SEEK_STEP_COUNT)),
  });
  return <View className="absolute inset-0" {...adjustableProps} />;
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: WAVEFORM_MARGIN },
});
