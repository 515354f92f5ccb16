import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** The body of an empty, denied, failed or finished state. */
export function Notice({ icon, tone, title, message, children }: NoticeProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  return (
    <View className="gap-2">
      <View accessible role="alert" className="items-center gap-2 px-2 py-4">
        <View
          className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
        >
          <Icon icon={icon} color={tone} size={30} />
        </View>
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
