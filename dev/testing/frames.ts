import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** Longer than any animation. */
const SETTLE_TIME_MS = 600;

/** Runs the animations and polls that fall due within `durationMs`. It needs Jest's fake timers. */
export async function advanceFrames(durationMs = SETTLE_TIME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
