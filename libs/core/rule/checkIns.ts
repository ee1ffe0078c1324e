import { ChangeRejectedError } from '../../common/changeRejectedError';
import type { PeriodKey } from '../../common/dateTypes';
import type { ChangeContext, CheckIn, UserData } from '../../common/models';
import { countDaysBetween } from '../date/localDate';
import { getPeriodKey } from '../date/period';
import { getActiveCommitment } from './commitments';
import { EDITABLE_PERIOD_COUNT, listWindowPeriods } from './evidence';

/** Between UTC+14 and UTC-12. A greater difference comes from a wrong clock. */
const MAX_TIME_ZONE_DAY_DIFFERENCE = 2;

function invertCheckIn(
  checkIns: CheckIn[],
  commitmentId: string,
  periodKey: PeriodKey,
  context: ChangeContext,
): CheckIn[] {
  const updatedAt = context.timestamp;
  const index = checkIns.findIndex(
    checkIn =>
      checkIn.periodKey === periodKey && checkIn.commitmentId === commitmentId,
  );
  const nextCheckIns = checkIns.slice();
  if (index === -1) {
    nextCheckIns.push({
      id: context.generateId(),
      commitmentId,
      periodKey,
      kept: true,
      updatedAt,
    });
  } else {
    nextCheckIns[index] = {
      ...nextCheckIns[index],
      kept: !nextCheckIns[index].kept,
      updatedAt,
    };
  }
  return nextCheckIns;
}

/** Inverts the one check-in of a commitment and period. Only the current and previous periods are writable. */
export function toggleCheckIn(
  { commitments, checkins }: Pick<UserData, 'commitments' | 'checkins'>,
  commitmentId: string,
  periodKey: PeriodKey,
  context: ChangeContext,
): Partial<UserData> {
  const commitment = getActiveCommitment(commitments, commitmentId);
  if (
    countDaysBetween(context.today, commitment.startDate) >
    MAX_TIME_ZONE_DAY_DIFFERENCE
  ) {
    throw new ChangeRejectedError(
      'commitmentNotStarted',
      `today "${context.today}" is before startDate "${commitment.startDate}"`,
    );
  }
  const editableKeys = listWindowPeriods(commitment, context.today)
    .slice(0, EDITABLE_PERIOD_COUNT)
    .map(period => period.key);
  if (!editableKeys.includes(periodKey)) {
    throw new ChangeRejectedError(
      'periodClosed',
      `periodKey must be one of ${editableKeys.join(', ')}, received "${periodKey}"`,
    );
  }

  const changes: Partial<UserData> = {
    checkins: invertCheckIn(checkins, commitmentId, periodKey, context),
  };
  // After travel west the period can precede `startDate`, which moves back so that the check-in stays counted.
  if (periodKey < getPeriodKey(commitment.frequency, commitment.startDate)) {
    changes.commitments = commitments.map(other =>
      other === commitment
        ? { ...commitment, startDate: context.today }
        : other,
    );
  }
  return changes;
}
