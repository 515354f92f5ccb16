import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centers its children in the rest of a screen, and scrolls if they overflow. */
export function CenteredContent({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow justify-center px-6 pb-4"
    >
      <View style={{ paddingBottom: bottom }}>{children}</View>
    </ScrollView>
  );
}
