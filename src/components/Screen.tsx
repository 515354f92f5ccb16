import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Clears the status bar. Content applies the bottom inset itself, so that it can scroll under it. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
