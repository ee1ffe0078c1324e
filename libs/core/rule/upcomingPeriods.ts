import type { LocalDate } from '../../common/dateTypes';
import type { Frequency } from '../../common/models';
import { addDays, DAYS_PER_WEEK } from '../date/localDate';
import { getMonthStart } from '../date/monthGrid';
import { getPeriod, type Period } from '../date/period';
import { type Evidence, WINDOW_PERIOD_COUNTS } from './evidence';

function addPeriods(
  frequency: Frequency,
  startDate: LocalDate,
  periodCount: number,
): LocalDate {
  switch (frequency) {
    case 'daily':
      return addDays(startDate, periodCount);
    case 'weekly':
      return addDays(startDate, periodCount * DAYS_PER_WEEK);
    case 'monthly':
      return getMonthStart(startDate, periodCount);
  }
}

/** Lists the future periods that will complete the evidence window of a new commitment, oldest first. */
export function listUpcomingPeriods({
  commitment: { frequency },
  periods,
}: Evidence): Period[] {
  const [{ startDate }] = periods;
  const length = WINDOW_PERIOD_COUNTS[frequency] - periods.length;
  return Array.from({ length }, (_, index) =>
    getPeriod(frequency, addPeriods(frequency, startDate, index + 1)),
  );
}
