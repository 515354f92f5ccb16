// Import this before rendering: it replaces two emitters that do nothing under Jest.
import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest
  .spyOn(AppState, 'addEventListener')
  .mockImplementation((_, listener) => addListener(appStateListeners, listener));
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => addListener(backListeners, listener));

export async function returnToForeground(): Promise<void> {
  await act(async () => [...appStateListeners].forEach(listener => listener('active')));
}

export async function pressAndroidBack(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => [...backListeners].reverse().some(listener => listener(event)));
}
