import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../../../theme/ThemeProvider';
import { usePlayback, usePlaybackState } from '../../editor-context';
import {
  createArcPath,
  DEGREES_PER_CENT,
  DIAL_RADIUS,
  DIAL_SIZE,
  DIAL_VIEW_BOX,
  getDialPoint,
  MAX_DIAL_CENTS,
} from './dial-geometry';
import { INDICATOR_SPRING } from './indicator-spring';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The field of a PitchReading that is audible for each playback source. */
export const AUDIBLE_CENTS_FIELDS = { original: 'sungCents', tuned: 'tunedCents' } as const;

/** Most listeners cannot hear a smaller deviation. */
const IN_TUNE_CENTS = 5;

const RIM_PATH = createArcPath(-MAX_DIAL_CENTS, MAX_DIAL_CENTS);
const IN_TUNE_PATH = createArcPath(-IN_TUNE_CENTS, IN_TUNE_CENTS);
const NEEDLE_PATH = `M0 ${-DIAL_RADIUS - 9}v26`;
const TICKS_PATH = [-50, -40, -30, -20, -10, 10, 20, 30, 40, 50]
  .map(cents => `M${getDialPoint(cents, DIAL_RADIUS - 13)}L${getDialPoint(cents, DIAL_RADIUS - 9)}`)
  .join('');

const LAYER_PROPS = {
  width: DIAL_SIZE,
  height: DIAL_SIZE,
  viewBox: DIAL_VIEW_BOX,
  fill: 'none',
  strokeLinecap: 'round',
  strokeWidth: 6,
} as const;

/** Rests at 0 between notes. */
function useDialCents(field: 'sungCents' | 'tunedCents' | 'sungCenterCents'): DerivedValue<number> {
  const { playerState } = usePlayback();
  return useDerivedValue(() => {
    const cents = playerState.value.pitch?.[field] ?? 0;
    return withSpring(clamp(cents, -MAX_DIAL_CENTS, MAX_DIAL_CENTS), INDICATOR_SPRING);
  });
}

/** The needle shows the audible pitch, and the dot and its arc how far off the note was sung. */
export function DialFace(): ReactElement {
  const palette = usePalette();
  const { playerState } = usePlayback();
  const source = usePlaybackState(state => state.source);
  const dotCents = useDialCents('sungCenterCents');
  const needleCents = useDialCents(AUDIBLE_CENTS_FIELDS[source]);
  const noteOpacity = useDerivedValue(() =>
    withSpring(playerState.value.pitch ? 1 : 0, INDICATOR_SPRING),
  );

  const deviationProps = useAnimatedProps(() => ({
    d: createArcPath(dotCents.value, 0),
  }));
  const dotStyle = useAnimatedStyle(() => ({
    opacity: noteOpacity.value,
    transform: [{ rotate: `${(dotCents.value * DEGREES_PER_CENT).toFixed(2)}deg` }],
  }));
  const needleStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.4, noteOpacity.value),
    transform: [{ rotate: `${(needleCents.value * DEGREES_PER_CENT).toFixed(2)}deg` }],
  }));

  return (
    <>
      <Svg {...LAYER_PROPS}>
        <Path d={RIM_PATH} stroke={palette.control} />
        <Path d={TICKS_PATH} stroke={palette.inactive} strokeWidth={1} />
        <AnimatedPath animatedProps={deviationProps} stroke={palette.sung} strokeOpacity={0.45} />
        <Path d={IN_TUNE_PATH} stroke={palette.success} />
      </Svg>
      <Animated.View testID="dial-needle" style={[StyleSheet.absoluteFill, needleStyle]}>
        <Svg {...LAYER_PROPS}>
          <Path d={NEEDLE_PATH} stroke={palette.foreground} strokeWidth={3} />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, dotStyle]}>
        <Svg {...LAYER_PROPS}>
          <Circle
            cy={-DIAL_RADIUS}
            r={5.5}
            fill={palette.sung}
            stroke={palette.canvas}
            strokeWidth={1.5}
          />
        </Svg>
      </Animated.View>
    </>
  );
}
