import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_RELIABLE_CONFIDENCE } from '../audio/limits';
import { useDevice } from '../context/app-context';
import { strings } from '../i18n';
import { usePalette } from '../theme/ThemeProvider';
import { Text } from './Text';

/** Appended to a hex color: 70 % opacity. */
const GRADIENT_END_ALPHA = 'B3';

export function ConfidenceBadge({ confidence }: { confidence: number }): ReactElement {
  const { GradientView } = useDevice();
  const isLow = confidence < MIN_RELIABLE_CONFIDENCE;
  const tint = usePalette()[isLow ? 'warning-tint' : 'success-tint'];
  // Rounding down keeps 0.499 from reading "low · 50%".
  const percent = Math.floor(confidence * 100);
  const { formatConfidence, formatLowConfidence } = strings.music;

  return (
    <View className="overflow-hidden rounded-full px-2.5 py-1">
      <GradientView colors={[tint, tint + GRADIENT_END_ALPHA]} style={StyleSheet.absoluteFill} />
      <Text variant="badge" color={isLow ? 'warning' : 'success'}>
        {isLow ? formatLowConfidence(percent) : formatConfidence(percent)}
      </Text>
    </View>
  );
}
