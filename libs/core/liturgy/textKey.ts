import type { LocalDate } from '../../common/dateTypes';
import { Weekday } from '../date/localDate';
import type { CalendarYear } from './calendarYear';
import { type DayOfYear, getDayOfYear, getWeekdayInYear } from './dayOfYear';
import { getSeasonWeek } from './seasons';

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/** Returns the lectionary day of the season, which applies unless a feast has its own `textKey`. */
export function getSeasonalTextKey(
  date: LocalDate,
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): string {
  const { year, anchors } = calendarYear;
  const { season, weekOfSeason } = getSeasonWeek(dayOfYear, calendarYear);
  const weekday = getWeekdayInYear(year, dayOfYear);
  const isSunday = weekday === Weekday.Sunday;

  // From December 17 until Epiphany, weekday readings are assigned by date.
  const isInDatedRange =
    dayOfYear >= getDayOfYear(year, 12, 17) || dayOfYear < anchors.epiphany;
  if (isInDatedRange && !isSunday) {
    return `${season}-${date.slice('YYYY-'.length)}`;
  }
  if (season === 'christmas') {
    // The readings after Epiphany run in order from "monday", whichever weekday follows Epiphany.
    return isSunday
      ? 'christmas-2-sunday'
      : `after-epiphany-${WEEKDAY_KEYS[dayOfYear - anchors.epiphany]}`;
  }
  const seasonKey = season === 'ordinaryTime' ? 'ordinary' : season;
  return `${seasonKey}-${weekOfSeason}-${WEEKDAY_KEYS[weekday]}`;
}
