import type { LocalDate } from '../../common/dateTypes';

const MILLISECONDS_PER_DAY = 86_400_000;
const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const DAYS_PER_WEEK = 7;

/** The values that `getWeekday` returns. */
export const Weekday = {
  Sunday: 0,
  Monday: 1,
  Tuesday: 2,
  Wednesday: 3,
  Thursday: 4,
  Friday: 5,
  Saturday: 6,
} as const;

export interface DateParts {
  year: number;
  /** 1 for January. */
  month: number;
  day: number;
}

export function getDateParts(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

function toUtcDate(dayNumber: number): Date {
  return new Date(dayNumber * MILLISECONDS_PER_DAY);
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return toUtcDate(dayNumber).toISOString().slice(0, 10) as LocalDate;
}

/** An out-of-range `month` or `day` carries over: day 0 is the last day of the previous month. */
export function createLocalDate(
  year: number,
  month: number,
  day: number,
): LocalDate {
  return fromDayNumber(Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY);
}

export function isLocalDate(value: unknown): value is LocalDate {
  if (typeof value !== 'string' || !LOCAL_DATE_PATTERN.test(value)) {
    return false;
  }
  const { year, month, day } = getDateParts(value as LocalDate);
  return Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
}

export function parseLocalDate(text: string): LocalDate {
  if (!isLocalDate(text)) {
    throw new Error(
      `date must be an existing date that matches YYYY-MM-DD, received "${text}"`,
    );
  }
  return text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(
  startDate: LocalDate,
  endDate: LocalDate,
): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function getWeekday(date: LocalDate): number {
  return toUtcDate(toDayNumber(date)).getUTCDay();
}

export function getSundayOnOrBefore(date: LocalDate): LocalDate {
  return addDays(date, -getWeekday(date));
}

/** Returns the last of the 7 days that begin at `startDate`, which can be any weekday. */
export function getWeekEndDate(startDate: LocalDate): LocalDate {
  return addDays(startDate, DAYS_PER_WEEK - 1);
}

/** Converts `date` for date-fns, which reads the process time zone. Noon avoids daylight saving gaps. */
export function toNoonDate(date: LocalDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}
