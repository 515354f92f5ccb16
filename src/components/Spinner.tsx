import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import { Text } from './Text';

/** The loading state of a screen. */
export function Spinner({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-label={label} color={palette.tuned} size="large" />
      <Text color="muted">{label}</Text>
    </View>
  );
}
