import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../../components/Text';

const CELL_STYLES = {
  selected: { backgroundClass: 'bg-primary', color: 'contrast' },
  highlighted: { backgroundClass: 'bg-tuned-tint', color: 'tuned' },
  plain: { backgroundClass: 'bg-card', color: 'foreground' },
} as const;

interface NoteGridProps {
  /** For screen readers. */
  label: string;
  /** MIDI notes or pitch classes. */
  pitches: number[];
  columnCount: number;
  selectedPitch: number;
  getLabel(pitch: number): string;
  isHighlighted?(pitch: number): boolean;
  onSelect(pitch: number): void;
}

export function NoteGrid({
  label,
  pitches,
  columnCount,
  selectedPitch,
  getLabel,
  isHighlighted,
  onSelect,
}: NoteGridProps): ReactElement {
  function renderCell(pitch: number): ReactElement {
    const isSelected = pitch === selectedPitch;
    const unselectedStyle = isHighlighted?.(pitch) ? CELL_STYLES.highlighted : CELL_STYLES.plain;
    const { backgroundClass, color } = isSelected ? CELL_STYLES.selected : unselectedStyle;
    return (
      <Pressable
        key={pitch}
        role="radio"
        aria-checked={isSelected}
        className={`min-h-12 flex-1 items-center justify-center rounded-[10px] active:opacity-70 ${backgroundClass}`}
        onPress={() => onSelect(pitch)}
      >
        <Text variant="action" color={color}>
          {getLabel(pitch)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      {chunk(pitches, columnCount).map(row => (
        <View key={row[0]} className="flex-row gap-1">
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}
