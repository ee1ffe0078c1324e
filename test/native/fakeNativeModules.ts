import { NativeModules } from 'react-native';
import { createFakeFileSystemModule } from './fakeFileSystemModule';

/** Follows RNStorage.kt and RNStorage.swift of async-storage: a missing key is returned with a null value. */
function createFakeStorageModule() {
  const rows = new Map<string, string>();
  return {
    getValues: jest.fn(async (_databaseName, keys) =>
      keys.map(key => ({ key, value: rows.get(key) ?? null })),
    ),
    setValues: jest.fn(async (_databaseName, entries) => {
      entries.forEach(({ key, value }) => rows.set(key, value));
      return entries;
    }),
    removeValues: jest.fn(async (_databaseName, keys) => {
      keys.forEach(key => rows.delete(key));
      return null;
    }),
    getKeys: jest.fn(async () => [...rows.keys()]),
  };
}

function createFakeNativeModules() {
  return {
    RNAsyncStorage: createFakeStorageModule(),
    RNDocumentPicker: { pick: jest.fn() },
    RNFSManager: createFakeFileSystemModule(),
    RNGetRandomValues: { getRandomBase64: jest.fn() },
    RNHapticFeedback: { trigger: jest.fn() },
    RNLocalize: {
      getCountry: jest.fn(() => 'US'),
      getTimeZone: jest.fn(() => 'America/Chicago'),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async url => url.startsWith('data:'),
      open: jest.fn(async () => ({ success: true, message: 'OK' })),
    },
  };
}

/**
 * Fakes for the native half of each library, so that the library's own JavaScript runs in tests.
 * Import this module before a service: the libraries look up their native module when they load.
 */
export const fakeNativeModules = createFakeNativeModules();

Object.assign(NativeModules, fakeNativeModules);

/** Resets each fake in place, because the libraries keep a reference to it. */
export function resetFakeNativeModules() {
  for (const [name, fakeModule] of Object.entries(createFakeNativeModules())) {
    Object.assign(fakeNativeModules[name], fakeModule);
  }
}
