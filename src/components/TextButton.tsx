import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from './Text';

interface TextButtonProps {
  label: string;
  /** For screen readers, if `label` needs its surroundings to make sense. */
  fullLabel?: string;
  onPress(): void;
}

export function TextButton({ label, fullLabel, onPress }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={fullLabel}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
      onPress={() => onPress()}
    >
      <Text variant="label" color="tuned">
        {label}
      </Text>
    </Pressable>
  );
}
