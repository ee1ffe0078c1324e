import type {
  Commitment,
  CommitmentInput,
  ReviewChoice,
} from '../../../libs/common/models';
import type { ReviewInput } from '../../../libs/core/review/weeklyReview';

interface DecisionValues {
  commitment: Commitment;
  choice: ReviewChoice;
  /** Retained under the other choices, so that returning to Replace restores the typed text. */
  replacement: CommitmentInput;
}

export interface ReviewValues {
  decisions: DecisionValues[];
  additions: Array<{ input: CommitmentInput }>;
}

export function createDefaultValues(commitments: Commitment[]): ReviewValues {
  return {
    decisions: commitments.map(commitment => ({
      commitment,
      choice: 'keep',
      replacement: { text: '', frequency: commitment.frequency },
    })),
    additions: [],
  };
}

/** Lists the rule that saving would produce: kept commitments, then replacements, then additions. */
export function listResultingRule({
  decisions,
  additions,
}: ReviewValues): CommitmentInput[] {
  return [
    ...decisions
      .filter(({ choice }) => choice === 'keep')
      .map(({ commitment }) => commitment),
    ...decisions
      .filter(({ choice }) => choice === 'replace')
      .map(({ replacement }) => replacement),
    ...additions.map(({ input }) => input),
  ];
}

/** Excludes the fields after `input`, so that only the later of two equal texts has an error. */
function listPrecedingInputs(
  values: ReviewValues,
  input: CommitmentInput,
): CommitmentInput[] {
  const rule = listResultingRule(values);
  return rule.slice(0, rule.indexOf(input));
}

/** Lists the commitments whose text the addition at `index` must not repeat. */
export function listAdditionConflicts(
  values: ReviewValues,
  index: number,
): CommitmentInput[] {
  return listPrecedingInputs(values, values.additions[index].input);
}

/** Lists the commitments whose text the replacement at `index` must not repeat. It may repeat its predecessor's at a new frequency. */
export function listReplacementConflicts(
  values: ReviewValues,
  index: number,
): CommitmentInput[] {
  const { commitment, replacement } = values.decisions[index];
  const conflicts = listPrecedingInputs(values, replacement);
  return replacement.frequency === commitment.frequency
    ? [...conflicts, commitment]
    : conflicts;
}

export function toReviewInput({
  decisions,
  additions,
}: ReviewValues): ReviewInput {
  return {
    decisions: decisions.map(({ commitment, choice, replacement }) =>
      choice === 'replace'
        ? { commitmentId: commitment.id, choice, replacement }
        : { commitmentId: commitment.id, choice },
    ),
    additions: additions.map(({ input }) => input),
  };
}
