import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ENTRY_TITLE_LENGTH } from '../../../../libs/common/limits';
import type {
  Draft,
  DraftTarget,
  EntryText,
} from '../../../../libs/common/models';
import type { FieldMessageProps } from '../../../../libs/components/FieldMessage';
import { getEntryText } from '../../../../libs/core/journal/drafts';
import {
  MAX_BODY_LENGTHS,
  normalizeDraft,
  validateDraft,
} from '../../../../libs/core/journal/entries';
import { getTextLength } from '../../../../libs/core/text/text';
import { useSave } from '../../../../libs/providers/useSave';
import { useAppDispatch, useAppSelector } from '../../../../libs/redux/hooks';
import {
  saveEntry,
  selectDraft,
  selectEntry,
  selectHasDraftWriteFailed,
} from '../../../../libs/redux/journal';
import { draftEdited } from '../../../../libs/redux/pendingDraftsSlice';

export interface DraftForm {
  /** The text to show: unsaved text, or else the saved entry, or else the prefill. */
  draft: Draft;
  hasEntry: boolean;
  isDirty: boolean;
  canSave: boolean;
  fieldMessageProps: FieldMessageProps;
  editText(changes: Partial<EntryText>): void;
  /** Resolves to whether the entry was saved. */
  saveDraft(): Promise<boolean>;
}

/** Edits the journal entry `target`. The text is held in the store, so it outlives the calling component. */
export function useDraft(target: DraftTarget, prefill?: EntryText): DraftForm {
  const { t } = useTranslation(['journal', 'common']);
  const dispatch = useAppDispatch();
  const save = useSave();
  const entry = useAppSelector(state => selectEntry(state, target.id));
  const unsavedDraft = useAppSelector(state => selectDraft(state, target.id));
  const hasWriteFailed = useAppSelector(state =>
    selectHasDraftWriteFailed(state, target.id),
  );
  const [isEdited, setIsEdited] = useState(false);

  const isDirty = unsavedDraft !== undefined;
  const isPrefilled = prefill !== undefined && !isEdited && !entry;
  const draft = unsavedDraft ?? {
    ...target,
    date: entry?.date ?? target.date,
    ...(isPrefilled ? prefill : getEntryText(entry)),
  };
  const reason = validateDraft(draft);
  const canSave = (isDirty || isPrefilled) && reason === undefined;

  function getError(): string | undefined {
    if (reason === 'entryEmpty') {
      return entry && t(`draft.emptied.${draft.kind}`);
    }
    if (reason) {
      return t(`common:rejection.${reason}`);
    }
    return isDirty && hasWriteFailed ? t('draft.writeFailed') : undefined;
  }

  function editText(changes: Partial<EntryText>): void {
    setIsEdited(true);
    dispatch(draftEdited(normalizeDraft({ ...draft, ...changes })));
  }

  const counter =
    reason === 'entryTitleTooLong'
      ? { length: getTextLength(draft.title), limit: MAX_ENTRY_TITLE_LENGTH }
      : {
          length: getTextLength(draft.body),
          limit: MAX_BODY_LENGTHS[draft.kind],
        };
  return {
    draft,
    hasEntry: entry !== undefined,
    isDirty,
    canSave,
    fieldMessageProps: { error: getError(), counter },
    editText,
    saveDraft: async () => canSave && save(saveEntry(draft)),
  };
}
