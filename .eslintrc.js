// Each layer may import only the layers before it.
const LAYERS = [
  './src/native',
  './src/audio',
  './src/i18n',
  './src/projects',
  './src/theme',
  './src/context',
  './src/hooks',
  './src/components',
  './src/navigation/routes.ts',
  './src/screens',
  './src/navigation/RootNavigator.tsx',
  './App.tsx',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1) })),
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './e2e'] },
  {
    target: LAYERS.slice(1),
    from: ['./src/native/adapters', './modules'],
    message: 'Use the interfaces in src/native/. Only index.js imports the adapters.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^es-toolkit(.[a-z]+)?$/]',
            message: 'Metro does not tree-shake. Import one function, as in es-toolkit/math/clamp.',
          },
        ],
      },
    },
    {
      files: ['**/__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
