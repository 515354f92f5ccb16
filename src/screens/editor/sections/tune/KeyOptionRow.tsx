import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { MusicalKey } from '../../../../audio/scales';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Row';
import { useMusicalKey } from '../../editor-context';
import { isSameKey } from './key-choice';
import { listScaleNotes } from './tune-descriptions';

interface KeyOptionRowProps {
  label: string;
  option: MusicalKey;
  onSelect(option: MusicalKey): void;
  /** A detail before the check mark. */
  children?: ReactNode;
}

/** A key with its notes, checked if it is the project's key. */
export function KeyOptionRow({
  label,
  option,
  onSelect,
  children,
}: KeyOptionRowProps): ReactElement {
  const isSelected = isSameKey(option, useMusicalKey());
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="active:bg-control"
      onPress={() => onSelect(option)}
    >
      <Row label={label} description={listScaleNotes(option)}>
        {children}
        <View className="w-5">{isSelected && <Icon icon={Check} color="tuned" />}</View>
      </Row>
    </Pressable>
  );
}
