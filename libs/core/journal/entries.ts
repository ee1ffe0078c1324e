import {
  ChangeRejectedError,
  type RejectionReason,
} from '../../common/changeRejectedError';
import {
  MAX_ENTRY_TITLE_LENGTH,
  MAX_LINE_ENTRY_LENGTH,
  MAX_LONG_ENTRY_LENGTH,
} from '../../common/limits';
import type {
  ChangeContext,
  Draft,
  EntryKind,
  JournalEntry,
} from '../../common/models';
import { getTextLength, replaceLineBreaks } from '../text/text';
import { getDraftId } from './drafts';
import { insertEntry } from './entryOrder';

export const MAX_BODY_LENGTHS: Record<EntryKind, number> = {
  line: MAX_LINE_ENTRY_LENGTH,
  long: MAX_LONG_ENTRY_LENGTH,
};

/** Replaces the line breaks of the single-line fields: the title, and the body of a line entry. */
export function normalizeDraft(draft: Draft): Draft {
  return {
    ...draft,
    title: replaceLineBreaks(draft.title),
    body: draft.kind === 'line' ? replaceLineBreaks(draft.body) : draft.body,
  };
}

/** Returns why `draft` cannot become an entry. Forms and writes both call it. */
export function validateDraft(draft: Draft): RejectionReason | undefined {
  const titleLength = getTextLength(draft.title);
  const bodyLength = getTextLength(draft.body);
  if (titleLength > MAX_ENTRY_TITLE_LENGTH) {
    return 'entryTitleTooLong';
  }
  if (bodyLength > MAX_BODY_LENGTHS[draft.kind]) {
    return draft.kind === 'line' ? 'lineEntryTooLong' : 'longEntryTooLong';
  }
  return titleLength + bodyLength === 0 ? 'entryEmpty' : undefined;
}

/** Returns the saved entry that the draft with `draftId` edits. */
export function findEntry(
  journal: JournalEntry[],
  draftId: string,
): JournalEntry | undefined {
  return journal.find(entry => getDraftId(entry) === draftId);
}

export function removeEntry(
  journal: JournalEntry[],
  draftId: string,
): JournalEntry[] {
  return journal.filter(entry => getDraftId(entry) !== draftId);
}

/** Updates the entry that `draft` edits, or adds one on the date of `draft`. */
export function upsertEntry(
  journal: JournalEntry[],
  draft: Draft,
  { timestamp, generateId }: ChangeContext,
): JournalEntry[] {
  const normalizedDraft = normalizeDraft(draft);
  const { id, date, kind, title, body } = normalizedDraft;
  const reason = validateDraft(normalizedDraft);
  if (reason) {
    throw new ChangeRejectedError(
      reason,
      `${kind} draft "${id}" has title length ${getTextLength(title)} and body length ${getTextLength(body)}`,
    );
  }

  const changes = {
    title: title.trim() || undefined,
    body: body.trim(),
    updatedAt: timestamp,
  };
  const savedEntry = findEntry(journal, id);
  if (savedEntry) {
    return journal.map(entry =>
      entry === savedEntry ? { ...entry, ...changes } : entry,
    );
  }
  const entryId = kind === 'line' ? generateId() : id;
  return insertEntry(journal, {
    id: entryId,
    date,
    kind,
    createdAt: timestamp,
    ...changes,
  });
}
