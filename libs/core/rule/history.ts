import type { LocalDate } from '../../common/dateTypes';
import type { CheckIn, Commitment } from '../../common/models';
import { listPeriods, type Period } from '../date/period';
import { EDITABLE_PERIOD_COUNT, getKeptPeriodKeys } from './evidence';

/** `started` and `archived` are unchecked periods that the commitment covered only in part, so neither is a miss. */
export type PeriodOutcome = 'kept' | 'notKept' | 'started' | 'archived';

export interface ClosedPeriod extends Period {
  outcome: PeriodOutcome;
}

/** Lists the newest `maxCount` periods of `commitment` that are no longer editable, newest first. */
export function listClosedPeriods(
  { id, frequency, status, startDate, endDate }: Commitment,
  checkIns: CheckIn[],
  today: LocalDate,
  maxCount: number,
): ClosedPeriod[] {
  const editableCount = status === 'active' ? EDITABLE_PERIOD_COUNT : 0;
  const periods = listPeriods(
    frequency,
    startDate,
    endDate ?? today,
    editableCount + maxCount,
  ).slice(editableCount);
  const periodKeys = new Set(periods.map(period => period.key));
  const keptPeriodKeys = getKeptPeriodKeys(
    checkIns.filter(checkIn => periodKeys.has(checkIn.periodKey)),
    id,
  );

  function getOutcome(period: Period, index: number): PeriodOutcome {
    if (keptPeriodKeys.has(period.key)) {
      return 'kept';
    }
    if (status === 'archived' && index === 0) {
      return 'archived';
    }
    return period.startDate < startDate ? 'started' : 'notKept';
  }

  return periods.map((period, index) => ({
    ...period,
    outcome: getOutcome(period, index),
  }));
}

/** Lists the archived commitments, most recently archived first. */
export function listArchivedCommitments(
  commitments: Commitment[],
): Commitment[] {
  return commitments
    .filter(commitment => commitment.status === 'archived')
    .map(commitment => ({
      commitment,
      archivedAtMs: Date.parse(commitment.archivedAt ?? commitment.createdAt),
    }))
    .sort((first, second) => second.archivedAtMs - first.archivedAtMs)
    .map(({ commitment }) => commitment);
}
