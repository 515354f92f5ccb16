import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ColumnsProps {
  /** A gap. */
  className?: string;
  children: ReactNode;
}

/** Gives each child the same width. */
export function Columns({ className = '', children }: ColumnsProps): ReactElement {
  return (
    <View className={`flex-row items-end ${className}`}>
      {Children.map(children, child => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
