import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Makes one step with a screen reader. */
export async function adjustControl(
  name: string,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  await fireEventAsync(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
