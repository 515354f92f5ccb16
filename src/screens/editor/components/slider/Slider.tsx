import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { useSettings } from '../../editor-context';
import { getSliderSpec, type SliderName } from './slider-specs';
import { formatSliderValue, getSliderValue } from './slider-values';
import { SliderTrack } from './SliderTrack';
import { ValueSheet } from './ValueSheet';

interface SliderProps {
  name: SliderName;
  /** Replaces the visible label where the section's title already names the effect. */
  shortLabel?: string;
  /** Describes the value in words, beside the label. */
  getHint?(value: number): string;
}

/** A card row that edits one numeric setting. */
export function Slider({ name, shortLabel, getHint }: SliderProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = strings.controls.sliders[name];

  return (
    <View>
      <View className="flex-row items-end pl-4">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 pb-1.5 pt-2">
          <Text variant="label">{shortLabel ?? label}</Text>
          {getHint && <HintText name={name} getHint={getHint} />}
        </View>
        <Pressable
          role="button"
          aria-label={strings.controls.formatEditValue(label)}
          className="min-h-11 min-w-14 items-end justify-end pb-1.5 pr-4 active:opacity-60"
          onPress={() => setIsSheetOpen(true)}
        >
          <ValueText name={name} />
        </Pressable>
      </View>
      <SliderTrack name={name} />
      {isSheetOpen && <ValueSheet name={name} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function HintText({
  name,
  getHint,
}: Required<Pick<SliderProps, 'name' | 'getHint'>>): ReactElement {
  const hint = useSettings(settings => getHint(getSliderValue(settings, name)));
  return (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  );
}

function ValueText({ name }: Pick<SliderProps, 'name'>): ReactElement {
  const value = useSettings(settings => getSliderValue(settings, name));
  return (
    <Text isTabular variant="label" color="tuned">
      {formatSliderValue(value, getSliderSpec(name).unit)}
    </Text>
  );
}
