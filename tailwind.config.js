const { PALETTES } = require('./src/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeScope sets the variables.
      colors: Object.fromEntries(
        Object.keys(PALETTES.dark).map(token => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
    },
  },
};
