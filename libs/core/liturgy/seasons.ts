import type {
  LiturgicalColor,
  Season,
  SundayCycle,
} from '../../common/liturgy';
import { DAYS_PER_WEEK, Weekday } from '../date/localDate';
import type { CalendarYear } from './calendarYear';
import {
  type DayOfYear,
  getDayOfYear,
  getSundayOnOrBeforeInYear,
} from './dayOfYear';

const ASH_WEDNESDAY_OFFSET = -46;
const HOLY_THURSDAY_OFFSET = -3;
const PENTECOST_OFFSET = 49;
const LAST_ORDINARY_WEEK = 34;

/** Indexed by the civil year in which the liturgical year ends, modulo 3. */
const SUNDAY_CYCLES: readonly SundayCycle[] = ['C', 'A', 'B'];

/** Gaudete Sunday and Laetare Sunday. */
const ROSE_SUNDAY_WEEKS: Partial<Record<Season, number>> = {
  advent: 3,
  lent: 4,
};

export const SEASON_COLORS: Record<Season, LiturgicalColor> = {
  advent: 'violet',
  christmas: 'white',
  lent: 'violet',
  triduum: 'red',
  easter: 'white',
  ordinaryTime: 'green',
};

export interface SeasonWeek {
  season: Season;
  weekOfSeason: number;
}

/** Weeks start on Sunday. Lent starts with week 0, and Holy Week is its week 6. */
export function getSeasonWeek(
  dayOfYear: DayOfYear,
  { year, anchors }: CalendarYear,
): SeasonWeek {
  const { baptism, easter, advent } = anchors;
  const ashWednesday = easter + ASH_WEDNESDAY_OFFSET;
  const christmas = getDayOfYear(year, 12, 25);
  const countWeeksSince = (start: DayOfYear): number =>
    Math.floor(
      (dayOfYear - getSundayOnOrBeforeInYear(year, start)) / DAYS_PER_WEEK,
    );

  if (dayOfYear <= baptism) {
    // January 1 is seven days after Christmas, so it is always in week 2.
    return { season: 'christmas', weekOfSeason: 2 + countWeeksSince(1) };
  }
  if (dayOfYear < ashWednesday) {
    return {
      season: 'ordinaryTime',
      weekOfSeason: 1 + countWeeksSince(baptism),
    };
  }
  if (dayOfYear < easter + HOLY_THURSDAY_OFFSET) {
    return { season: 'lent', weekOfSeason: countWeeksSince(ashWednesday) };
  }
  if (dayOfYear < easter) {
    return { season: 'triduum', weekOfSeason: 1 };
  }
  if (dayOfYear <= easter + PENTECOST_OFFSET) {
    return { season: 'easter', weekOfSeason: 1 + countWeeksSince(easter) };
  }
  if (dayOfYear < advent) {
    // After Pentecost the weeks are counted backward from the last one.
    const weekOffset = countWeeksSince(advent - DAYS_PER_WEEK);
    return {
      season: 'ordinaryTime',
      weekOfSeason: LAST_ORDINARY_WEEK + weekOffset,
    };
  }
  if (dayOfYear < christmas) {
    return { season: 'advent', weekOfSeason: 1 + countWeeksSince(advent) };
  }
  return { season: 'christmas', weekOfSeason: 1 + countWeeksSince(christmas) };
}

/** Returns the color of a day that has no celebration. */
export function getDefaultColor(
  { season, weekOfSeason }: SeasonWeek,
  weekday: number,
): LiturgicalColor {
  const isRoseSunday =
    weekday === Weekday.Sunday && ROSE_SUNDAY_WEEKS[season] === weekOfSeason;
  return isRoseSunday ? 'rose' : SEASON_COLORS[season];
}

export function getSundayCycle(
  dayOfYear: DayOfYear,
  { year, anchors }: CalendarYear,
): SundayCycle {
  const endYear = dayOfYear < anchors.advent ? year : year + 1;
  return SUNDAY_CYCLES[endYear % SUNDAY_CYCLES.length];
}
