import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  /** Also called when the selected segment is pressed again. */
  onSelect(value: Value): void;
}

/** Draws 36 pt high inside a 44 pt touch target, so it brings 4 pt of margin above and below. */
export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-control" />
      {values.map(value => {
        const isSelected = value === selectedValue;
        const backgroundClass = isSelected ? 'bg-primary' : 'bg-control';
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 min-w-11 shrink grow py-1.5 active:opacity-70"
            onPress={() => onSelect(value)}
          >
            <View className={`grow justify-center rounded-lg px-1.5 py-0.5 ${backgroundClass}`}>
              <Text
                variant="option"
                color={isSelected ? 'contrast' : 'foreground'}
                className="text-center"
              >
                {getLabel(value)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
