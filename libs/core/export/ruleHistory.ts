import type { LocalDate } from '../../common/dateTypes';
import type { Commitment, ReviewChoice, UserData } from '../../common/models';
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

export interface DatedDecision {
  commitmentId: string;
  choice: ReviewChoice;
  /** The Sunday to which the review belongs. */
  date: LocalDate;
}

export interface CommitmentRecord {
  commitment: Commitment;
  successor?: Commitment;
  /** The start date of each kept period, oldest first. */
  keptDates: LocalDate[];
  decisions: DatedDecision[];
}

function listDecisions(reviews: RuleData['reviews']): DatedDecision[] {
  return reviews.flatMap(({ weekKey, decisions }) => {
    const weekStartDate = parsePeriodKey(weekKey);
    if (!weekStartDate) {
      return [];
    }
    const date = getWeekEndDate(weekStartDate);
    return decisions.map(decision => ({ ...decision, date }));
  });
}

/** Lists the whole record of each commitment, the active ones first. */
export function listCommitmentRecords({
  commitments,
  checkins,
  reviews,
}: RuleData): CommitmentRecord[] {
  const checkInsByCommitment = groupBy(
    checkins,
    checkIn => checkIn.commitmentId,
  );
  const decisionsByCommitment = groupBy(
    listDecisions(reviews),
    decision => decision.commitmentId,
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
    decisions: decisionsByCommitment.get(commitment.id) ?? [],
  }));
}
