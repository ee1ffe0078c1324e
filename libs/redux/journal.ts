import { createSelector } from '@reduxjs/toolkit';
import type { Draft, JournalEntry } from '../common/models';
import {
  getEntryText,
  hasSameText,
  removeDraft,
  upsertDraft,
} from '../core/journal/drafts';
import { findEntry, removeEntry, upsertEntry } from '../core/journal/entries';
import { sortEntriesNewestFirst } from '../core/journal/entryOrder';
import { commitChanges } from './commitChanges';
import {
  draftEdited,
  draftsWritten,
  draftWriteFailed,
} from './pendingDraftsSlice';
import type { AppThunk, RootState } from './store';

function selectJournal(state: RootState): JournalEntry[] {
  return state.data.journal;
}

export const selectSortedEntries = createSelector(
  [selectJournal],
  sortEntriesNewestFirst,
);

export const selectEntry = createSelector(
  [selectJournal, (_state: RootState, draftId: string) => draftId],
  findEntry,
);

/** Returns the latest text of every draft, stored or pending, that differs from its entry. */
export function selectDrafts(state: RootState): Draft[] {
  return state.pendingDrafts.drafts
    .reduceRight(upsertDraft, state.data.drafts)
    .filter(
      draft => !hasSameText(draft, getEntryText(selectEntry(state, draft.id))),
    );
}

export function selectDraft(
  state: RootState,
  draftId: string,
): Draft | undefined {
  return selectDrafts(state).find(draft => draft.id === draftId);
}

export function selectHasPendingDrafts(state: RootState): boolean {
  return state.pendingDrafts.drafts.length > 0;
}

export function selectHasDraftWriteFailed(
  { pendingDrafts }: RootState,
  draftId: string,
): boolean {
  return (
    pendingDrafts.hasWriteFailed &&
    pendingDrafts.drafts.some(draft => draft.id === draftId)
  );
}

/**
 * Commits a change whose `drafts` derive from `selectDrafts`. Text is read inside the write queue and never
 * carried into it, so a late write cannot restore what an earlier one removed.
 */
function commitDraftChanges(
  computeChanges: Parameters<typeof commitChanges>[0],
): AppThunk {
  return commitChanges(computeChanges, state =>
    draftsWritten(state.pendingDrafts.drafts),
  );
}

/** Never rejects: after a failure the drafts stay pending. */
export function writePendingDrafts(): AppThunk {
  return async dispatch => {
    try {
      await dispatch(
        commitDraftChanges(state =>
          selectHasPendingDrafts(state) ? { drafts: selectDrafts(state) } : {},
        ),
      );
    } catch {
      dispatch(draftWriteFailed());
    }
  };
}

/** Writes the entry and removes its draft in one transaction. */
export function saveEntry(draft: Draft): AppThunk {
  return dispatch => {
    dispatch(draftEdited(draft));
    return dispatch(
      commitDraftChanges((state, context) => {
        const latestDraft = selectDraft(state, draft.id);
        return latestDraft
          ? {
              journal: upsertEntry(state.data.journal, latestDraft, context),
              drafts: removeDraft(selectDrafts(state), draft.id),
            }
          : {};
      }),
    );
  };
}

export function discardDraft(draftId: string): AppThunk {
  return commitDraftChanges(state => ({
    drafts: removeDraft(selectDrafts(state), draftId),
  }));
}

/** Removes the entry and its draft in one transaction. */
export function deleteEntry(draftId: string): AppThunk {
  return commitDraftChanges(state => ({
    journal: removeEntry(state.data.journal, draftId),
    drafts: removeDraft(selectDrafts(state), draftId),
  }));
}
