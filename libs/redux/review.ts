import type { LocalDate } from '../common/dateTypes';
import {
  completeReview,
  isReviewDue,
  type ReviewInput,
} from '../core/review/weeklyReview';
import { commitChanges } from './commitChanges';
import type { AppThunk, RootState } from './store';

export function selectIsReviewDue(state: RootState, today: LocalDate): boolean {
  return isReviewDue(state.data, today);
}

export function saveReview(input: ReviewInput): AppThunk {
  return commitChanges(({ data }, context) =>
    completeReview(data, input, context),
  );
}
