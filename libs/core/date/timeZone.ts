import type { LocalDate } from '../../common/dateTypes';
import { createLocalDate } from './localDate';

/**
 * Returns the date at `instant` in the IANA zone `timeZone`.
 * The zone is explicit because Hermes caches the process time zone until the app restarts.
 */
export function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, day, year] = formatter.format(instant).split('/').map(Number);
  return createLocalDate(year, month, day);
}
