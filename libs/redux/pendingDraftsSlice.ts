import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../common/models';
import { hasSameText, upsertDraft } from '../core/journal/drafts';
import { dataLoaded } from './dataSlice';

/** Journal text that was typed after the last write of `drafts`. It exists only in memory. */
export interface PendingDraftsState {
  drafts: Draft[];
  hasWriteFailed: boolean;
}

const initialState: PendingDraftsState = { drafts: [], hasWriteFailed: false };

const pendingDraftsSlice = createSlice({
  name: 'pendingDrafts',
  initialState,
  reducers: {
    draftEdited: (state, { payload }: PayloadAction<Draft>) => {
      state.drafts = upsertDraft(state.drafts, payload);
    },
    /** A draft that was edited again during the write stays pending. */
    draftsWritten: (state, { payload }: PayloadAction<Draft[]>) => {
      state.drafts = state.drafts.filter(
        draft =>
          !payload.some(
            writtenDraft =>
              writtenDraft.id === draft.id && hasSameText(writtenDraft, draft),
          ),
      );
      state.hasWriteFailed = false;
    },
    draftWriteFailed: state => {
      state.hasWriteFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(dataLoaded, (state, { payload }) =>
      payload.keepsPendingDrafts ? state : initialState,
    );
  },
});

export const { draftEdited, draftsWritten, draftWriteFailed } =
  pendingDraftsSlice.actions;
export const pendingDraftsReducer = pendingDraftsSlice.reducer;
