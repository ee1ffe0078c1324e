import type { LocalDate } from '../common/dateTypes';
import type { Commitment, Frequency } from '../common/models';
import { getDateParts } from '../core/date/localDate';
import { formatDate } from './formatDate';
import { i18n } from './i18n';

const DATE_STYLES = {
  short: { currentYear: 'shortMonthDay', otherYear: 'shortMonthDayYear' },
  long: { currentYear: 'monthDay', otherYear: 'monthDayYear' },
} as const;

type DateLength = keyof typeof DATE_STYLES;

/** Includes the year only when it is not the year of `today`. */
function formatDateWithOptionalYear(
  date: LocalDate,
  today: LocalDate,
  length: DateLength,
): string {
  const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
  return formatDate(
    date,
    DATE_STYLES[length][isCurrentYear ? 'currentYear' : 'otherYear'],
  );
}

/** Returns "Since Mar 5", or once it is archived "Mar 5 to Apr 20". */
export function formatCommitmentDates(
  { startDate, endDate }: Commitment,
  today: LocalDate,
  length: DateLength,
): string {
  const start = formatDateWithOptionalYear(startDate, today, length);
  if (endDate === undefined) {
    return i18n.t('rule:sinceDate', { date: start });
  }
  const end = formatDateWithOptionalYear(endDate, today, length);
  return start === end ? start : i18n.t('dateRange', { start, end });
}

/** Returns "Daily · " followed by `detail`. */
export function prefixFrequency(frequency: Frequency, detail: string): string {
  return i18n.t('rule:frequencyAndDetail', {
    frequency: i18n.t(`frequency.${frequency}`),
    detail,
  });
}
