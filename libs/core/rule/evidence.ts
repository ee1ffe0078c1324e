import type { LocalDate, PeriodKey } from '../../common/dateTypes';
import type { CheckIn, Commitment, Frequency } from '../../common/models';
import { listPeriods, type Period } from '../date/period';

export const WINDOW_PERIOD_COUNTS: Record<Frequency, number> = {
  daily: 7,
  weekly: 4,
  monthly: 3,
};

/** The current period and the previous one. */
export const EDITABLE_PERIOD_COUNT = 2;

export interface PeriodStatus extends Period {
  isKept: boolean;
}

export interface Evidence {
  commitment: Commitment;
  /** Newest first and never empty: index 0 is the current period. */
  periods: PeriodStatus[];
  keptCount: number;
}

/** Lists the periods of the window that ends at `today`, newest first. Periods before `startDate` are excluded. */
export function listWindowPeriods(
  { frequency, startDate }: Commitment,
  today: LocalDate,
): Period[] {
  // After travel west, `today` can be before `startDate`. The current period is always in the window.
  const firstDate = today < startDate ? today : startDate;
  return listPeriods(
    frequency,
    firstDate,
    today,
    WINDOW_PERIOD_COUNTS[frequency],
  );
}

export function getKeptPeriodKeys(
  checkIns: CheckIn[],
  commitmentId: string,
): Set<PeriodKey> {
  const keptCheckIns = checkIns.filter(
    checkIn => checkIn.commitmentId === commitmentId && checkIn.kept,
  );
  return new Set(keptCheckIns.map(checkIn => checkIn.periodKey));
}

/** Returns the evidence of each commitment. An unchecked period is not kept, and a future one is not counted. */
export function listEvidence(
  commitments: Commitment[],
  checkIns: CheckIn[],
  today: LocalDate,
): Evidence[] {
  const windows = commitments.map(commitment =>
    listWindowPeriods(commitment, today),
  );
  const windowKeys = new Set(windows.flat().map(period => period.key));
  const recentCheckIns = checkIns.filter(checkIn =>
    windowKeys.has(checkIn.periodKey),
  );

  return commitments.map((commitment, index) => {
    const keptPeriodKeys = getKeptPeriodKeys(recentCheckIns, commitment.id);
    const periods = windows[index].map(period => ({
      ...period,
      isKept: keptPeriodKeys.has(period.key),
    }));
    return {
      commitment,
      periods,
      keptCount: periods.filter(period => period.isKept).length,
    };
  });
}
