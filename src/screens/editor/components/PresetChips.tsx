import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '../../../i18n';
import { Chip } from './Chip';

interface PresetChipsProps<Name extends string> {
  labels: Record<Name, string>;
  /** Undefined if the settings match no preset. */
  selectedName: Name | undefined;
  onSelect(name: Name): void;
}

export function PresetChips<Name extends string>({
  labels,
  selectedName,
  onSelect,
}: PresetChipsProps<Name>): ReactElement {
  const names = Object.keys(labels) as Name[];
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      className="-mx-4 grow-0"
      showsHorizontalScrollIndicator={false}
    >
      <View role="radiogroup" aria-label={strings.controls.presets} className="flex-row gap-2 px-4">
        {names.map(name => (
          <Chip
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            isHighlighted={name === selectedName}
            label={labels[name]}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
