import { buildLineEntry, buildLongEntry } from '../../../test/journalBuilders';
import { insertEntry, sortEntriesNewestFirst } from './entryOrder';

describe('insertEntry', () => {
  it.each([
    ['2025-07-09', 0],
    ['2025-07-11', 1],
    ['2025-07-12', 2],
    ['2025-07-13', 2],
  ])('inserts an entry of %s at index %i', (date, expectedIndex) => {
    const journal = [
      buildLineEntry('2025-07-10'),
      buildLineEntry('2025-07-12'),
    ];
    const entry = buildLineEntry(date);

    expect(insertEntry(journal, entry).indexOf(entry)).toBe(expectedIndex);
  });
});

describe('sortEntriesNewestFirst', () => {
  it('orders by date, then createdAt', () => {
    const journal = [
      buildLineEntry('2025-07-13'),
      buildLongEntry({
        id: 'late',
        date: '2025-07-01',
        createdAt: '2025-07-20T12:00:00.000Z',
      }),
      buildLineEntry('2025-07-14'),
      buildLongEntry(),
    ];

    expect(sortEntriesNewestFirst(journal).map(entry => entry.id)).toEqual([
      'entry-2025-07-14',
      'neighbor',
      'entry-2025-07-13',
      'late',
    ]);
  });

  it('puts the later stored entry first when timestamps are equal', () => {
    const journal = [
      buildLongEntry({ id: 'first' }),
      buildLongEntry({ id: 'second' }),
    ];

    expect(sortEntriesNewestFirst(journal).map(entry => entry.id)).toEqual([
      'second',
      'first',
    ]);
  });
});
