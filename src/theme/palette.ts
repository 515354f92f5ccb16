/** Orange (`sung`) marks pitch as sung, and blue (`tuned`) pitch after tuning. */
const DARK_PALETTE = {
  background: '#1C1C1E',
  card: '#2C2C2E',
  control: '#3A3A3C',
  canvas: '#121214',
  foreground: '#FFFFFF',
  muted: '#A1A1A6',
  inactive: '#636366',
  primary: '#0071EB',
  destructive: '#D70015',
  /** Text and icons on `primary`, on `destructive` and over video. */
  contrast: '#FFFFFF',
  tuned: '#4DA3FF',
  'tuned-tint': '#293849',
  sung: '#FF9F0A',
  success: '#34C759',
  'success-tint': '#284130',
  warning: '#FF9F0A',
  'warning-tint': '#483A24',
  error: '#FF6159',
  'error-tint': '#3E2627',
};

export type ColorToken = keyof typeof DARK_PALETTE;

export type Palette = Record<ColorToken, string>;

const LIGHT_PALETTE: Palette = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  control: '#E5E5EA',
  canvas: '#FFFFFF',
  foreground: '#000000',
  muted: '#66666B',
  inactive: '#AEAEB2',
  primary: '#0071EB',
  destructive: '#D70015',
  contrast: '#FFFFFF',
  tuned: '#0066D6',
  'tuned-tint': '#E3EEFB',
  sung: '#B85C00',
  success: '#1E7D37',
  'success-tint': '#E6F4EA',
  warning: '#9A4D00',
  'warning-tint': '#FCEBD5',
  error: '#D70015',
  'error-tint': '#FDEAEB',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export type ThemeName = keyof typeof PALETTES;
