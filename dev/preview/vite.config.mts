import { join } from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

import { createHostPlugin } from './server/host-plugin';
import { BUNDLE_DIRECTORY, getDataDirectory, PREVIEW_DIRECTORY } from './server/preview-directory';
import { workletsPlugin } from './server/worklets-plugin';

const isDevelopment = process.env.NODE_ENV !== 'production';
// Libraries ship their web builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  cacheDir: join(PREVIEW_DIRECTORY, 'vite-cache'),
  plugins: [workletsPlugin, createHostPlugin(getDataDirectory(PREVIEW_DIRECTORY))],
  define: { __DEV__: isDevelopment, global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime', 'nativewind/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  server: { host: '127.0.0.1', cors: false },
  build: {
    outDir: BUNDLE_DIRECTORY,
    emptyOutDir: true,
    minify: !isDevelopment,
    assetsInlineLimit: 0,
    // The bundle is only ever loaded over loopback.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
});
