import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../native/key-value-store';
import { PALETTES, type Palette, type ThemeName } from './palette';

export type Appearance = ThemeName | 'system';

interface AppearanceState {
  appearance: Appearance;
}

function createInitialState(): AppearanceState {
  return { appearance: 'dark' };
}

const AppearanceContext = createContext<StoreApi<AppearanceState>>(createStore(createInitialState));
const ThemeNameContext = createContext<ThemeName>('dark');

interface ThemeProviderProps {
  keyValueStore: KeyValueStore;
  children: ReactNode;
}

export function ThemeProvider({ keyValueStore, children }: ThemeProviderProps): ReactElement {
  const [store] = useState(() =>
    createStore(
      persist(createInitialState, {
        name: 'appearance',
        storage: createJSONStorage(() => keyValueStore),
      }),
    ),
  );
  const { appearance } = useStore(store);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  return (
    <AppearanceContext value={store}>
      <ThemeNameContext value={themeName}>{children}</ThemeNameContext>
    </AppearanceContext>
  );
}

/** Ignores the chosen appearance, for controls over a camera picture. Put a `ThemeScope` inside. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeNameContext value="dark">{children}</ThemeNameContext>;
}

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const store = useContext(AppearanceContext);
  return [useStore(store).appearance, appearance => store.setState({ appearance })];
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** For SVG and animated styles. Other views use class names such as `bg-card`. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
