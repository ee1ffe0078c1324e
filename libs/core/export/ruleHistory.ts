import type { LocalDate } from '../../common/dateTypes';
import type { Commitment, ReviewDecision, UserData } from '../../common/models';
import { getWeekEndDate } from '../date/localDate';
import { parsePeriodKey } from '../date/period';
import { findSuccessor, listActiveCommitments } from '../rule/commitments';
import { getKeptPeriodKeys } from '../rule/evidence';
import { groupBy } from './groupBy';

export const RULE_HISTORY_KEYS = [
  'commitments',
  'checkins',
  'reviews',
] as const;

export type RuleData = Pick<UserData, (typeof RULE_HISTORY_KEYS)[number]>;

export interface DatedReview {
  decisions: ReviewDecision[];
  /** The Sunday to which the review belongs. */
  date: LocalDate;
}

export interface CommitmentRecord {
  commitment: Commitment;
  successor?: Commitment;
  /** The start date of each kept period, oldest first. */
  keptDates: LocalDate[];
}

/** Omits a review with a malformed `weekKey`. */
export function listDatedReviews(reviews: RuleData['reviews']): DatedReview[] {
  return reviews.flatMap(({ weekKey, decisions }) => {
    const weekStartDate = parsePeriodKey(weekKey);
    return weekStartDate
      ? { decisions, date: getWeekEndDate(weekStartDate) }
      : [];
  });
}

/** Lists the record of each commitment, the active ones first. */
export function listCommitmentRecords({
  commitments,
  checkins,
}: RuleData): CommitmentRecord[] {
  const checkInsByCommitment = groupBy(
    checkins,
    checkIn => checkIn.commitmentId,
  );
  return [
    ...listActiveCommitments(commitments),
    ...commitments.filter(({ status }) => status === 'archived'),
  ].map(commitment => ({
    commitment,
    successor: findSuccessor(commitments, commitment),
    keptDates: [
      ...getKeptPeriodKeys(
        checkInsByCommitment.get(commitment.id) ?? [],
        commitment.id,
      ),
    ]
      .flatMap(periodKey => parsePeriodKey(periodKey) ?? [])
      .sort(),
  }));
}
