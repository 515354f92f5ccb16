import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  color?: ColorToken;
  size?: number;
  /** A background or a position. */
  className?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  className = '',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className}`}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={isDisabled ? 'inactive' : color} size={size} />
    </Pressable>
  );
}
