import { enUS } from 'date-fns/locale/en-US';
import { FeastId } from '../common/calendarData';
import type {
  CalendarRegion,
  LiturgicalColor,
  LiturgicalDay,
  Season,
} from '../common/liturgy';
import { getDateParts } from '../core/date/localDate';
import {
  isBeforeEpiphany,
  isEasterOctaveWeekday,
  isSolemnity,
  isSunday,
} from '../core/liturgy/dayPredicates';
import { formatDate } from './formatDate';
import { i18n } from './i18n';

const DECEMBER = 12;

const t = i18n.getFixedT(null, 'liturgy');

export function getSeasonName(season: Season): string {
  return t(`seasons.${season}`);
}

export function getColorName(color: LiturgicalColor): string {
  return t(`colors.${color}`);
}

export function getRegionName(region: CalendarRegion): string {
  return t(`regions.${region}.name`);
}

export function getRegionDescription(region: CalendarRegion): string {
  return t(`regions.${region}.description`);
}

function getSundayTitle({ season, weekOfSeason }: LiturgicalDay): string {
  // Every other Sunday of Christmas Time has a celebration.
  if (season === 'christmas') {
    return t('titles.sundayAfterChristmas');
  }
  // The ordinals of i18next need Intl.PluralRules, which Hermes lacks.
  const ordinal = enUS.localize.ordinalNumber(weekOfSeason);
  return season === 'ordinaryTime'
    ? t('titles.sundayInOrdinaryTime', { ordinal })
    : t('titles.sundayOfSeason', { ordinal, season: getSeasonName(season) });
}

export function getDayTitle(day: LiturgicalDay): string {
  if (day.celebration) {
    return day.celebration.title;
  }
  return isSunday(day) ? getSundayTitle(day) : t('titles.feria');
}

/** Returns the position of a Feria in its season, and null for any other day. */
export function getDayPosition(day: LiturgicalDay): string | null {
  if (day.celebration || isSunday(day)) {
    return null;
  }
  const weekday = formatDate(day.date, 'weekday');
  if (day.season === 'lent' && day.weekOfSeason === 0) {
    return t('positions.afterAshWednesday', { weekday });
  }
  if (day.season !== 'christmas') {
    return t('positions.week', { weekday, week: day.weekOfSeason });
  }
  if (getDateParts(day.date).month === DECEMBER) {
    return t('positions.christmasOctave', { weekday });
  }
  return isBeforeEpiphany(day)
    ? t('positions.beforeEpiphany', { weekday })
    : t('positions.afterEpiphany', { weekday });
}

function getRankTag(day: LiturgicalDay): string | null {
  if (isSolemnity(day)) {
    return t('tags.solemnity');
  }
  if (isEasterOctaveWeekday(day)) {
    return t('tags.easterOctave');
  }
  return day.rank === 'feast' || day.rank === 'memorial'
    ? t(`tags.${day.rank}`)
    : null;
}

function getObligationTag(day: LiturgicalDay): string | null {
  if (isSunday(day)) {
    return t('tags.sundayMass');
  }
  if (!day.isHolyDayOfObligation) {
    return null;
  }
  const isCountryDependent =
    day.region === 'general' && day.celebration?.id !== FeastId.Christmas;
  return t(isCountryDependent ? 'tags.holyDayByCountry' : 'tags.holyDay');
}

function getPenanceTag({ penanceType, region }: LiturgicalDay): string | null {
  if (!penanceType) {
    return null;
  }
  const isCountryDependent =
    region === 'general' && penanceType === 'abstinence';
  return t(
    isCountryDependent ? 'tags.abstinenceByCountry' : `tags.${penanceType}`,
  );
}

/** Lists the rank, the Mass obligation and the penance of `day`, in that order, where each applies. */
export function listDayTags(day: LiturgicalDay): string[] {
  return [getRankTag(day), getObligationTag(day), getPenanceTag(day)].filter(
    tag => tag !== null,
  );
}

/** Returns the rank of a Sunday. For a weekday, returns the first that applies of penance, Mass obligation and rank. */
export function getPrimaryDayTag(day: LiturgicalDay): string | null {
  return isSunday(day)
    ? getRankTag(day)
    : (getPenanceTag(day) ?? getObligationTag(day) ?? getRankTag(day));
}

export function getOptionalMemorialsLabel(day: LiturgicalDay): string | null {
  if (day.optionalMemorials.length === 0) {
    return null;
  }
  const titles = day.optionalMemorials
    .map(memorial => memorial.title)
    .join(t('listSeparator'));
  return t('optionalMemorials', { titles });
}
