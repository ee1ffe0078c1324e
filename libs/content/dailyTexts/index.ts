import type { DailyText } from '../../common/content';
import advent from './advent.json';
import celebrations from './celebrations.json';
import christmas from './christmas.json';
import easter from './easter.json';
import lent from './lent.json';
import ordinaryTimeSundays from './ordinaryTimeSundays.json';
import ordinaryTimeWeekdays from './ordinaryTimeWeekdays.json';

export const DAILY_TEXTS: readonly DailyText[] = [
  ...advent,
  ...christmas,
  ...lent,
  ...easter,
  ...ordinaryTimeSundays,
  ...ordinaryTimeWeekdays,
  ...celebrations,
];
