import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Text } from '../../../components/Text';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  isHighlighted: boolean;
  onPress(): void;
}

/** A pill inside a 44 pt touch target. */
export function Chip({ label, isHighlighted, onPress, ...roleProps }: ChipProps): ReactElement {
  const backgroundClass = isHighlighted ? 'bg-primary' : 'bg-card';
  return (
    <Pressable
      className="min-h-11 justify-center active:opacity-70"
      onPress={() => onPress()}
      {...roleProps}
    >
      <View className={`min-h-8 justify-center rounded-full px-3 ${backgroundClass}`}>
        <Text variant="option" color={isHighlighted ? 'contrast' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
