import { chunk } from 'es-toolkit/array/chunk';
import { mean } from 'es-toolkit/math/mean';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { WaveformBars } from '../../../../components/WaveformBars';
import { usePlayback, usePlaybackState, useSession } from '../../editor-context';

const BAR_HEIGHT = 28;
const PEAKS_PER_BAR = 2;

/** The played part is a clipped copy of the bars, so the playhead moves by transforms alone. */
export function Waveform({ width }: { width: number }): ReactElement {
  const { durationSec, waveformPeaks } = useSession().analysis;
  const { positionSec } = usePlayback();
  const playedColor = usePlaybackState(({ source }) => (source === 'tuned' ? 'tuned' : 'sung'));
  const peaks = chunk(waveformPeaks, PEAKS_PER_BAR).map(mean);

  const playheadX = useDerivedValue(() => (positionSec.value / durationSec) * width);
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.value }] }));
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadX.value - width }],
  }));
  const clippedBarsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - playheadX.value }],
  }));

  return (
    <View>
      <WaveformBars peaks={peaks} width={width} height={BAR_HEIGHT} color="inactive" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={clippedBarsStyle}>
          <WaveformBars peaks={peaks} width={width} height={BAR_HEIGHT} color={playedColor} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <View className="w-0.5 flex-1 rounded-full bg-foreground" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  playhead: { position: 'absolute', top: -4, bottom: -4, left: -1 },
});
