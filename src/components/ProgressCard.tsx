import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPercent } from '../i18n/format';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressCard({ label, fraction }: ProgressCardProps): ReactElement {
  return (
    <View className="gap-3 rounded-xl bg-card p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="label" color="tuned" isTabular>
          {formatPercent(fraction * 100)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
