import {
  buildCheckIns,
  buildCommitment,
  buildUserData,
} from '../../test/builders';
import backupVersion1 from '../../test/fixtures/backupVersion1.json';
import { loadStore } from '../../test/loadStore';
import { matchRejection } from '../../test/rejections';
import { exportBackup } from './backup';
import { exportJournal, exportRuleHistory } from './exports';
import { deleteEntry } from './journal';
import { saveLifeStage } from './profile';

const [LONG_ENTRY] = backupVersion1.data.journal;

async function getExportContents(thunk, data) {
  const { store, exporter } = await loadStore({ data });
  await store.dispatch(thunk);
  return exporter.sharedFiles[0].contents;
}

function exportEntries(...overrideList) {
  const journal = overrideList.map(overrides => ({
    ...LONG_ENTRY,
    body: 'Text',
    ...overrides,
  }));
  return getExportContents(exportJournal(), { journal });
}

describe('exportJournal', () => {
  it('orders by date, then createdAt, then stored order', async () => {
    const contents = await exportEntries(
      { body: 'C', createdAt: '2025-06-30T21:00:00.000Z' },
      { body: 'D', createdAt: '2025-06-30T21:00:00.000Z' },
      { body: 'B', createdAt: '2025-06-30T08:00:00.000Z' },
      { body: 'A', createdAt: '2025-06-30T23:00:00.000Z', date: '2025-06-29' },
    );

    expect(contents.match(/^[A-D]$/gm)).toEqual(['A', 'B', 'C', 'D']);
  });

  it.each([
    [undefined, 'Untitled'],
    ['Two\r\nlines', 'Two lines'],
    ['\udc00a\ud83d🙏', '\ufffda\ufffd🙏'],
  ])('writes the title %j as %j', async (title, expectedTitle) => {
    expect(await exportEntries({ title })).toBe(
      `2025-06-30 — ${expectedTitle}\nText\n\n`,
    );
  });

  it('leaves no trace of a deleted entry in the next file or the cache', async () => {
    const { store, exporter } = await loadStore({ data: backupVersion1.data });
    await store.dispatch(exportJournal());

    await store.dispatch(deleteEntry(LONG_ENTRY.id));
    await store.dispatch(exportJournal());

    expect(exporter.cachedFiles.map(file => file.contents)).toEqual([
      '2025-06-24 — Line for today\nQuiet day.\n\n',
    ]);
  });
});

describe('exportRuleHistory', () => {
  it('lists each commitment with its dates, kept periods and decisions', async () => {
    expect(await getExportContents(exportRuleHistory(), backupVersion1.data))
      .toBe(`Rule history as of July 15, 2025

Pray the Angelus
Daily, since June 23, 2025
Kept:
  June 2025: 30
Weekly reviews:
  June 29, 2025: Keep

Call my father
Weekly, since June 29, 2025
Kept:
  Jun 30 to Jul 6, 2025

Go to Confession
Monthly, since June 23, 2025
Weekly reviews:
  June 29, 2025: Keep

Cold shower
Daily, June 23, 2025 to June 29, 2025 (archived)
Weekly reviews:
  June 29, 2025: Replace
Replaced by:
  Call my father
`);
  });

  it.each([
    [
      'daily',
      ['2025-04-01', '2025-03-10', '2025-03-09'],
      '  March 2025: 9, 10\n  April 2025: 1\n',
    ],
    ['weekly', ['2026-W53'], '  Dec 28 to Jan 3, 2027\n'],
    [
      'monthly',
      ['2025-05', 'malformed', '2025-03'],
      '  March 2025\n  May 2025\n',
    ],
  ])(
    'lists kept %s periods in order',
    async (frequency, periodKeys, expectedLines) => {
      const contents = await getExportContents(exportRuleHistory(), {
        commitments: [buildCommitment({ frequency })],
        checkins: buildCheckIns('offering', periodKeys),
      });

      expect(contents.split('Kept:\n')[1]).toBe(expectedLines);
    },
  );
});

describe.each([
  { name: 'journal', exportFile: exportJournal, keys: ['journal'] },
  {
    name: 'rule history',
    exportFile: exportRuleHistory,
    keys: ['commitments', 'checkins', 'reviews'],
  },
  {
    name: 'backup',
    exportFile: exportBackup,
    keys: Object.keys(buildUserData()),
  },
])('the $name export', ({ exportFile, keys }) => {
  it.each(keys)('is rejected while %s is unreadable', async key => {
    const { store } = await loadStore({ unreadableKeys: [key] });

    await expect(store.dispatch(exportFile())).rejects.toEqual(
      matchRejection('exportIncomplete'),
    );
  });

  it('is rejected for data of a newer schema version', async () => {
    const { store } = await loadStore({
      data: { settings: { schemaVersion: 2 } },
    });

    await expect(store.dispatch(exportFile())).rejects.toEqual(
      matchRejection('exportIncomplete'),
    );
  });

  it('does not block writes while the share sheet is open', async () => {
    const { store, exporter } = await loadStore();
    exporter.shareFile = () => new Promise(() => undefined);
    store.dispatch(exportFile());

    await store.dispatch(saveLifeStage('husband'));

    expect(store.getState().data.profile.lifeStage).toBe('husband');
  });
});
