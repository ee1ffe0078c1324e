import type { LocalDate } from '../common/dateTypes';
import {
  completeReview,
  isReviewDue,
  type ReviewInput,
} from '../core/review/weeklyReview';
import { commitChanges } from './commitChanges';
import { selectIsRuleIncomplete } from './rule';
import { selectAreCollectionsLoaded } from './storage';
import type { AppThunk, RootState } from './store';

/** A review is offered only on a whole rule and its whole record. */
export function selectIsReviewDue(state: RootState, today: LocalDate): boolean {
  return (
    selectAreCollectionsLoaded(state, ['commitments', 'checkins', 'reviews']) &&
    !selectIsRuleIncomplete(state) &&
    isReviewDue(state.data, today)
  );
}

export function saveReview(input: ReviewInput): AppThunk {
  return commitChanges(({ data }, context) =>
    completeReview(data, input, context),
  );
}
