import type { LocalDate } from '../../common/dateTypes';
import type { CalendarRegion, LiturgicalDay } from '../../common/liturgy';
import { addDays } from '../date/localDate';
import { isSolemnity } from './dayPredicates';
import { getLiturgicalDay } from './liturgicalDay';

/** Lists the next `count` solemnities and fast days after `date`. Every weekday holy day is a solemnity. */
export function listUpcomingDays(
  date: LocalDate,
  region: CalendarRegion,
  count: number,
): LiturgicalDay[] {
  const upcomingDays: LiturgicalDay[] = [];
  for (let offset = 1; upcomingDays.length < count; offset += 1) {
    const day = getLiturgicalDay(addDays(date, offset), region);
    if (isSolemnity(day) || day.penanceType === 'fastAndAbstinence') {
      upcomingDays.push(day);
    }
  }
  return upcomingDays;
}
