import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

interface IconProps {
  /** Import it from `lucide-react-native/icons/NAME`, which keeps the other icons out of the bundle. */
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const hexColor = usePalette()[color];
  return <Glyph color={hexColor} fill={isFilled ? hexColor : 'none'} size={size} />;
}
