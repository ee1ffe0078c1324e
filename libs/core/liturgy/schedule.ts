import type { Feast, MovableRule } from '../../common/calendarData';
import { FEASTS, NATIONAL_FEASTS } from '../../content/calendar';
import { DAYS_PER_WEEK } from '../date/localDate';
import type { CalendarYear } from './calendarYear';
import {
  type DayOfYear,
  getDayOfYear,
  getMonthDay,
  getWeekdayInYear,
  moveToAdjacentSunday,
} from './dayOfYear';

function resolveMovableRule(
  rule: MovableRule,
  { year, anchors }: CalendarYear,
): DayOfYear {
  if ('anchor' in rule) {
    return anchors[rule.anchor] + rule.offset;
  }
  const earliestDay = getDayOfYear(year, rule.month, rule.day);
  const earliestWeekday = getWeekdayInYear(year, earliestDay);
  const offsets = rule.weekdays.map(
    weekday => (weekday - earliestWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return earliestDay + Math.min(...offsets);
}

/** Returns the date that the region assigns to `feast`, before any collision is resolved. */
export function getScheduledDay(
  feast: Feast,
  calendarYear: CalendarYear,
): DayOfYear {
  if (feast.movableRule) {
    return resolveMovableRule(feast.movableRule, calendarYear);
  }
  const { year, rules } = calendarYear;
  const dayOfYear = getDayOfYear(year, feast.month, feast.day);
  return feast.rank === 'solemnity' &&
    rules.adjacentSundayFeastIds.includes(feast.id)
    ? moveToAdjacentSunday(year, dayOfYear)
    : dayOfYear;
}

/** Tests the year and region of `feast`, and that no national entry replaces it. */
export function isInCalendar(
  feast: Feast,
  calendarYear: CalendarYear,
): boolean {
  const { year, region } = calendarYear;
  const { firstYear = year, lastYear = year } = feast;
  if (year < firstYear || year > lastYear) {
    return false;
  }
  if (feast.regions) {
    return feast.regions.includes(region);
  }
  return !NATIONAL_FEASTS.some(
    nationalFeast =>
      nationalFeast.id === feast.id &&
      isInCalendar(nationalFeast, calendarYear),
  );
}

export function listScheduledFeasts(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
  candidates: readonly Feast[] = FEASTS,
): Feast[] {
  const { month, day } = getMonthDay(calendarYear.year, dayOfYear);
  return candidates
    .filter(feast =>
      // Most entries never move, and comparing their fields is faster than computing their dates.
      feast.movableRule || feast.rank === 'solemnity'
        ? getScheduledDay(feast, calendarYear) === dayOfYear
        : feast.day === day && feast.month === month,
    )
    .filter(feast => isInCalendar(feast, calendarYear));
}
