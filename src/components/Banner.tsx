import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tones';

interface BannerProps {
  tone: Tone;
  title: string;
  message: string;
  /** A margin. */
  className?: string;
  /** The action at the banner's end. */
  children?: ReactNode;
}

/** A message that leaves the controls around it usable. */
export function Banner({
  tone,
  title,
  message,
  className = '',
  children,
}: BannerProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl py-2 pl-4 pr-3 ${TINT_CLASSES[tone]} ${className}`}
    >
      <View accessible role="alert" className="flex-1 gap-0.5">
        <Text variant="option" color={tone}>
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      {children}
    </View>
  );
}
