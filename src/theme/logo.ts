import { PALETTES } from './palette';

const { canvas, contrast, primary, sung } = PALETTES.dark;

export const LOGO_BACKGROUND_COLOR = primary;

/** The finch as SVG elements in a 100 × 100 view box. The app icons are generated from it too. */
export const FINCH_SVG = `
  <path d="M68.5 33 85.5 39.5 71 46.5Z" fill="${sung}" stroke="${sung}" stroke-linejoin="round" />
  <path d="M16.5 71 43.5 34.2A17 17 0 0 1 74.3 44C74.3 61 62 74 45 74H18A1.9 1.9 0 0 1 16.5 71Z" fill="${contrast}" />
  <circle cx="63.5" cy="38" r="2.7" fill="${canvas}" />
  <path d="M35.5 58.5v3M42.5 53.5v13M49.5 49v18.5M56.5 53.5v8.5" stroke="${primary}" stroke-width="3.6" stroke-linecap="round" />`;

export const ROUND_LOGO_SVG = `<svg viewBox="0 0 100 100"><circle cx="50" cy="50" r="50" fill="${LOGO_BACKGROUND_COLOR}" />${FINCH_SVG}</svg>`;
