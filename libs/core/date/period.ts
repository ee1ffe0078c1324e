import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate, PeriodKey } from '../../common/dateTypes';
import type { Frequency } from '../../common/models';
import {
  addDays,
  createLocalDate,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekday,
  isLocalDate,
  toNoonDate,
  Weekday,
} from './localDate';

export interface Period {
  key: PeriodKey;
  startDate: LocalDate;
}

function getIsoWeekKey(date: LocalDate): PeriodKey {
  const noonDate = toNoonDate(date);
  return `${getISOWeekYear(noonDate)}-W${String(getISOWeek(noonDate)).padStart(2, '0')}`;
}

/** Returns the day, ISO week or month that contains `date`. */
export function getPeriod(frequency: Frequency, date: LocalDate): Period {
  switch (frequency) {
    case 'daily':
      return { key: date, startDate: date };
    case 'weekly': {
      const daysSinceMonday =
        (getWeekday(date) - Weekday.Monday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      return {
        key: getIsoWeekKey(date),
        startDate: addDays(date, -daysSinceMonday),
      };
    }
    case 'monthly': {
      const { year, month } = getDateParts(date);
      return {
        key: date.slice(0, 7),
        startDate: createLocalDate(year, month, 1),
      };
    }
  }
}

export function getPeriodKey(frequency: Frequency, date: LocalDate): PeriodKey {
  return getPeriod(frequency, date).key;
}

/** Returns the first date of a day, ISO week or month, or undefined for a malformed `periodKey`. */
export function parsePeriodKey(periodKey: PeriodKey): LocalDate | undefined {
  if (isLocalDate(periodKey)) {
    return periodKey;
  }
  const date = parseISO(`${periodKey}T12`);
  return Number.isNaN(date.getTime())
    ? undefined
    : createLocalDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Lists at most `maxCount` periods that overlap `startDate` to `endDate`, newest first. */
export function listPeriods(
  frequency: Frequency,
  startDate: LocalDate,
  endDate: LocalDate,
  maxCount = Infinity,
): Period[] {
  const periods: Period[] = [];
  let date = endDate;
  while (date >= startDate && periods.length < maxCount) {
    const period = getPeriod(frequency, date);
    periods.push(period);
    date = addDays(period.startDate, -1);
  }
  return periods;
}
