import {
  addDays,
  countDaysBetween,
  getSundayOnOrBefore,
  getWeekday,
  listDates,
  parseLocalDate,
} from './localDate';

describe('parseLocalDate', () => {
  it('accepts a leap day', () => {
    expect(parseLocalDate('2028-02-29')).toBe('2028-02-29');
  });

  it.each([
    '2027-2-3',
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-01T00:00',
    '',
  ])('rejects "%s" and names it', text => {
    expect(() => parseLocalDate(text)).toThrow(`received "${text}"`);
  });
});

describe('addDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    // Santiago skips midnight on 2027-09-05.
    ['2027-09-04', 1, '2027-09-05'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
});

it('lists both ends of a date range', () => {
  expect(listDates('2027-02-28', '2027-03-02')).toEqual([
    '2027-02-28',
    '2027-03-01',
    '2027-03-02',
  ]);
});

it('returns weekday 0 for a Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it.each([
  ['2027-01-10', '2027-01-10'],
  ['2027-01-16', '2027-01-10'],
])('finds the most recent Sunday of %s on %s', (date, expected) => {
  expect(getSundayOnOrBefore(date)).toBe(expected);
});
