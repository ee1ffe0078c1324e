import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate } from '../common/dateTypes';
import type { DayRecord, UserData } from '../common/models';
import { type DailyAction, getDailyAction } from '../core/action/dailyAction';
import { commitChanges } from './commitChanges';
import { selectLiturgicalDay } from './day';
import { selectLifeStage } from './profile';
import { selectEvidence } from './rule';
import type { AppThunk, RootState } from './store';

const selectDayRecord = createSelector(
  [
    (state: RootState) => state.data.dayRecords,
    (_state: RootState, date: LocalDate) => date,
  ],
  (dayRecords, date): DayRecord | undefined =>
    dayRecords.find(record => record.date === date),
);

export const selectDailyAction = createSelector(
  [selectLiturgicalDay, selectLifeStage, selectEvidence, selectDayRecord],
  (day, lifeStage, evidenceList, dayRecord): DailyAction => {
    const unkeptCommitmentIds = evidenceList
      .filter(({ periods }) => !periods[0].isKept)
      .map(({ commitment }) => commitment.id);
    return getDailyAction({ day, lifeStage, unkeptCommitmentIds, dayRecord });
  },
);

export function selectIsActionPinned(
  state: RootState,
  date: LocalDate,
): boolean {
  return (
    selectDayRecord(state, date)?.actionId ===
    selectDailyAction(state, date).action.id
  );
}

function upsertDayRecord(
  { data }: RootState,
  date: LocalDate,
  { action, commitmentId, isDone }: DailyAction,
): Partial<UserData> {
  const otherRecords = data.dayRecords.filter(record => record.date !== date);
  return {
    dayRecords: [
      ...otherRecords,
      { date, actionId: action.id, actionDone: isDone, commitmentId },
    ],
  };
}

/** Stores the action of `date`, so that a later check-in or app update cannot change it. */
export function pinDailyAction(date: LocalDate): AppThunk {
  return commitChanges(state => {
    // The profile is absent when "Delete all data" was queued first.
    const isPinNeeded =
      state.data.profile && !selectIsActionPinned(state, date);
    return isPinNeeded
      ? upsertDayRecord(state, date, selectDailyAction(state, date))
      : {};
  });
}

export function saveActionToggle(date: LocalDate): AppThunk {
  return commitChanges(state => {
    const dailyAction = selectDailyAction(state, date);
    return upsertDayRecord(state, date, {
      ...dailyAction,
      isDone: !dailyAction.isDone,
    });
  });
}
