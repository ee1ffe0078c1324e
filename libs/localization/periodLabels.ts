import type { LocalDate } from '../common/dateTypes';
import type { Frequency } from '../common/models';
import { getWeekEndDate } from '../core/date/localDate';
import { getPeriodKey, type Period } from '../core/date/period';
import { EDITABLE_PERIOD_COUNT } from '../core/rule/evidence';
import { formatDate } from './formatDate';
import { i18n } from './i18n';

/** Returns "Monday, July 14", "Jul 7 to Jul 13" or "July 2025". */
export function formatPeriod(
  frequency: Frequency,
  { startDate }: Period,
): string {
  switch (frequency) {
    case 'daily':
      return formatDate(startDate, 'weekdayMonthDay');
    case 'weekly':
      return i18n.t('dateRange', {
        start: formatDate(startDate, 'shortMonthDay'),
        end: formatDate(getWeekEndDate(startDate), 'shortMonthDay'),
      });
    case 'monthly':
      return formatDate(startDate, 'monthYear');
  }
}

/** Names a period under a heading that has its month or year: "Monday 14", "Jul 7 to Jul 13" or "July". */
export function formatHistoryPeriod(
  frequency: Frequency,
  period: Period,
): string {
  switch (frequency) {
    case 'daily':
      return formatDate(period.startDate, 'weekdayDay');
    case 'weekly':
      return formatPeriod(frequency, period);
    case 'monthly':
      return formatDate(period.startDate, 'month');
  }
}

/** Returns "Today" for `periodIndex` 0 and "Yesterday" for 1, or their equivalents for weeks and months. */
export function getEditablePeriodName(
  frequency: Frequency,
  periodIndex: number,
): string {
  return i18n.t(
    `${periodIndex === 0 ? 'currentPeriod' : 'previousPeriod'}.${frequency}`,
  );
}

/** Returns a label that fits a period cell. `periodIndex` is 0 for the current period. */
export function getPeriodCellLabel(
  frequency: Frequency,
  { startDate }: Period,
  periodIndex?: number,
): string {
  switch (frequency) {
    case 'daily':
      return periodIndex === 0
        ? getEditablePeriodName(frequency, periodIndex)
        : formatDate(startDate, 'shortWeekday');
    case 'weekly':
      return periodIndex !== undefined && periodIndex < EDITABLE_PERIOD_COUNT
        ? getEditablePeriodName(frequency, periodIndex)
        : formatDate(startDate, 'shortMonthDay');
    case 'monthly':
      return formatDate(startDate, 'month');
  }
}

/** Returns "July 13", "July 7 to 13" or "June 30 to July 6". */
export function formatDayRange(
  startDate: LocalDate,
  endDate: LocalDate,
): string {
  const start = formatDate(startDate, 'monthDay');
  if (startDate === endDate) {
    return start;
  }
  const isSameMonth =
    getPeriodKey('monthly', startDate) === getPeriodKey('monthly', endDate);
  return i18n.t('dateRange', {
    start,
    end: formatDate(endDate, isSameMonth ? 'day' : 'monthDay'),
  });
}
