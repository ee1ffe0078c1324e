import { ChangeRejectedError } from '../../common/changeRejectedError';
import type {
  ChangeContext,
  Commitment,
  CommitmentInput,
} from '../../common/models';
import { normalizeCommitmentText } from './commitmentText';

// These steps apply no limit. The changes that compose them validate the result.

export function listActiveCommitments(commitments: Commitment[]): Commitment[] {
  return commitments.filter(commitment => commitment.status === 'active');
}

export function getActiveCommitment(
  commitments: Commitment[],
  commitmentId: string,
): Commitment {
  const commitment = commitments.find(({ id }) => id === commitmentId);
  if (commitment?.status !== 'active') {
    throw new ChangeRejectedError(
      'commitmentArchived',
      `commitmentId must name an active commitment, received "${commitmentId}"`,
    );
  }
  return commitment;
}

export function findSuccessor(
  commitments: Commitment[],
  { replacedById }: Commitment,
): Commitment | undefined {
  return commitments.find(({ id }) => id === replacedById);
}

export function createCommitment(
  input: CommitmentInput,
  context: ChangeContext,
): Commitment {
  return {
    id: context.generateId(),
    text: normalizeCommitmentText(input.text),
    frequency: input.frequency,
    status: 'active',
    createdAt: context.timestamp,
    startDate: context.today,
  };
}

export function markCommitmentArchived(
  commitment: Commitment,
  { today, timestamp }: ChangeContext,
): Commitment {
  // After travel west, `today` can be before `startDate`.
  const endDate = today < commitment.startDate ? commitment.startDate : today;
  return { ...commitment, status: 'archived', archivedAt: timestamp, endDate };
}

/** Returns the archived `commitment`, followed by the successor that it links to. */
export function replaceCommitment(
  commitment: Commitment,
  input: CommitmentInput,
  context: ChangeContext,
): [Commitment, Commitment] {
  const successor = createCommitment(input, context);
  return [
    {
      ...markCommitmentArchived(commitment, context),
      replacedById: successor.id,
    },
    successor,
  ];
}
