import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '../i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack(): void;
  /** The actions at the header's end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center pr-4">
      <IconButton
        icon={ChevronLeft}
        label={strings.common.back}
        color="tuned"
        size={28}
        onPress={onBack}
      />
      <View className="flex-1">
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}
