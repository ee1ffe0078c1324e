import {
  type Feast,
  type Precedence,
  PRECEDENCES,
} from '../../common/calendarData';
import { Weekday } from '../date/localDate';
import type { CalendarYear } from './calendarYear';
import { type DayOfYear, getDayOfYear, getWeekdayInYear } from './dayOfYear';
import { getSeasonWeek } from './seasons';

export function isHigherPrecedence(
  precedence: Precedence,
  otherPrecedence: Precedence,
): boolean {
  return PRECEDENCES.indexOf(precedence) < PRECEDENCES.indexOf(otherPrecedence);
}

export function getFeastPrecedence(feast: Feast): Precedence {
  if (feast.precedence) {
    return feast.precedence;
  }
  switch (feast.rank) {
    case 'solemnity':
      return feast.regions ? 'nationalSolemnity' : 'generalSolemnity';
    case 'feast':
      return feast.regions ? 'nationalFeast' : 'generalFeast';
    case 'memorial':
      return feast.regions ? 'nationalMemorial' : 'generalMemorial';
    case 'weekday':
      return 'observance';
    default:
      return feast.rank;
  }
}

/** Returns the precedence of `dayOfYear` as a Sunday or weekday of its season, ignoring feasts. */
function getSeasonalPrecedence(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): Precedence {
  const { year } = calendarYear;
  const { season } = getSeasonWeek(dayOfYear, calendarYear);
  if (getWeekdayInYear(year, dayOfYear) === Weekday.Sunday) {
    return season === 'christmas' || season === 'ordinaryTime'
      ? 'sunday'
      : 'privilegedSunday';
  }
  return season === 'lent' || dayOfYear >= getDayOfYear(year, 12, 17)
    ? 'privilegedWeekday'
    : 'weekday';
}

/** Returns the highest precedence among `feasts` and the Sunday or weekday on which they fall. */
export function getHighestPrecedence(
  feasts: readonly Feast[],
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): Precedence {
  return feasts
    .map(getFeastPrecedence)
    .reduce(
      (highest, precedence) =>
        isHigherPrecedence(precedence, highest) ? precedence : highest,
      getSeasonalPrecedence(dayOfYear, calendarYear),
    );
}
