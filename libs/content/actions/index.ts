import type { Action } from '../../common/content';
import adventWeekdays from './adventWeekdays.json';
import celebrations from './celebrations.json';
import christmasWeekdays from './christmasWeekdays.json';
import commitments from './commitments.json';
import easterWeekdays from './easterWeekdays.json';
import fridays from './fridays.json';
import lentWeekdays from './lentWeekdays.json';
import ordinaryTimeWeekdays from './ordinaryTimeWeekdays.json';
import sundays from './sundays.json';

/**
 * Each pool is indexed in file order by the day or week number modulo its size. When editing:
 * - Never renumber or reuse an `id`: `DayRecord.actionId` stores it.
 * - Share a Sunday or Friday action only between seasons at least 28 days apart (Advent and Lent,
 *   or Christmas and Easter). Its index differs per season, so it could repeat across a boundary.
 * - Keep the size of a weekday pool indivisible by 7, or some indexes always fall on a Sunday or Friday.
 */
export const ACTIONS = [
  ...celebrations,
  ...sundays,
  ...fridays,
  ...commitments,
  ...adventWeekdays,
  ...christmasWeekdays,
  ...lentWeekdays,
  ...easterWeekdays,
  ...ordinaryTimeWeekdays,
] as readonly Action[];
