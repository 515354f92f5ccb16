import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';

export interface RowProps {
  label: string;
  labelColor?: TextColor;
  description?: string;
  leading?: ReactNode;
  /** The value or control at the row's end. */
  children?: ReactNode;
}

/** One line of a `Card`. */
export function Row({ label, labelColor, description, leading, children }: RowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {leading}
      <View className="flex-1">
        <Text variant="label" color={labelColor}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
