import { formatDate } from './formatDate';

it('formats a date whose midnight does not exist in Santiago', () => {
  expect(formatDate('2027-09-05', 'weekdayMonthDay')).toBe(
    'Sunday, September 5',
  );
});

it('uses the calendar year in the last days of December', () => {
  expect(formatDate('2025-12-29', 'monthYear')).toBe('December 2025');
});
