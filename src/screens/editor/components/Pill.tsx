import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';

/** A neutral status. */
export function Pill({ label }: { label: string }): ReactElement {
  return (
    <View className="rounded-full bg-control px-2.5 py-1">
      <Text variant="badge">{label}</Text>
    </View>
  );
}
