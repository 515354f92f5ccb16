import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import { useSession } from '../../editor-context';
import { useUndoGroup } from '../../hooks/useUndoGroup';
import {
  convertFractionToValue,
  convertValueToFraction,
  getSliderSpec,
  type SliderName,
} from './slider-specs';
import { getSliderValue, setSliderValue } from './slider-values';

/** From each end of the touch area to the thumb's center at that end of the range. */
export const THUMB_INSET = 27;

const THUMB_TOUCH_RADIUS = 24;

/** Below the distance at which a scroll view takes a touch, so that the direction decides. */
const TOUCH_SLOP = 6;

const DOUBLE_TAP_INTERVAL_MS = 250;

/** A horizontal drag is one undo step, a tap moves the thumb, and a double tap resets the value. */
export function useSliderGesture(
  name: SliderName,
  touchWidth: number,
): { gesture: ComposedGesture; isPressed: boolean } {
  const session = useSession();
  const { beginUndoGroup, endUndoGroup } = useUndoGroup();
  const spec = getSliderSpec(name);
  const [isPressed, setIsPressed] = useState(false);
  const dragOffset = useRef(0);
  const travel = touchWidth - 2 * THUMB_INSET;

  /** From the thumb's center to `x`; 0 if `x` is not on the thumb. */
  function getThumbOffset(x: number): number {
    const value = getSliderValue(session.store.getState().settings, name);
    const offset = x - THUMB_INSET - convertValueToFraction(spec, value) * travel;
    return Math.abs(offset) <= THUMB_TOUCH_RADIUS ? offset : 0;
  }

  function moveThumb(x: number): void {
    setSliderValue(session, name, convertFractionToValue(spec, (x - THUMB_INSET) / travel));
  }

  const dragGesture = usePanGesture({
    testID: `${name}-drag`,
    disableReanimated: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-2 * TOUCH_SLOP, 2 * TOUCH_SLOP],
    onBegin: () => setIsPressed(true),
    onActivate: ({ x }) => {
      dragOffset.current = getThumbOffset(x);
      beginUndoGroup();
    },
    onUpdate: ({ x }) => moveThumb(x - dragOffset.current),
    onDeactivate: () => endUndoGroup(),
    onFinalize: () => setIsPressed(false),
  });
  const resetGesture = useTapGesture({
    testID: `${name}-reset`,
    disableReanimated: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_INTERVAL_MS,
    onActivate: () => setSliderValue(session, name, spec.defaultValue),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x }) => moveThumb(x - getThumbOffset(x)),
  });
  const tapGestures = useExclusiveGestures(resetGesture, tapGesture);
  return { gesture: useCompetingGestures(dragGesture, tapGestures), isPressed };
}
