import { createLocalDate } from '../date/localDate';
import { getEaster } from './computus';

describe('getEaster', () => {
  it.each([
    [2025, '2025-04-20', 'a common year'],
    [2024, '2024-03-31', 'a leap year'],
    [2000, '2000-04-23', 'a leap century'],
    [2100, '2100-03-28', 'a common century'],
    [2285, '2285-03-22', 'the earliest possible date'],
    [2038, '2038-04-25', 'the latest possible date'],
    [2076, '2076-04-19', 'a full moon moved from April 19'],
    [2049, '2049-04-18', 'a full moon moved from April 18'],
  ])('puts Easter %i on %s (%s)', (year, expected) => {
    expect(createLocalDate(year, 1, getEaster(year))).toBe(expected);
  });
});
