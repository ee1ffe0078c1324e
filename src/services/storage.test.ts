import { Platform } from 'react-native';
import {
  fakeNativeModules,
  resetFakeNativeModules,
} from '../../test/native/fakeNativeModules';
import { createStorage } from './storage';

const { RNAsyncStorage, RNFSManager } = fakeNativeModules;
const MANY_KEYS = Array.from({ length: 900 }, (_, index) => `key${index}`);

beforeEach(resetFakeNativeModules);

it('returns null for a missing key', async () => {
  expect(await createStorage().getItem('profile')).toBeNull();
});

it('reads the value that it wrote', async () => {
  await createStorage().setItem('profile', '{}');

  expect(await createStorage().getItem('profile')).toBe('{}');
});

it('lists the keys that remain after a removal', async () => {
  const storage = createStorage();
  await storage.multiSet({ profile: '{}', drafts: '[]', settings: '{}' });

  await storage.multiRemove(['profile', 'drafts']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

it('opens the database named dailyRuleJournal', async () => {
  await createStorage().getAllKeys();

  expect(RNAsyncStorage.getKeys).toHaveBeenCalledWith('dailyRuleJournal');
});

it('writes 900 entries in one native transaction', async () => {
  await createStorage().multiSet(
    Object.fromEntries(MANY_KEYS.map(key => [key, 'value'])),
  );

  expect(
    RNAsyncStorage.setValues.mock.calls.map(([, entries]) => entries.length),
  ).toEqual([900]);
});

it('removes 900 keys in one native transaction', async () => {
  await createStorage().multiRemove(MANY_KEYS);

  expect(
    RNAsyncStorage.removeValues.mock.calls.map(([, keys]) => keys.length),
  ).toEqual([900]);
});

it('rejects when SQLite fails', async () => {
  RNAsyncStorage.setValues.mockRejectedValue({
    code: 'AsyncStorageError',
    message: 'database or disk is full',
    userInfo: { type: 'SqliteException' },
  });

  await expect(createStorage().multiSet({ profile: '{}' })).rejects.toThrow(
    'database or disk is full',
  );
});

describe('backup exclusion', () => {
  it('marks Application Support on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    createStorage();

    expect(RNFSManager.mkdir).toHaveBeenCalledWith(
      '/app/Library/Application Support',
      { NSURLIsExcludedFromBackupKey: true },
    );
  });

  it('does not block writes when it fails', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    RNFSManager.mkdir.mockRejectedValue(new Error('Operation not permitted'));
    const storage = createStorage();

    await storage.setItem('profile', '{}');

    expect(await storage.getItem('profile')).toBe('{}');
  });

  it('is skipped on Android, which has no Library directory', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    createStorage();

    expect(RNFSManager.mkdir).not.toHaveBeenCalled();
  });
});
