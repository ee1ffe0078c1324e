import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type {
  BackupFileReader,
  PickFileResult,
} from '../../libs/common/services';
import { decodeBase64 } from './base64';
import { deletePath, IMPORT_FILE_PATH } from './fileCache';

/** Android providers report a `.json` file as any of these. iOS ignores the MIME type. */
const BACKUP_FILE_TYPES = [
  types.json,
  types.plainText,
  'application/octet-stream',
];

/** Returns null when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [pickedDocument] = await pick({
      mode: 'import',
      type: BACKUP_FILE_TYPES,
    });
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * Reads the document through `IMPORT_FILE_PATH`. The picker's `keepLocalCopy` is not used because it
 * leaves a failed or interrupted copy in a random directory, which could not be deleted later.
 */
async function readDocument(
  { uri, size }: DocumentPickerResponse,
  maxByteCount: number,
): Promise<PickFileResult> {
  if (Platform.OS === 'ios') {
    // `uri` is the percent-encoded URL of a temporary copy that belongs to the app.
    await RNFS.moveFile(decodeURIComponent(uri), IMPORT_FILE_PATH);
  } else {
    // `uri` is the content URI of the user's original, and its provider may report no `size`.
    if (size !== null && size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    await RNFS.copyFile(uri, IMPORT_FILE_PATH);
  }

  const { size: byteCount } = await RNFS.stat(IMPORT_FILE_PATH);
  if (byteCount > maxByteCount) {
    return { status: 'tooLarge' };
  }
  const base64 = await RNFS.readFile(IMPORT_FILE_PATH, 'base64');
  return { status: 'picked', contents: decodeBase64(base64) };
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return { status: 'cancelled' };
  }

  await deletePath(IMPORT_FILE_PATH);
  try {
    return await readDocument(pickedDocument, maxByteCount);
  } finally {
    await deletePath(IMPORT_FILE_PATH);
  }
}

export const backupFileReader: BackupFileReader = { pickFile };
