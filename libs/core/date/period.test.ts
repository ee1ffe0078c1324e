import { getPeriod, getPeriodKey, listPeriods } from './period';

function listPeriodKeys(...parameters) {
  return listPeriods(...parameters).map(period => period.key);
}

it.each([
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2025-12-29', '2026-W01'],
  ['2027-09-05', '2027-W35'],
])('assigns %s to ISO week %s', (date, expected) => {
  expect(getPeriodKey('weekly', date)).toBe(expected);
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getPeriod('weekly', '2027-01-03').startDate).toBe('2026-12-28');
});

it('lists 2027-02 as the month before 2027-03-31', () => {
  expect(listPeriodKeys('monthly', '2020-01-01', '2027-03-31', 2)).toEqual([
    '2027-03',
    '2027-02',
  ]);
});

it('lists weeks across a year with 53 of them', () => {
  expect(listPeriodKeys('weekly', '2020-01-01', '2027-01-04', 3)).toEqual([
    '2027-W01',
    '2026-W53',
    '2026-W52',
  ]);
});

it('includes the period in which the range starts', () => {
  expect(listPeriodKeys('monthly', '2027-01-31', '2027-02-01')).toEqual([
    '2027-02',
    '2027-01',
  ]);
});
