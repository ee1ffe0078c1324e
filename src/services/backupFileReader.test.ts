import { Platform } from 'react-native';
import {
  fakeNativeModules,
  resetFakeNativeModules,
} from '../../test/native/fakeNativeModules';
import { backupFileReader } from './backupFileReader';

const { RNDocumentPicker, RNFSManager } = fakeNativeModules;

const CONTENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2FMy%20backup.json';

const ANDROID_SOURCE = {
  platform: 'android',
  uri: CONTENT_URI,
  path: CONTENT_URI,
  originalPaths: [CONTENT_URI],
};

const IOS_SOURCE = {
  platform: 'ios',
  uri: 'file:///app/tmp/com.dailyrulejournal.app-Inbox/J%C3%B3zef%20%232%20100%25.json',
  path: '/app/tmp/com.dailyrulejournal.app-Inbox/Józef #2 100%.json',
  originalPaths: [],
};

function mockPickedDocument({ platform, uri, path }, contents, metadata = {}) {
  const bytes = Buffer.from(contents);
  jest.replaceProperty(Platform, 'OS', platform);
  RNFSManager.files.set(path, bytes);
  RNDocumentPicker.pick.mockResolvedValue([
    {
      uri,
      name: 'My backup.json',
      size: bytes.length,
      type: 'application/json',
      error: null,
      ...metadata,
    },
  ]);
}

beforeEach(resetFakeNativeModules);

describe.each([IOS_SOURCE, ANDROID_SOURCE])('on $platform', source => {
  it('reads a percent-encoded URI as UTF-8', async () => {
    mockPickedDocument(source, '"Św. Józef 🙏"');

    expect(await backupFileReader.pickFile(100)).toEqual({
      status: 'picked',
      contents: '"Św. Józef 🙏"',
    });
  });

  it.each([
    ['is empty', '', {}],
    ['has exactly maxByteCount bytes', '1234', {}],
    ['has no metadata', '{}', { name: null, size: null, type: null }],
  ])('reads a file that %s', async (_description, contents, metadata) => {
    mockPickedDocument(source, contents, metadata);

    expect(await backupFileReader.pickFile(4)).toEqual({
      status: 'picked',
      contents,
    });
  });

  it.each([5, null])(
    'does not read a file over maxByteCount whose reported size is %s',
    async size => {
      mockPickedDocument(source, '12345', { size });

      expect(await backupFileReader.pickFile(4)).toEqual({
        status: 'tooLarge',
      });
      expect(RNFSManager.readFile).not.toHaveBeenCalled();
    },
  );

  it('rejects a file that is not UTF-8', async () => {
    mockPickedDocument(source, [0xff, 0xd8]);

    await expect(backupFileReader.pickFile(4)).rejects.toThrow('URI malformed');
  });

  it.each([
    ['was read', '{}'],
    ['is too large', '12345'],
    ['cannot be decoded', [0xff, 0xd8]],
  ])('keeps no copy of a file that %s', async (_description, contents) => {
    mockPickedDocument(source, contents, { size: null });

    await Promise.allSettled([backupFileReader.pickFile(4)]);

    expect([...RNFSManager.files.keys()]).toEqual(source.originalPaths);
  });

  it('replaces the copy left by an interrupted restore', async () => {
    RNFSManager.files.set(
      '/app/Library/Caches/import.json',
      Buffer.from('old'),
    );
    mockPickedDocument(source, '{}');

    expect(await backupFileReader.pickFile(4)).toEqual({
      status: 'picked',
      contents: '{}',
    });
  });
});

describe('with an Android provider', () => {
  it.each(['application/octet-stream', 'text/plain'])(
    'reads a backup reported as %s',
    async type => {
      mockPickedDocument(ANDROID_SOURCE, '{}', { type });

      expect(await backupFileReader.pickFile(4)).toEqual({
        status: 'picked',
        contents: '{}',
      });
    },
  );

  it('does not copy a file whose reported size is over maxByteCount', async () => {
    mockPickedDocument(ANDROID_SOURCE, '12345');

    await backupFileReader.pickFile(4);

    expect(RNFSManager.copyFile).not.toHaveBeenCalled();
  });

  it('deletes the partial copy when copying fails', async () => {
    mockPickedDocument(ANDROID_SOURCE, '{}');
    RNFSManager.copyFile.mockImplementation(async (_uri, destinationPath) => {
      RNFSManager.files.set(destinationPath, Buffer.from('{'));
      throw new Error('write failed: ENOSPC');
    });

    await expect(backupFileReader.pickFile(4)).rejects.toThrow('ENOSPC');
    expect([...RNFSManager.files.keys()]).toEqual([CONTENT_URI]);
  });
});

it('asks the picker for a copy of a JSON, text or untyped file', async () => {
  mockPickedDocument(IOS_SOURCE, '{}');

  await backupFileReader.pickFile(4);

  expect(RNDocumentPicker.pick).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: 'import',
      type: ['public.json', 'public.plain-text', 'application/octet-stream'],
    }),
  );
});

it('returns cancelled when the picker is dismissed', async () => {
  RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await backupFileReader.pickFile(4)).toEqual({ status: 'cancelled' });
});

it('rejects when the picker cannot open', async () => {
  RNDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(backupFileReader.pickFile(4)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
