import { DAYS_PER_WEEK } from '../date/localDate';
import {
  type DayOfYear,
  getDayOfYear,
  getSundayOnOrBeforeInYear,
} from './dayOfYear';

const METONIC_CYCLE_YEARS = 19;
const LUNAR_MONTH_DAYS = 30;

/** Returns the number of days from March 21 to the Paschal full moon. */
function getFullMoonOffset(year: number): number {
  const cycleIndex = year % METONIC_CYCLE_YEARS;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const offset =
    (19 * cycleIndex + 15 + solarCorrection - lunarCorrection) %
    LUNAR_MONTH_DAYS;
  // The full moon is never after April 18, and is on that date at most once in a cycle.
  const isAdjusted = offset === 29 || (offset === 28 && cycleIndex > 10);
  return isAdjusted ? offset - 1 : offset;
}

/** The Gregorian computus: Easter is the first Sunday after the Paschal full moon. */
export function getEaster(year: number): DayOfYear {
  const fullMoon = getDayOfYear(year, 3, 21) + getFullMoonOffset(year);
  return getSundayOnOrBeforeInYear(year, fullMoon) + DAYS_PER_WEEK;
}
