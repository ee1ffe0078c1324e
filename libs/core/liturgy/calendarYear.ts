import {
  type Anchor,
  FeastId,
  type RegionRules,
} from '../../common/calendarData';
import type { CalendarRegion } from '../../common/liturgy';
import { REGION_RULES } from '../../content/calendar';
import { getEaster } from './computus';
import {
  type DayOfYear,
  getDayOfYear,
  getSundayOnOrBeforeInYear,
  moveToAdjacentSunday,
} from './dayOfYear';

const ASCENSION_THURSDAY_OFFSET = 39;
const CORPUS_CHRISTI_THURSDAY_OFFSET = 60;
const THURSDAY_TO_SUNDAY_OFFSET = 3;

/** One civil year in one region. */
export interface CalendarYear {
  year: number;
  region: CalendarRegion;
  rules: RegionRules;
  anchors: Record<Anchor, DayOfYear>;
}

/** January 6, or the Sunday in January 2-8 (Universal Norms, 7 and 37). */
function getEpiphany(year: number, rules: RegionRules): DayOfYear {
  if (rules.sundayFeastIds.includes(FeastId.Epiphany)) {
    return getSundayOnOrBeforeInYear(year, getDayOfYear(year, 1, 8));
  }
  const january6 = getDayOfYear(year, 1, 6);
  return rules.adjacentSundayFeastIds.includes(FeastId.Epiphany)
    ? moveToAdjacentSunday(year, january6)
    : january6;
}

/** The Sunday after January 6 (Universal Norms, 38), or the next day when Epiphany is on that Sunday. */
function getBaptism(year: number, epiphany: DayOfYear): DayOfYear {
  const sunday = getSundayOnOrBeforeInYear(year, getDayOfYear(year, 1, 13));
  return sunday === epiphany ? sunday + 1 : sunday;
}

/** The Sunday in December 26-31, or December 30 when there is none (Universal Norms, 35). */
function getHolyFamily(year: number): DayOfYear {
  const sunday = getSundayOnOrBeforeInYear(year, getDayOfYear(year, 12, 31));
  return sunday === getDayOfYear(year, 12, 25)
    ? getDayOfYear(year, 12, 30)
    : sunday;
}

export function getCalendarYear(
  year: number,
  region: CalendarRegion,
): CalendarYear {
  const rules = REGION_RULES[region];
  const easter = getEaster(year);
  const epiphany = getEpiphany(year, rules);
  const getSundayOffset = (feastId: string): number =>
    rules.sundayFeastIds.includes(feastId) ? THURSDAY_TO_SUNDAY_OFFSET : 0;

  return {
    year,
    region,
    rules,
    anchors: {
      epiphany,
      baptism: getBaptism(year, epiphany),
      easter,
      ascension:
        easter + ASCENSION_THURSDAY_OFFSET + getSundayOffset(FeastId.Ascension),
      corpusChristi:
        easter +
        CORPUS_CHRISTI_THURSDAY_OFFSET +
        getSundayOffset(FeastId.CorpusChristi),
      advent: getSundayOnOrBeforeInYear(year, getDayOfYear(year, 12, 3)),
      holyFamily: getHolyFamily(year),
    },
  };
}
