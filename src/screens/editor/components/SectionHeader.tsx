import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../../components/SectionTitle';

interface SectionHeaderProps {
  title: string;
  /** A status or an action at the header's end. It does not change the header's height. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <View className="h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <SectionTitle title={title} />
      </View>
      {children}
    </View>
  );
}
