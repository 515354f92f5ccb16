import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'contrast' },
  secondary: { backgroundClass: 'bg-control', color: 'foreground' },
  destructive: { backgroundClass: 'bg-destructive', color: 'contrast' },
  plain: { backgroundClass: 'bg-transparent', color: 'tuned' },
} satisfies Record<string, { backgroundClass: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70 ${backgroundClass} ${opacityClass}`}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="action" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
