import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from './ThemeProvider';

/** Tailwind's opacity modifiers need "28 28 30", not "#1C1C1E". */
function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** Defines the color variables for its children. The app and each `Modal` need one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const variables = useMemo(() => {
    const entries = Object.entries(palette).map(([token, hexColor]) => [
      `--${token}`,
      convertHexToChannels(hexColor),
    ]);
    return vars(Object.fromEntries(entries));
  }, [palette]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
