import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '../../../dev/testing/controls';

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

export async function typeSliderValue(name: string, text: string) {
  await pressControl('button', `Type a value for ${name}`);
  await fireEventAsync.changeText(screen.getByLabelText(/^Value/), text);
  await pressControl('button', 'Set');
}

export function setTouchWidth(sliderName: string, width: number) {
  return fireEventAsync(getSlider(sliderName), 'layout', { nativeEvent: { layout: { width } } });
}

export function dragHorizontally(gestureId: string, [startX, ...laterXs]: number[]) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN, x: startX },
      { state: State.ACTIVE, x: startX },
      ...laterXs.map(x => ({ state: State.ACTIVE, x })),
      { state: State.END },
    ]),
  );
}
