import type { LocalDate } from '../../common/dateTypes';
import type { Commitment } from '../../common/models';
import { addDays, listDates } from '../date/localDate';
import { WINDOW_PERIOD_COUNTS } from '../rule/evidence';

/** Returns the first of the past 7 days on which one of `commitments` had started. */
export function getReviewStartDate(
  commitments: Commitment[],
  today: LocalDate,
): LocalDate {
  const dates = listDates(
    addDays(today, 1 - WINDOW_PERIOD_COUNTS.daily),
    today,
  );
  return (
    dates.find(date =>
      commitments.some(({ startDate }) => startDate <= date),
    ) ?? today
  );
}
