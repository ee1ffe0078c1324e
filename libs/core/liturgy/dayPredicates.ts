import { FeastId } from '../../common/calendarData';
import type { LiturgicalDay } from '../../common/liturgy';
import { getDateParts, getWeekday, Weekday } from '../date/localDate';
import { getCalendarYear } from './calendarYear';
import { getDayOfYear } from './dayOfYear';

export function isSunday(day: LiturgicalDay): boolean {
  return getWeekday(day.date) === Weekday.Sunday;
}

export function isEasterOctaveWeekday(day: LiturgicalDay): boolean {
  return day.season === 'easter' && day.weekOfSeason === 1 && !isSunday(day);
}

/** Excludes All Souls and the weekdays of the Easter octave, which only share the `solemnity` rank. */
export function isSolemnity(day: LiturgicalDay): boolean {
  return (
    day.rank === 'solemnity' &&
    day.celebration?.id !== FeastId.AllSouls &&
    !isEasterOctaveWeekday(day)
  );
}

/** Tests whether the date is earlier than the region's Epiphany of the same civil year. */
export function isBeforeEpiphany({ date, region }: LiturgicalDay): boolean {
  const { year, month, day } = getDateParts(date);
  const { anchors } = getCalendarYear(year, region);
  return getDayOfYear(year, month, day) < anchors.epiphany;
}
