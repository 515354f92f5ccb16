// These packages, and others whose names start the same way, ship ES modules or JSX.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'nativewind',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // Jest's sandbox makes each lookup of a global slow, which dominates the property tests.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'Promise', 'String'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.css$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  // A screen's first render compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
