import { Platform } from 'react-native';
import {
  fakeNativeModules,
  resetFakeNativeModules,
} from '../../test/native/fakeNativeModules';
import { exporter } from './exporter';

const { RNFSManager, RNShare } = fakeNativeModules;
const JOURNAL_PATH = '/app/Library/Caches/exports/journal.txt';

function shareText(contents, fileName = 'journal.txt') {
  return exporter.shareFile({ fileName, mimeType: 'text/plain', contents });
}

function listFileContents() {
  return [...RNFSManager.files.values()].map(String);
}

beforeEach(resetFakeNativeModules);

describe.each([
  {
    platform: 'ios',
    urlOption: { urls: [`file://${JOURNAL_PATH}`] },
    cancelMessage: '',
  },
  {
    platform: 'android',
    urlOption: { url: `file://${JOURNAL_PATH}` },
    cancelMessage: 'CANCELED',
  },
])('the share sheet on $platform', ({ platform, urlOption, cancelMessage }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('receives the file URL and MIME type', async () => {
    await shareText('Quiet day.');

    expect(RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ ...urlOption, type: 'text/plain' }),
    );
  });

  it('resolves when cancelled', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: cancelMessage });

    await expect(shareText('Quiet day.')).resolves.toBeUndefined();
  });
});

describe('shareFile', () => {
  it('writes "Św. Józef" and an emoji as exact UTF-8', async () => {
    await shareText('Św. Józef 🙏');

    expect(RNFSManager.files.get(JOURNAL_PATH).toString('hex')).toBe(
      'c59a772e204ac3b37a656620f09f998f',
    );
  });

  it.each(['journal.txt', 'backup.json'])(
    'leaves no trace of an earlier, longer export named %s',
    async fileName => {
      await shareText('Kept entry. Deleted entry.', fileName);

      await shareText('Kept entry.');

      expect(listFileContents()).toEqual(['Kept entry.']);
    },
  );

  it('rejects without opening the share sheet when the write fails', async () => {
    RNFSManager.writeFile.mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(shareText('Quiet day.')).rejects.toThrow('ENOSPC');
    expect(RNShare.open).not.toHaveBeenCalled();
  });

  it('rejects a lone surrogate', async () => {
    await expect(shareText('\ud83d')).rejects.toThrow('URI malformed');
  });

  it('rejects when the share sheet fails', async () => {
    RNShare.open.mockRejectedValue(new Error('activityError'));

    await expect(shareText('Quiet day.')).rejects.toThrow('activityError');
  });
});

describe('deleteCachedFiles', () => {
  it('deletes the last export', async () => {
    await shareText('Quiet day.');

    await exporter.deleteCachedFiles();

    expect(listFileContents()).toEqual([]);
  });

  it('deletes the copy left by an interrupted restore', async () => {
    RNFSManager.files.set('/app/Library/Caches/import.json', Buffer.from('{}'));

    await exporter.deleteCachedFiles();

    expect(listFileContents()).toEqual([]);
  });

  it('resolves when the cache is empty', async () => {
    await expect(exporter.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
