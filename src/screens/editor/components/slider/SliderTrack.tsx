import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Thumb } from '../../../../components/Thumb';
import { strings } from '../../../../i18n';
import { useSession, useSettings } from '../../editor-context';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { getAdjustableProps } from '../adjustable-props';
import {
  convertValueToFraction,
  getSliderSpec,
  incrementValue,
  type SliderName,
} from './slider-specs';
import { formatSliderValue, getSliderValue, setSliderValue } from './slider-values';
import { THUMB_INSET, useSliderGesture } from './useSliderGesture';

const THUMB_SIZE = 22;
const PRESSED_THUMB_SIZE = 28;

/** Does not read the value, so that a drag does not configure its gestures again on each step. */
export function SliderTrack({ name }: { name: SliderName }): ReactElement {
  const [touchWidth, handleLayout] = useLayoutWidth();
  const { gesture, isPressed } = useSliderGesture(name, touchWidth);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout}>
        <FilledTrack name={name} isPressed={isPressed} />
      </View>
    </GestureDetector>
  );
}

function FilledTrack({ name, isPressed }: { name: SliderName; isPressed: boolean }): ReactElement {
  const session = useSession();
  const value = useSettings(settings => getSliderValue(settings, name));
  const spec = getSliderSpec(name);
  const fraction = convertValueToFraction(spec, value);
  const adjustableProps = getAdjustableProps({
    label: strings.controls.sliders[name],
    valueText: formatSliderValue(value, spec.unit),
    fraction,
    onStep: direction => setSliderValue(session, name, incrementValue(spec, value, direction)),
  });

  return (
    <View style={styles.track} {...adjustableProps}>
      <View className="-mr-1 h-1 w-1 rounded-l-full bg-primary" style={{ flexGrow: fraction }} />
      <View style={styles.thumb}>
        <Thumb size={isPressed ? PRESSED_THUMB_SIZE : THUMB_SIZE} />
      </View>
      <View
        className="-ml-1 h-1 w-1 rounded-r-full bg-control"
        style={{ flexGrow: 1 - fraction }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 44,
    // Draws the track nearer to its label than to the next row.
    paddingBottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: THUMB_INSET - THUMB_SIZE / 2,
  },
  thumb: { zIndex: 1, width: THUMB_SIZE, alignItems: 'center' },
});
