import { ChangeRejectedError } from '../../common/changeRejectedError';
import type { LocalDate, PeriodKey } from '../../common/dateTypes';
import type {
  ChangeContext,
  Commitment,
  CommitmentInput,
  UserData,
  WeeklyReview,
} from '../../common/models';
import { getSundayOnOrBefore } from '../date/localDate';
import { getPeriodKey } from '../date/period';
import {
  createCommitment,
  listActiveCommitments,
  markCommitmentArchived,
  replaceCommitment,
} from '../rule/commitments';
import { assertValidRule } from '../rule/ruleValidation';

export type DecisionInput =
  | { commitmentId: string; choice: 'keep' | 'drop' }
  | { commitmentId: string; choice: 'replace'; replacement: CommitmentInput };

export interface ReviewInput {
  /** An active commitment without a decision is kept. */
  decisions: DecisionInput[];
  additions: CommitmentInput[];
}

/** A review belongs to the most recent Sunday, so saving it on Monday does not consume next Sunday's. */
function getReviewWeekKey(today: LocalDate): PeriodKey {
  return getPeriodKey('weekly', getSundayOnOrBefore(today));
}

export function isReviewDue(
  { profile, reviews }: Pick<UserData, 'profile' | 'reviews'>,
  today: LocalDate,
): boolean {
  if (!profile || getSundayOnOrBefore(today) < profile.startDate) {
    return false;
  }
  const weekKey = getReviewWeekKey(today);
  return !reviews.some(review => review.weekKey === weekKey);
}

function applyDecision(
  commitment: Commitment,
  decision: DecisionInput,
  context: ChangeContext,
): Commitment[] {
  switch (decision.choice) {
    case 'keep':
      return [commitment];
    case 'drop':
      return [markCommitmentArchived(commitment, context)];
    case 'replace':
      return replaceCommitment(commitment, decision.replacement, context);
  }
}

function getDecision(
  { decisions }: ReviewInput,
  commitmentId: string,
): DecisionInput {
  return (
    decisions.find(decision => decision.commitmentId === commitmentId) ?? {
      commitmentId,
      choice: 'keep',
    }
  );
}

/** Applies every decision and addition, and validates only the final rule. */
export function completeReview(
  data: Pick<UserData, 'profile' | 'commitments' | 'reviews'>,
  input: ReviewInput,
  context: ChangeContext,
): Pick<UserData, 'commitments' | 'reviews'> {
  const weekKey = getReviewWeekKey(context.today);
  if (!isReviewDue(data, context.today)) {
    throw new ChangeRejectedError(
      'reviewNotDue',
      `no review is due for weekKey "${weekKey}"`,
    );
  }

  const commitments = [
    ...data.commitments.flatMap(commitment =>
      commitment.status === 'active'
        ? applyDecision(commitment, getDecision(input, commitment.id), context)
        : commitment,
    ),
    ...input.additions.map(addition => createCommitment(addition, context)),
  ];
  assertValidRule(data.commitments, commitments);

  const review: WeeklyReview = {
    id: context.generateId(),
    weekKey,
    decisions: listActiveCommitments(data.commitments).map(({ id }) => ({
      commitmentId: id,
      choice: getDecision(input, id).choice,
    })),
    completedAt: context.timestamp,
  };
  return { commitments, reviews: [...data.reviews, review] };
}
