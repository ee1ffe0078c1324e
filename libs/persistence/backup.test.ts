import { FakeClock } from '../../test/fakes/fakeClock';
import backupVersion1 from '../../test/fixtures/backupVersion1.json';
import { matchRejection } from '../../test/rejections';
import { parseBackup, serializeBackup } from './backup';

const { data, corruptData } = backupVersion1;
const clock = new FakeClock('2025-07-15T12:00:00Z');

function parseModifiedBackup(overrides) {
  return parseBackup(JSON.stringify({ ...backupVersion1, ...overrides }));
}

function serializeEntryBody(body) {
  return serializeBackup(
    { ...data, journal: [{ ...data.journal[0], body }] },
    {},
    clock,
  );
}

describe('parseBackup', () => {
  it.each([
    ['a byte order mark', `\ufeff${JSON.stringify(backupVersion1)}`],
    [
      'CRLF line ends',
      `${JSON.stringify(backupVersion1, null, 4)}\n`.replaceAll('\n', '\r\n'),
    ],
    ['tab indentation', JSON.stringify(backupVersion1, null, '\t')],
  ])('returns the same data with %s', (_name, contents) => {
    expect(parseBackup(contents).backup.data).toEqual(data);
  });

  it('reports every proper prefix of a backup as truncated', () => {
    const contents = serializeBackup(data, corruptData, clock);

    const statuses = Array.from(
      { length: contents.length - 1 },
      (_, index) => parseBackup(contents.slice(0, index + 1)).status,
    );

    expect(new Set(statuses)).toEqual(new Set(['truncated']));
  });

  it.each([
    'null',
    '[]',
    '2025',
    '{"schemaVersion":9}',
    '<html>',
    'Rule history as of July 15, 2025',
  ])('reports %s as unknownFormat', contents => {
    expect(parseBackup(contents)).toEqual({ status: 'unknownFormat' });
  });

  it('reports a newer version before it validates shapes', () => {
    expect(
      parseModifiedBackup({ schemaVersion: 2, data: 'unknown shape' }),
    ).toEqual({
      status: 'newerSchemaVersion',
    });
  });

  it.each(Object.keys(data))('rejects a file without %s', collectionKey => {
    expect(
      parseModifiedBackup({ data: { ...data, [collectionKey]: undefined } }),
    ).toEqual({
      status: 'invalidRecord',
      collectionKey,
    });
  });

  it.each([
    ['commitments', { text: 'Other text' }],
    ['checkins', { periodKey: '2025-07' }],
    ['checkins', { id: 'other' }],
    ['dayRecords', { actionId: 'other' }],
    ['reviews', { weekKey: '2025-W27' }],
    ['reviews', { id: 'other' }],
    ['journal', { date: '2025-06-25' }],
    ['journal', { id: 'other' }],
    ['drafts', { body: 'Other text' }],
  ])(
    'rejects two %s records that differ only in %j',
    (collectionKey, overrides) => {
      const records = [
        ...data[collectionKey],
        { ...data[collectionKey].at(-1), ...overrides },
      ];

      expect(
        parseModifiedBackup({ data: { ...data, [collectionKey]: records } }),
      ).toEqual({
        status: 'duplicateRecord',
        collectionKey,
      });
    },
  );

  it.each(['journal', 'journal:chunk:0', 'corruptData:journal:2025:chunk:0'])(
    'rejects the corruptData key %s',
    key => {
      expect(parseModifiedBackup({ corruptData: { [key]: '[]' } })).toEqual({
        status: 'invalid',
      });
    },
  );
});

describe('serializeBackup', () => {
  it('preserves a lone surrogate through UTF-8', () => {
    const contents = Buffer.from(serializeEntryBody('a\ud83d')).toString();

    expect(parseBackup(contents).backup.data.journal[0].body).toBe('a\ud83d');
  });

  it('writes a valid file after corruption removed the commitments', () => {
    const contents = serializeBackup({ ...data, commitments: [] }, {}, clock);

    expect(parseBackup(contents).status).toBe('valid');
  });

  it('moves a duplicate record to corruptData', () => {
    const journal = [
      ...data.journal,
      { ...data.journal[1], body: 'Second line' },
    ];

    const { backup } = parseBackup(
      serializeBackup({ ...data, journal }, {}, clock),
    );

    expect(backup.data.journal).toEqual(data.journal);
    expect(Object.values(backup.corruptData)).toEqual([
      JSON.stringify(journal),
    ]);
  });

  it('throws when the UTF-8 size exceeds the restore limit', () => {
    expect(() => serializeEntryBody('—'.repeat(33_400_000))).toThrow(
      matchRejection('backupTooLarge'),
    );
  });
});
