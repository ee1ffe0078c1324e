import { fakeNativeModules } from '../../test/native/fakeNativeModules';

it('builds a version 4 UUID from native random bytes in a runtime without crypto', () => {
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  fakeNativeModules.RNGetRandomValues.getRandomBase64.mockReturnValue(
    Buffer.from('000102030405060708090a0b0c0d0e0f', 'hex').toString('base64'),
  );
  const { generateId } = require('./generateId');

  expect(generateId()).toBe('00010203-0405-4607-8809-0a0b0c0d0e0f');
});
