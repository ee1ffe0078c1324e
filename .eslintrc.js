// An import may point only to a later entry.
const LAYERS = [
  'index.js',
  'dev',
  'App.tsx',
  'src/navigation',
  'src/screens',
  'src/services',
  'libs/components',
  'libs/providers',
  'libs/redux',
  'libs/persistence',
  'libs/styles',
  'libs/localization',
  'libs/core',
  'libs/content',
  'libs/common',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports must follow the layer order in docs/architecture.md.',
}));

const deviceServiceZone = {
  target: ['dev', 'App.tsx', 'src/navigation', 'src/screens'],
  from: 'src/services',
  message: 'Only index.js imports device services.',
};

const toolingZone = {
  target: ['index.js', 'App.tsx', 'src', 'libs'],
  from: ['dev', 'test', 'e2e', 'bench', 'scripts'],
  message: 'App code must not import development tooling.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const HOST_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'global',
  'globalThis',
  '__DEV__',
];
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'structuredClone', 'TextDecoder'];

function restrictGlobals(names, message) {
  return names.map(name => ({ name, message }));
}

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.js', '.json', '.ts', '.tsx'] },
    },
  },
  ignorePatterns: [
    '!.*.js',
    'build/',
    'test-results/',
    'ios/',
    'android/',
    'vendor/',
  ],
  rules: {
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'import/no-duplicates': 'error',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['./index.js', 'App.tsx', 'dev/**', 'src/**', 'libs/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, deviceServiceZone, toolingZone] },
        ],
      },
    },
    {
      files: ['./index.js', 'App.tsx', 'src/**', 'libs/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...restrictGlobals(
            NETWORK_GLOBALS,
            'The app never uses the network.',
          ),
          ...restrictGlobals(
            HOST_GLOBALS,
            'App code reaches the platform only through Services.',
          ),
          ...restrictGlobals(
            GLOBALS_MISSING_IN_HERMES,
            'Hermes does not implement it.',
          ),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: 'Hermes does not implement it.' },
          {
            object: 'Object',
            property: 'groupBy',
            message: 'Hermes does not implement it.',
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'date-fns',
                message:
                  'Import by subpath, because Metro does not tree-shake.',
              },
              {
                name: 'react-native',
                importNames: [
                  'Image',
                  'ImageBackground',
                  'Linking',
                  'Networking',
                ],
                message: 'The app never uses the network.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['libs/components/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { patterns: ['react-redux', '**/redux/**'] },
        ],
      },
    },
    {
      files: ['libs/core/**', 'libs/content/**', 'libs/common/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react*', '@react*', '@reduxjs/*', 'i18next'],
                allowTypeImports: true,
              },
            ],
          },
        ],
      },
    },
  ],
};
