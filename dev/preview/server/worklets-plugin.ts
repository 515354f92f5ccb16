import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs the Babel plugin that Metro runs on a phone. Reanimated finds a hook's dependencies in the
 * closure that this plugin records.
 */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: [/\.tsx?$/, /ReanimatedSwipeable\.js$/],
      code: /react-native-(reanimated|gesture-handler|worklets)|["']worklet["']/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};
