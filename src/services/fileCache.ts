import RNFS from 'react-native-fs';

/** Must stay inside the cache directory, the only private one that react-native-share's FileProvider serves. */
export const EXPORT_DIRECTORY_PATH = `${RNFS.CachesDirectoryPath}/exports`;

/** Holds the copy of a picked backup while it is read. */
export const IMPORT_FILE_PATH = `${RNFS.CachesDirectoryPath}/import.json`;

/** Deletes a file, or a directory with its contents. `RNFS.unlink` alone rejects when `path` is missing. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Deletes earlier exports, and the copy that remains if the process died while reading a backup. */
export async function deleteCachedFiles(): Promise<void> {
  await Promise.all([EXPORT_DIRECTORY_PATH, IMPORT_FILE_PATH].map(deletePath));
}
