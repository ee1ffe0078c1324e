import type { RejectionReason } from '../../common/changeRejectedError';
import {
  MAX_COMMITMENT_TEXT_LENGTH,
  MIN_COMMITMENT_TEXT_LENGTH,
} from '../../common/limits';
import type { CommitmentInput } from '../../common/models';
import { getTextLength } from '../text/text';

/** Removes zero-width spaces and collapses whitespace, both of which come with pasted text. */
export function normalizeCommitmentText(text: string): string {
  return text
    .replace(/[\u200b\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getCommitmentTextLength(text: string): number {
  return getTextLength(normalizeCommitmentText(text));
}

export function getComparisonKey(text: string): string {
  return normalizeCommitmentText(text).toLowerCase().replace(/’/g, "'");
}

/** Finds the item with the same text, ignoring case, spacing and the style of apostrophe. */
export function findByText<Item extends CommitmentInput>(
  items: Item[],
  text: string,
): Item | undefined {
  const comparisonKey = getComparisonKey(text);
  return items.find(item => getComparisonKey(item.text) === comparisonKey);
}

/** Returns why `text` cannot join a rule that holds `otherCommitments`. Forms and writes both call it. */
export function validateCommitmentText(
  text: string,
  otherCommitments: CommitmentInput[],
): RejectionReason | undefined {
  const length = getCommitmentTextLength(text);
  if (length < MIN_COMMITMENT_TEXT_LENGTH) {
    return 'commitmentTextTooShort';
  }
  if (length > MAX_COMMITMENT_TEXT_LENGTH) {
    return 'commitmentTextTooLong';
  }
  return findByText(otherCommitments, text) ? 'duplicateCommitment' : undefined;
}
