import type { LocalDate } from '../../common/dateTypes';
import {
  addDays,
  createLocalDate,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekday,
  listDates,
} from './localDate';

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const { year, month } = getDateParts(date);
  return createLocalDate(year, month + monthOffset, 1);
}

/** Lists the month of `date` in rows from Sunday to Saturday. A cell outside the month is null. */
export function listMonthWeeks(date: LocalDate): (LocalDate | null)[][] {
  const dates = listDates(
    getMonthStart(date),
    addDays(getMonthStart(date, 1), -1),
  );
  const leadingCellCount = getWeekday(dates[0]);
  const weekCount = Math.ceil(
    (leadingCellCount + dates.length) / DAYS_PER_WEEK,
  );
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, weekday) =>
        dates[weekIndex * DAYS_PER_WEEK + weekday - leadingCellCount] ?? null,
    ),
  );
}
