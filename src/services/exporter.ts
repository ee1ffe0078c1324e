import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { Exporter, ExportFile } from '../../libs/common/services';
import { encodeBase64 } from './base64';
import {
  deleteCachedFiles,
  deletePath,
  EXPORT_DIRECTORY_PATH,
} from './fileCache';

/** Leaves the file in the cache, because on Android the receiving app can read it after the share resolves. */
async function shareFile({
  fileName,
  mimeType,
  contents,
}: ExportFile): Promise<void> {
  const filePath = `${EXPORT_DIRECTORY_PATH}/${fileName}`;
  await deletePath(EXPORT_DIRECTORY_PATH);
  await RNFS.mkdir(EXPORT_DIRECTORY_PATH);
  await RNFS.writeFile(filePath, encodeBase64(contents), 'base64');
  await Share.open({
    url: `file://${filePath}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const exporter: Exporter = { shareFile, deleteCachedFiles };
