import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ActionRowProps extends Pick<RowProps, 'label' | 'labelColor' | 'description'> {
  icon?: LucideIcon;
  onPress(): void;
}

export function ActionRow({ icon, onPress, ...rowProps }: ActionRowProps): ReactElement {
  const leading = icon && (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-tuned-tint">
      <Icon icon={icon} color="tuned" />
    </View>
  );
  return (
    <Pressable
      role="button"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      className="active:bg-control"
      onPress={() => onPress()}
    >
      <Row leading={leading} {...rowProps}>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
    </Pressable>
  );
}
