import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function PrivacyNote({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={Lock} color="muted" size={14} />
      <Text variant="caption" color="muted" className="shrink">
        {message}
      </Text>
    </View>
  );
}
