import { createSelector } from '@reduxjs/toolkit';
import type { LocalDate, PeriodKey } from '../common/dateTypes';
import { MIN_ACTIVE_COMMITMENT_COUNT } from '../common/limits';
import type { CheckIn, Commitment, CommitmentInput } from '../common/models';
import { toggleCheckIn } from '../core/rule/checkIns';
import { listActiveCommitments } from '../core/rule/commitments';
import { listEvidence } from '../core/rule/evidence';
import {
  addCommitment,
  archiveCommitment,
  editCommitment,
  replaceRule,
} from '../core/rule/ruleChanges';
import { commitChanges } from './commitChanges';
import { selectAreCollectionsLoaded } from './storage';
import type { AppThunk, RootState } from './store';

export function selectCommitments(state: RootState): Commitment[] {
  return state.data.commitments;
}

export function selectCommitment(
  state: RootState,
  commitmentId: string | undefined,
): Commitment | undefined {
  return state.data.commitments.find(({ id }) => id === commitmentId);
}

export function selectCheckIns(state: RootState): CheckIn[] {
  return state.data.checkins;
}

export const selectActiveCommitments = createSelector(
  [selectCommitments],
  listActiveCommitments,
);

/** True when corrupt data left too few commitments. A rule that could not be loaded is not incomplete. */
export function selectIsRuleIncomplete(state: RootState): boolean {
  return (
    selectAreCollectionsLoaded(state, ['commitments']) &&
    selectActiveCommitments(state).length < MIN_ACTIVE_COMMITMENT_COUNT
  );
}

/** Selects the evidence of each active commitment, in rule order. */
export const selectEvidence = createSelector(
  [
    selectActiveCommitments,
    selectCheckIns,
    (_state: RootState, today: LocalDate) => today,
  ],
  listEvidence,
);

export function saveCheckInToggle(
  commitmentId: string,
  periodKey: PeriodKey,
): AppThunk {
  return commitChanges(({ data }, context) =>
    toggleCheckIn(data, commitmentId, periodKey, context),
  );
}

export function saveNewCommitment(input: CommitmentInput): AppThunk {
  return commitChanges(({ data }, context) => ({
    commitments: addCommitment(data.commitments, input, context),
  }));
}

export function saveCommitmentEdit(
  commitmentId: string,
  input: CommitmentInput,
): AppThunk {
  return commitChanges(({ data }, context) => ({
    commitments: editCommitment(data.commitments, commitmentId, input, context),
  }));
}

export function saveCommitmentArchival(commitmentId: string): AppThunk {
  return commitChanges(({ data }, context) => ({
    commitments: archiveCommitment(data.commitments, commitmentId, context),
  }));
}

export function saveRule(inputs: CommitmentInput[]): AppThunk {
  return commitChanges(({ data }, context) => ({
    commitments: replaceRule(data.commitments, inputs, context),
  }));
}
