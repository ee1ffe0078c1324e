import {
  type Feast,
  FeastId,
  type RegionRules,
} from '../../common/calendarData';
import type { PenanceType, Season } from '../../common/liturgy';
import { Weekday } from '../date/localDate';
import type { DayCelebrations } from './celebrations';
import { isSaturdayOrMonday } from './dayOfYear';

/** Canon 1246. The obligation does not follow a solemnity that a collision has transferred. */
export function isHolyDayOfObligation(
  { feast, isTransferred }: DayCelebrations,
  weekday: number,
  rules: RegionRules,
): boolean {
  if (weekday === Weekday.Sunday) {
    return true;
  }
  if (!feast || isTransferred) {
    return false;
  }
  const isExempt =
    isSaturdayOrMonday(weekday) &&
    rules.saturdayOrMondayExemptIds.includes(feast.id);
  return rules.holyDayIds.includes(feast.id) && !isExempt;
}

/** Canons 1250-1253. A solemnity removes the Friday penance; All Souls only shares that rank. */
export function getPenanceType(
  feast: Feast | undefined,
  season: Season,
  weekday: number,
  rules: RegionRules,
): PenanceType | null {
  if (feast?.id === FeastId.AshWednesday || feast?.id === FeastId.GoodFriday) {
    return 'fastAndAbstinence';
  }
  const isExempt = feast?.rank === 'solemnity' && feast.id !== FeastId.AllSouls;
  if (weekday !== Weekday.Friday || isExempt) {
    return null;
  }
  return season === 'lent'
    ? rules.lentFridayPenanceType
    : rules.otherFridayPenanceType;
}
