import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LevelMeter } from '../../../components/LevelMeter';
import { Text, type TextColor } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatDb } from '../../../i18n/format';
import type { ReadingStore } from '../hooks/useInputReadings';
import {
  classifyLevel,
  computeMeterFraction,
  READING_INTERVAL_MS,
  type InputLevel,
} from '../input-level';

/** A number that changes more often cannot be read. */
const READINGS_PER_READOUT = 4;

const LEVEL_COLORS: Record<InputLevel, TextColor> = {
  unknown: 'muted',
  quiet: 'warning',
  good: 'muted',
  clipping: 'error',
};

/** Not a live region, because a screen reader's announcement would be recorded. */
export function InputMeter({ readings }: { readings: ReadingStore }): ReactElement {
  const level = useStore(readings, ({ peaksDb }) => classifyLevel(peaksDb));
  const [readout, setReadout] = useState(strings.recorder.noLevel);
  const fraction = useSharedValue(0);
  const { levels, levelAdvice } = strings.recorder;

  useEffect(
    () =>
      readings.subscribe(({ peaksDb, readingCount }) => {
        const target = computeMeterFraction(peaksDb[peaksDb.length - 1]);
        fraction.value = withTiming(target, { duration: READING_INTERVAL_MS });
        if (readingCount % READINGS_PER_READOUT === 0) {
          setReadout(formatDb(Math.round(Math.max(...peaksDb.slice(-READINGS_PER_READOUT)))));
        }
      }),
    [readings, fraction],
  );

  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color={LEVEL_COLORS[level]} className="min-w-[68px]">
          {levels[level]}
        </Text>
        <LevelMeter kind="signal" fraction={fraction} />
        <Text variant="option" className="min-w-[52px] text-right" isTabular>
          {readout}
        </Text>
      </View>
      <View className="min-h-5">
        {(level === 'quiet' || level === 'clipping') && (
          <Text variant="caption" color={LEVEL_COLORS[level]} className="text-center">
            {levelAdvice[level]}
          </Text>
        )}
      </View>
    </View>
  );
}
