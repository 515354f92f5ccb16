import type { NativeSyntheticEvent, ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By accessibility action or by key. */
const STEP_DIRECTIONS: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface AdjustableOptions {
  label: string;
  valueText: string;
  /** The position on the track, from 0 to 1. */
  fraction: number;
  /** `direction` is 1 or -1. */
  onStep(direction: number): void;
}

/** React Native declares `onKeyDown` only in its Flow types. */
interface AdjustableProps extends ViewProps {
  onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void;
}

/** Makes a view that is dragged adjustable with a screen reader and with the arrow keys. */
export function getAdjustableProps({
  label,
  valueText,
  fraction,
  onStep,
}: AdjustableOptions): AdjustableProps {
  function handleCommand(name: string): boolean {
    const direction = STEP_DIRECTIONS[name];
    if (direction !== undefined) {
      onStep(direction);
    }
    return direction !== undefined;
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // Native accessibility values are integers.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: event => handleCommand(event.nativeEvent.actionName),
    tabIndex: 0,
    onKeyDown: event => {
      if (handleCommand(event.nativeEvent.key)) {
        event.preventDefault();
      }
    },
  };
}
