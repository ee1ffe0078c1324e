import type { BackupFileReader, Exporter } from '../libs/common/services';

export const browserExporter: Exporter = {
  shareFile: async ({ fileName, mimeType, contents }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves no cached file.
  deleteCachedFiles: async () => undefined,
};

function openFilePicker(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserBackupFileReader: BackupFileReader = {
  pickFile: async maxByteCount => {
    const file = await openFilePicker();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'picked', contents: await file.text() };
  },
};
