import { PALETTES } from '../../src/theme/palette';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES_BY_TEXT_COLOR = {
  foreground: ['background', 'card', 'control', 'canvas'],
  muted: ['background', 'card', 'canvas', 'tuned-tint'],
  contrast: ['primary', 'destructive'],
  tuned: ['background', 'card', 'canvas', 'tuned-tint'],
  sung: ['card', 'canvas'],
  success: ['background', 'card', 'success-tint'],
  warning: ['background', 'card', 'warning-tint', 'tuned-tint'],
  error: ['background', 'card', 'error-tint'],
};

const pairs = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([textColor, surfaces]) =>
  surfaces.map(surface => [textColor, surface]),
);

describe.each(Object.entries(PALETTES))('%s palette', (_themeName, palette) => {
  test.each(pairs)('%s text on %s has a contrast of 4.5', (textColor, surface) => {
    expect(computeContrastRatio(palette[textColor], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
