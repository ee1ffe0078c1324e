import fc from 'fast-check';
import { buildUserData } from '../../test/builders';
import { AndroidLimitStorage } from '../../test/fakes/androidLimitStorage';
import { FakeStorage } from '../../test/fakes/fakeStorage';
import backupVersion1 from '../../test/fixtures/backupVersion1.json';
import { loadStore } from '../../test/loadStore';
import { matchRejection } from '../../test/rejections';
import { userDataArbitrary } from '../../test/userDataArbitrary';
import { exportBackup, pickBackup, restoreBackup } from './backup';
import { draftEdited } from './pendingDraftsSlice';

/** Returns the backup as it reads after a round trip through UTF-8. */
async function createBackupFile({ store, exporter }) {
  await store.dispatch(exportBackup());
  return Buffer.from(exporter.sharedFiles[0].contents).toString();
}

/** Restores `contents` into `storage`, and returns the data that the next launch loads. */
async function restoreFile(
  contents,
  storage = new FakeStorage(buildUserData()),
) {
  const { store, backupFileReader } = await loadStore({ storage });
  backupFileReader.result = { status: 'picked', contents };
  const { backup } = await store.dispatch(pickBackup());
  await store.dispatch(restoreBackup(backup));
  return (await loadStore({ storage })).store.getState().data;
}

function listCorruptValues(storage) {
  return [...storage.values]
    .filter(([key]) => key.startsWith('corruptData:'))
    .map(([, value]) => value);
}

it('restores a backup to equal data', async () => {
  await fc.assert(
    fc.asyncProperty(
      userDataArbitrary,
      userDataArbitrary,
      async (data, replacedData) => {
        const contents = await createBackupFile(await loadStore({ data }));

        expect(
          await restoreFile(contents, new FakeStorage(replacedData)),
        ).toEqual(data);
      },
    ),
    { seed: 20250715, numRuns: 100 },
  );
});

// The fixture stands for files that users already hold. Never edit it; migrate the data instead.
it('restores the version 1 fixture', async () => {
  expect(await restoreFile(JSON.stringify(backupVersion1))).toEqual(
    backupVersion1.data,
  );
});

describe('a journal over the Android row limit', () => {
  async function restoreLargeJournal(storage) {
    const journal = Array.from({ length: 110 }, (_, index) => ({
      ...backupVersion1.data.journal[0],
      id: `entry-${index}`,
      body: 'ż'.repeat(20_000),
    }));
    const contents = await createBackupFile(
      await loadStore({ data: { journal } }),
    );
    return restoreFile(contents, storage);
  }

  it('is restored whole', async () => {
    const data = await restoreLargeJournal(new AndroidLimitStorage());

    expect(data.journal).toHaveLength(110);
  });

  it('is restored in one write', async () => {
    const storage = new AndroidLimitStorage();

    await restoreLargeJournal(storage);

    expect(storage.writeCount).toBe(1);
  });
});

it('includes a draft that is not written yet', async () => {
  const app = await loadStore();
  app.store.dispatch(draftEdited(backupVersion1.data.drafts[0]));

  const { drafts } = await restoreFile(await createBackupFile(app));

  expect(drafts.map(draft => draft.body)).toEqual(['Half a thought']);
});

it('transfers stored copies and corrupt values that have no copy yet', async () => {
  const app = await loadStore({
    data: {
      'corruptData:reviews:2025': 'stored copy',
      journal: 'corrupt value',
    },
  });
  const storage = new FakeStorage();

  await restoreFile(await createBackupFile(app), storage);

  expect(listCorruptValues(storage)).toEqual(['stored copy', 'corrupt value']);
});

it('keeps a copy of a corrupt value that the restore replaces', async () => {
  const storage = new FakeStorage({ journal: 'corrupt value' });

  await restoreFile(await createBackupFile(await loadStore()), storage);

  expect(listCorruptValues(storage)).toEqual(['corrupt value']);
});

it('does not overwrite an unreadable collection', async () => {
  const storage = new FakeStorage(buildUserData());
  storage.unreadableKeys.add('journal');

  await expect(
    restoreFile(JSON.stringify(backupVersion1), storage),
  ).rejects.toEqual(matchRejection('collectionUnreadable'));
  expect(storage.writeCount).toBe(0);
});
