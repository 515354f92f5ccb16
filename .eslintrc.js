// Each layer may import only the layers before it.
const LAYERS = [
  'native',
  'audio',
  'projects',
  'i18n',
  'theme',
  'context',
  'hooks',
  'components',
  'screens',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map(higherLayer => `./src/${higherLayer}`),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx', './index.js'], from: './dev' },
          {
            target: [...LAYERS.slice(1).map(layer => `./src/${layer}`), './App.tsx'],
            from: './src/native/adapters',
            message: 'Only index.js imports the adapters.',
          },
        ],
      },
    ],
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
