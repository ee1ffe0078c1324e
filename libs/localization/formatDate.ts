import { format } from 'date-fns/format';
import type { LocalDate } from '../common/dateTypes';
import { toNoonDate } from '../core/date/localDate';

const DATE_PATTERNS = {
  day: 'd',
  weekday: 'EEEE',
  weekdayDay: 'EEEE d',
  weekdayMonthDay: 'EEEE, MMMM d',
  weekdayMonthDayYear: 'EEEE, MMMM d, y',
  month: 'MMMM',
  monthDay: 'MMMM d',
  monthDayYear: 'MMMM d, y',
  monthYear: 'MMMM y',
  narrowWeekday: 'EEEEE',
  shortWeekday: 'EEE',
  shortWeekdayMonthDay: 'EEE, MMM d',
  shortMonthDay: 'MMM d',
  shortMonthDayYear: 'MMM d, y',
  year: 'y',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(toNoonDate(date), DATE_PATTERNS[style]);
}
