import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { Storage } from '../../libs/common/services';

/** Names the SQLite file. Changing it hides the data of every existing installation. */
const DATABASE_NAME = 'dailyRuleJournal';

/**
 * Excludes the directory that contains the database from iCloud and computer backups.
 * async-storage sets the same attribute on a URL without the `file` scheme, where it has no effect.
 */
function excludeDatabaseFromBackup(): Promise<void> {
  return RNFS.mkdir(`${RNFS.LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/**
 * `setMany` and `removeMany` each run in one SQLite transaction. A batch over SQLite's
 * parameter limit (999 keys before Android 12) rejects and changes nothing.
 */
export function createStorage(): Storage {
  if (Platform.OS === 'ios') {
    excludeDatabaseFromBackup().catch(() => {
      // A failure must not block reads and writes. The next launch sets the attribute again.
    });
  }

  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    multiSet: entries => database.setMany(entries),
    multiRemove: keys => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}
