import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useDevice } from '../context/app-context';
import { usePalette } from '../theme/ThemeProvider';

const GRADIENT_LOCATIONS = [0, 0.7, 0.88, 1];

interface LevelMeterProps {
  /** The filled part, from 0 to 1. */
  fraction: DerivedValue<number>;
  /** `signal` runs from green to red; `reduction` is orange. */
  kind: 'signal' | 'reduction';
}

/** Moves without a React render. Its row must carry the value as text for screen readers. */
export function LevelMeter({ fraction, kind }: LevelMeterProps): ReactElement {
  const { GradientView } = useDevice();
  const { success, sung, error, control } = usePalette();
  const unfilledStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${clamp(fraction.value, 0, 1) * 100}%` }],
  }));

  return (
    <View className="h-2 flex-1 overflow-hidden rounded-full">
      {kind === 'signal' ? (
        <GradientView
          colors={[success, success, sung, error]}
          locations={GRADIENT_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View className="absolute inset-0 bg-sung" />
      )}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: control }, unfilledStyle]}
      />
    </View>
  );
}
