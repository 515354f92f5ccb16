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

const DARK_STORE = createStore<AppearanceState>(() => ({ appearance: 'dark' }));

const AppearanceContext = createContext<StoreApi<AppearanceState>>(DARK_STORE);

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
  return <AppearanceContext value={store}>{children}</AppearanceContext>;
}

/** Ignores the chosen appearance, for controls over a camera picture. Put a `ThemeScope` inside. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <AppearanceContext value={DARK_STORE}>{children}</AppearanceContext>;
}

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const store = useContext(AppearanceContext);
  return [useStore(store).appearance, appearance => store.setState({ appearance })];
}

export function useThemeName(): ThemeName {
  const [appearance] = useAppearance();
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemThemeName : appearance;
}

/** For SVG and animated styles. Other views use class names such as `bg-card`. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
