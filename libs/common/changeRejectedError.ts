/** Each reason has a message for the user under `rejection` in the `common` strings. */
export type RejectionReason =
  | 'tooFewCommitments'
  | 'tooManyCommitments'
  | 'commitmentTextTooShort'
  | 'commitmentTextTooLong'
  | 'duplicateCommitment'
  | 'commitmentArchived'
  | 'commitmentNotStarted'
  | 'periodClosed'
  | 'reviewNotDue'
  | 'exportIncomplete'
  | 'backupTooLarge'
  | 'entryEmpty'
  | 'entryTitleTooLong'
  | 'lineEntryTooLong'
  | 'longEntryTooLong'
  | 'collectionUnreadable'
  | 'newerSchemaVersion';

/** A change that a product rule forbids, as opposed to a storage failure. */
export class ChangeRejectedError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.name = 'ChangeRejectedError';
    this.reason = reason;
  }
}
