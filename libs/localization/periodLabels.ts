import type { Frequency } from '../common/models';
import { addDays, DAYS_PER_WEEK } from '../core/date/localDate';
import type { Period } from '../core/date/period';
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
        end: formatDate(addDays(startDate, DAYS_PER_WEEK - 1), 'shortMonthDay'),
      });
    case 'monthly':
      return formatDate(startDate, 'monthYear');
  }
}
