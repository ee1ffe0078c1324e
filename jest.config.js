const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // The first test of a file that renders the App also transforms its lazily required modules.
  testTimeout: 120_000,
};
