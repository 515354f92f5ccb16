import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's sections, which scroll under the home indicator. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="gap-6 px-4 pb-4 pt-2">{children}</View>
    </ScrollView>
  );
}
