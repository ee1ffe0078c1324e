import type { Feast, MovableRule } from '../../common/calendarData';
import {
  FEASTS_BY_MONTH,
  FIXED_SOLEMNITIES,
  MOVABLE_FEASTS,
} from '../../content/calendar';
import { DAYS_PER_WEEK } from '../date/localDate';
import type { CalendarYear } from './calendarYear';
import {
  type DayOfYear,
  getDayOfYear,
  getMonthDay,
  getWeekdayInYear,
  moveToAdjacentSunday,
} from './dayOfYear';

/** The entries whose date can depend on the year. They include everything that can outrank a solemnity. */
const VARIABLE_FEASTS = [...MOVABLE_FEASTS, ...FIXED_SOLEMNITIES];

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
  if ('movableRule' in feast) {
    return resolveMovableRule(feast.movableRule, calendarYear);
  }
  const { year, rules } = calendarYear;
  const dayOfYear = getDayOfYear(year, feast.month, feast.day);
  return rules.adjacentSundayFeastIds.includes(feast.id)
    ? moveToAdjacentSunday(year, dayOfYear)
    : dayOfYear;
}

export function isInCalendar(
  feast: Feast,
  { year, region }: CalendarYear,
): boolean {
  const { firstYear = year, lastYear = year, regions, excludedRegions } = feast;
  const isInRegion = regions
    ? regions.includes(region)
    : !excludedRegions?.includes(region);
  return isInRegion && firstYear <= year && year <= lastYear;
}

export function listVariableFeasts(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): Feast[] {
  return VARIABLE_FEASTS.filter(
    feast =>
      getScheduledDay(feast, calendarYear) === dayOfYear &&
      isInCalendar(feast, calendarYear),
  );
}

/** Lists the entries on `dayOfYear`. A movable feast comes first, so it wins a tie in precedence. */
export function listScheduledFeasts(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): Feast[] {
  const { month, day } = getMonthDay(calendarYear.year, dayOfYear);
  const fixedFeasts = FEASTS_BY_MONTH[month - 1].filter(
    feast => feast.day === day && isInCalendar(feast, calendarYear),
  );
  return listVariableFeasts(dayOfYear, calendarYear).concat(fixedFeasts);
}
