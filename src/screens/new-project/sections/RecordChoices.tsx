import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import type { MediaKind } from '../../../native/document-picker';

const CHOICES = [
  { kind: 'audio', icon: Mic, backgroundClass: 'bg-primary', color: 'contrast' },
  { kind: 'video', icon: Video, backgroundClass: 'bg-card', color: 'foreground' },
] as const;

export function RecordChoices({ onSelect }: { onSelect(kind: MediaKind): void }): ReactElement {
  return (
    <View className="flex-row gap-3">
      {CHOICES.map(({ kind, icon, backgroundClass, color }) => (
        <Pressable
          key={kind}
          role="button"
          className={`min-h-28 flex-1 items-center justify-center gap-2 rounded-xl p-2 active:opacity-70 ${backgroundClass}`}
          onPress={() => onSelect(kind)}
        >
          <Icon icon={icon} color={color} size={30} />
          <Text variant="action" color={color} className="text-center">
            {strings.newProject.record[kind]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
