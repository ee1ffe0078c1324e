import type { Feast } from '../../common/calendarData';
import type { LocalDate } from '../../common/dateTypes';
import type {
  CalendarRegion,
  Celebration,
  LiturgicalDay,
} from '../../common/liturgy';
import { getDateParts, Weekday } from '../date/localDate';
import { getCalendarYear } from './calendarYear';
import { resolveCelebrations } from './celebrations';
import { getDayOfYear, getWeekdayInYear } from './dayOfYear';
import { getPenanceType, isHolyDayOfObligation } from './obligations';
import {
  getDefaultColor,
  getSeasonWeek,
  getSundayCycle,
  SEASON_COLORS,
} from './seasons';
import { getSeasonalTextKey } from './textKey';

function toCelebration({ id, name, title = name }: Feast): Celebration {
  return { id, title };
}

/** Computes the day of the Roman Rite for `date` in `region`. docs/calendar.md states the rules. */
export function getLiturgicalDay(
  date: LocalDate,
  region: CalendarRegion,
): LiturgicalDay {
  const { year, month, day } = getDateParts(date);
  const dayOfYear = getDayOfYear(year, month, day);
  const weekday = getWeekdayInYear(year, dayOfYear);
  const calendarYear = getCalendarYear(year, region);
  const seasonWeek = getSeasonWeek(dayOfYear, calendarYear);
  const celebrations = resolveCelebrations(dayOfYear, calendarYear);
  const { rules } = calendarYear;
  const { season, weekOfSeason } = seasonWeek;
  const { feast, optionalMemorials } = celebrations;

  return {
    date,
    region,
    season,
    seasonColor: SEASON_COLORS[season],
    weekOfSeason,
    sundayCycle: getSundayCycle(dayOfYear, calendarYear),
    celebration: feast ? toCelebration(feast) : null,
    rank: feast?.rank ?? (weekday === Weekday.Sunday ? 'sunday' : 'weekday'),
    color: feast?.color ?? getDefaultColor(seasonWeek, weekday),
    isHolyDayOfObligation: isHolyDayOfObligation(celebrations, weekday, rules),
    optionalMemorials: optionalMemorials.map(toCelebration),
    penanceType: getPenanceType(feast, season, weekday, rules),
    textKey:
      feast?.textKey ?? getSeasonalTextKey(date, dayOfYear, calendarYear),
  };
}
