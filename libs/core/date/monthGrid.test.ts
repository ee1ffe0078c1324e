import { parseLocalDate } from './localDate';
import { getMonthStart, listMonthWeeks } from './monthGrid';

describe('getMonthStart', () => {
  it.each([
    ['2025-07-15', 0, '2025-07-01'],
    ['2025-01-31', 1, '2025-02-01'],
    ['2025-12-14', 1, '2026-01-01'],
    ['2025-01-01', -1, '2024-12-01'],
  ])('maps %s with monthOffset %i to %s', (date, monthOffset, expected) => {
    expect(getMonthStart(parseLocalDate(date), monthOffset)).toBe(expected);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    ['2026-02-10', 4],
    ['2025-12-14', 5],
    ['2025-03-04', 6],
  ])('divides the month of %s into %i rows', (date, expectedRowCount) => {
    expect(listMonthWeeks(parseLocalDate(date))).toHaveLength(expectedRowCount);
  });

  it('pads the first row from Sunday', () => {
    expect(listMonthWeeks(parseLocalDate('2025-08-20'))[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      '2025-08-01',
      '2025-08-02',
    ]);
  });

  it('pads the last row after a leap day', () => {
    expect(listMonthWeeks(parseLocalDate('2028-02-01')).at(-1)).toEqual([
      '2028-02-27',
      '2028-02-28',
      '2028-02-29',
      null,
      null,
      null,
      null,
    ]);
  });
});
