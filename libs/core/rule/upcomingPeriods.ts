import type { Frequency } from '../../common/models';
import { addDays, DAYS_PER_WEEK } from '../date/localDate';
import { getPeriod, type Period } from '../date/period';
import { type Evidence, WINDOW_PERIOD_COUNTS } from './evidence';

const MAX_PERIOD_DAY_COUNTS: Record<Frequency, number> = {
  daily: 1,
  weekly: DAYS_PER_WEEK,
  monthly: 31,
};

/** Lists the future periods that will complete the evidence window of a new commitment, oldest first. */
export function listUpcomingPeriods({
  commitment: { frequency },
  periods,
}: Evidence): Period[] {
  const [{ startDate }] = periods;
  const length = WINDOW_PERIOD_COUNTS[frequency] - periods.length;
  return Array.from({ length }, (_, index) =>
    getPeriod(
      frequency,
      addDays(startDate, (index + 1) * MAX_PERIOD_DAY_COUNTS[frequency]),
    ),
  );
}
