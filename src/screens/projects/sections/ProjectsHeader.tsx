import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';

export function ProjectsHeader({ onOpenSettings }: { onOpenSettings(): void }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 pl-4 pr-1.5">
      <Logo size={32} />
      <Text role="heading" variant="heading" className="flex-1">
        {strings.common.appName}
      </Text>
      <IconButton
        icon={Settings}
        label={strings.settings.title}
        color="muted"
        onPress={onOpenSettings}
      />
    </View>
  );
}
