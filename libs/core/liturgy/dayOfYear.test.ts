import {
  createLocalDate,
  getDateParts,
  getWeekday,
  listDates,
} from '../date/localDate';
import { getDayOfYear, getMonthDay, getWeekdayInYear } from './dayOfYear';

describe.each([2000, 2027, 2028, 2100, 2101])('every date of %i', year => {
  const dates = listDates(
    createLocalDate(year, 1, 1),
    createLocalDate(year, 12, 31),
  );
  const dateParts = dates.map(getDateParts);
  const daysOfYear = dates.map((_, index) => index + 1);

  it('converts to its day of the year', () => {
    expect(
      dateParts.map(({ month, day }) => getDayOfYear(year, month, day)),
    ).toEqual(daysOfYear);
  });

  it('converts back to its month and day', () => {
    expect(
      daysOfYear.map(dayOfYear => ({ year, ...getMonthDay(year, dayOfYear) })),
    ).toEqual(dateParts);
  });

  it('has the weekday that Date computes', () => {
    expect(
      daysOfYear.map(dayOfYear => getWeekdayInYear(year, dayOfYear)),
    ).toEqual(dates.map(getWeekday));
  });
});
