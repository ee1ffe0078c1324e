import { listBundleErrors } from './bundleRules';

const VALID_BUNDLE = {
  sourcePaths: ['index.js', 'App.tsx', 'node_modules/library/dev/index.js'],
  bytecodeByteCount: 3_200_000,
};

it('accepts app modules at the size limit', () => {
  expect(listBundleErrors(VALID_BUNDLE)).toEqual([]);
});

it.each([
  'dev/main.tsx',
  'test/setup.ts',
  'e2e/today.spec.ts',
  'bench/run.ts',
  'scripts/chromium.ts',
  'src/services/clock.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/romcal/index.js',
  'node_modules/@romcal/calendar.general-roman/index.js',
])('rejects %s', path => {
  expect(
    listBundleErrors({ ...VALID_BUNDLE, sourcePaths: ['index.js', path] }),
  ).toEqual([`contains the development module ${path}`]);
});

it('rejects source paths that are not relative to the project root', () => {
  expect(
    listBundleErrors({ ...VALID_BUNDLE, sourcePaths: ['../index.js'] }),
  ).toEqual(['sourcePaths must include the entry file index.js']);
});

it('rejects one byte over the size limit', () => {
  expect(
    listBundleErrors({ ...VALID_BUNDLE, bytecodeByteCount: 3_200_001 }),
  ).toEqual(['bytecodeByteCount must be at most 3200000, received 3200001']);
});
