import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { WaveformBars } from '../../../components/WaveformBars';
import type { ReadingStore } from '../hooks/useInputReadings';
import { normalizePeaks, READING_INTERVAL_MS } from '../input-level';

const BAR_SPACING = 5;

/**
 * One bar per reading, scrolling away from a fixed line. A bar keeps its position on a strip that
 * the UI thread moves, so a late render causes no jump.
 */
export function LiveWaveform({ readings }: { readings: ReadingStore }): ReactElement {
  const { peaksDb, readingCount } = useStore(readings);
  const [height, setHeight] = useState(0);
  const stripWidth = readingCount * BAR_SPACING;
  const scrollOffset = useSharedValue(0);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.value }],
  }));

  useEffect(() => {
    scrollOffset.value = withTiming(stripWidth, {
      duration: READING_INTERVAL_MS,
      easing: Easing.linear,
    });
  }, [scrollOffset, stripWidth]);

  return (
    <View aria-hidden className="absolute inset-0 flex-row">
      <View
        className="my-5 w-4/5 overflow-hidden"
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
          <View className="absolute" style={{ right: -stripWidth }}>
            <WaveformBars
              peaks={normalizePeaks(peaksDb)}
              width={peaksDb.length * BAR_SPACING}
              height={height}
              color="tuned"
            />
          </View>
        </Animated.View>
      </View>
      <View className="w-0.5 bg-error" />
    </View>
  );
}
