import type { LocalDate } from '../../common/dateTypes';
import type {
  Draft,
  DraftTarget,
  EntryText,
  JournalEntry,
} from '../../common/models';

export function getLineDraftId(date: LocalDate): string {
  return `line:${date}`;
}

/** Returns the id of the draft that edits an entry. A line is identified by its date, so a date never gets two. */
export function getDraftId({ id, kind, date }: DraftTarget): string {
  return kind === 'line' ? getLineDraftId(date) : id;
}

/** Returns empty fields when `entry` does not exist yet. */
export function getEntryText(entry: JournalEntry | undefined): EntryText {
  return { title: entry?.title ?? '', body: entry?.body ?? '' };
}

export function hasSameText(first: EntryText, second: EntryText): boolean {
  return first.title === second.title && first.body === second.body;
}

export function removeDraft(drafts: Draft[], draftId: string): Draft[] {
  return drafts.filter(draft => draft.id !== draftId);
}

/** Puts `draft` first, so the list is ordered by most recent edit. */
export function upsertDraft(drafts: Draft[], draft: Draft): Draft[] {
  return [draft, ...removeDraft(drafts, draft.id)];
}
