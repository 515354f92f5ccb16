import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

/** A `Card` under its title. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionTitle title={title} />
      <Card>{children}</Card>
    </View>
  );
}
