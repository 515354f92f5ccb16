import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row, type RowProps } from './Row';
import { Thumb } from './Thumb';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface ToggleRowProps extends Pick<RowProps, 'label' | 'description'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose touch target is its whole row. */
export function ToggleRow({ label, description, isOn, onChange }: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  const trackClass = isOn ? 'bg-primary' : 'bg-control';

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      className="active:opacity-70"
      onPress={() => onChange(!isOn)}
    >
      <Row label={label} description={description}>
        <View className={`w-[51px] items-start rounded-full p-0.5 ${trackClass}`}>
          <Animated.View style={thumbStyle}>
            <Thumb size={THUMB_SIZE} />
          </Animated.View>
        </View>
      </Row>
    </Pressable>
  );
}
