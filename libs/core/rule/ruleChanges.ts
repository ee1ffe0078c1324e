import type {
  ChangeContext,
  Commitment,
  CommitmentInput,
} from '../../common/models';
import {
  createCommitment,
  getActiveCommitment,
  listActiveCommitments,
  markCommitmentArchived,
  replaceCommitment,
} from './commitments';
import { findByText, normalizeCommitmentText } from './commitmentText';
import { assertValidRule } from './ruleValidation';

/** A new text keeps the history. A new frequency starts a successor, because the period keys differ. */
function applyInput(
  commitment: Commitment,
  input: CommitmentInput,
  context: ChangeContext,
): Commitment[] {
  return input.frequency === commitment.frequency
    ? [{ ...commitment, text: normalizeCommitmentText(input.text) }]
    : replaceCommitment(commitment, input, context);
}

export function addCommitment(
  commitments: Commitment[],
  input: CommitmentInput,
  context: ChangeContext,
): Commitment[] {
  const nextCommitments = [...commitments, createCommitment(input, context)];
  assertValidRule(commitments, nextCommitments, 'tooFewCommitments');
  return nextCommitments;
}

export function editCommitment(
  commitments: Commitment[],
  commitmentId: string,
  input: CommitmentInput,
  context: ChangeContext,
): Commitment[] {
  const target = getActiveCommitment(commitments, commitmentId);
  const nextCommitments = commitments.flatMap(commitment =>
    commitment === target ? applyInput(commitment, input, context) : commitment,
  );
  assertValidRule(commitments, nextCommitments, 'tooFewCommitments');
  return nextCommitments;
}

export function archiveCommitment(
  commitments: Commitment[],
  commitmentId: string,
  context: ChangeContext,
): Commitment[] {
  const target = getActiveCommitment(commitments, commitmentId);
  const nextCommitments = commitments.map(commitment =>
    commitment === target
      ? markCommitmentArchived(commitment, context)
      : commitment,
  );
  assertValidRule(commitments, nextCommitments, 'tooManyCommitments');
  return nextCommitments;
}

/** Makes `inputs` the active rule. An active commitment with the same text keeps its history; the others are archived. */
export function replaceRule(
  commitments: Commitment[],
  inputs: CommitmentInput[],
  context: ChangeContext,
): Commitment[] {
  const activeCommitments = listActiveCommitments(commitments);
  const updatedCommitments = commitments.flatMap(commitment => {
    if (commitment.status === 'archived') {
      return commitment;
    }
    const input = findByText(inputs, commitment.text);
    return input
      ? applyInput(commitment, input, context)
      : markCommitmentArchived(commitment, context);
  });
  const addedCommitments = inputs
    .filter(input => !findByText(activeCommitments, input.text))
    .map(input => createCommitment(input, context));

  const nextCommitments = [...updatedCommitments, ...addedCommitments];
  assertValidRule(commitments, nextCommitments);
  return nextCommitments;
}
