import { ChangeRejectedError } from '../../common/changeRejectedError';
import {
  MAX_ACTIVE_COMMITMENT_COUNT,
  MIN_ACTIVE_COMMITMENT_COUNT,
} from '../../common/limits';
import type { Commitment } from '../../common/models';
import { listActiveCommitments } from './commitments';
import { validateCommitmentText } from './commitmentText';

export type CountRejectionReason = 'tooFewCommitments' | 'tooManyCommitments';

export function validateActiveCount(
  activeCount: number,
): CountRejectionReason | undefined {
  if (activeCount < MIN_ACTIVE_COMMITMENT_COUNT) {
    return 'tooFewCommitments';
  }
  return activeCount > MAX_ACTIVE_COMMITMENT_COUNT
    ? 'tooManyCommitments'
    : undefined;
}

/**
 * Throws unless `nextCommitments` has 3 to 5 active commitments and each new or edited one has valid text.
 * `allowedReason` lets a rule that corrupt data left outside the range move toward it one step at a time.
 */
export function assertValidRule(
  previousCommitments: Commitment[],
  nextCommitments: Commitment[],
  allowedReason?: CountRejectionReason,
): void {
  const activeCommitments = listActiveCommitments(nextCommitments);
  const countReason = validateActiveCount(activeCommitments.length);
  if (countReason && countReason !== allowedReason) {
    throw new ChangeRejectedError(
      countReason,
      `active commitment count must be ${MIN_ACTIVE_COMMITMENT_COUNT} to ${MAX_ACTIVE_COMMITMENT_COUNT}, received ${activeCommitments.length}`,
    );
  }

  const changedCommitments = activeCommitments.filter(
    commitment => !previousCommitments.includes(commitment),
  );
  for (const commitment of changedCommitments) {
    const otherCommitments = activeCommitments.filter(
      other => other !== commitment,
    );
    const textReason = validateCommitmentText(
      commitment.text,
      otherCommitments,
    );
    if (textReason) {
      throw new ChangeRejectedError(
        textReason,
        `text of commitment "${commitment.id}" failed validation: ${textReason}`,
      );
    }
  }
}
