import { DAYS_PER_WEEK, Weekday } from '../date/localDate';

/**
 * The ordinal of a date in its civil year, 1 for January 1. No feast moves across a year boundary,
 * so the calendar compares these integers instead of parsing and formatting `LocalDate` strings.
 */
export type DayOfYear = number;

const DAYS_BEFORE_MONTH = [
  0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334,
];

export function getDayOfYear(
  year: number,
  month: number,
  day: number,
): DayOfYear {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const leapDayCount = isLeapYear && month > 2 ? 1 : 0;
  return DAYS_BEFORE_MONTH[month - 1] + leapDayCount + day;
}

export function getMonthDay(
  year: number,
  dayOfYear: DayOfYear,
): { month: number; day: number } {
  let month = DAYS_BEFORE_MONTH.length;
  while (getDayOfYear(year, month, 1) > dayOfYear) {
    month -= 1;
  }
  return { month, day: dayOfYear - getDayOfYear(year, month, 0) };
}

/** Returns a `Weekday`. January 1 of year 1 is a Monday, and each year and leap day shifts it by one. */
export function getWeekdayInYear(year: number, dayOfYear: DayOfYear): number {
  const yearCount = year - 1;
  const leapDayCount =
    Math.floor(yearCount / 4) -
    Math.floor(yearCount / 100) +
    Math.floor(yearCount / 400);
  return (yearCount + leapDayCount + dayOfYear) % DAYS_PER_WEEK;
}

/** Returns the Sunday on or before `dayOfYear`. */
export function getSundayOnOrBeforeInYear(
  year: number,
  dayOfYear: DayOfYear,
): DayOfYear {
  return dayOfYear - getWeekdayInYear(year, dayOfYear);
}

export function isSaturdayOrMonday(weekday: number): boolean {
  return weekday === Weekday.Saturday || weekday === Weekday.Monday;
}

/** Moves a Saturday or Monday to the Sunday next to it. Any other day is returned unchanged. */
export function moveToAdjacentSunday(
  year: number,
  dayOfYear: DayOfYear,
): DayOfYear {
  return isSaturdayOrMonday(getWeekdayInYear(year, dayOfYear))
    ? getSundayOnOrBeforeInYear(year, dayOfYear + 1)
    : dayOfYear;
}
