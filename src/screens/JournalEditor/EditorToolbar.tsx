import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { FieldMessage } from '../../../libs/components/FieldMessage';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { DiscardDraftButton } from '../shared/drafts/DiscardDraftButton';
import type { DraftForm } from '../shared/drafts/useDraft';
import { HideKeyboardButton } from './HideKeyboardButton';

interface EditorToolbarProps {
  form: DraftForm;
  onSave: () => Promise<void>;
  onDiscarded: () => void;
}

export function EditorToolbar({
  form,
  onSave,
  onDiscarded,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation(['journal', 'common']);

  function getStatusLabel(): string {
    if (form.isDirty) {
      return t(form.hasEntry ? 'draft.edit' : 'draft.new');
    }
    return form.hasEntry ? t('saved') : '';
  }

  return (
    <>
      <FieldMessage {...form.fieldMessageProps} isScaleLimited />
      <View style={styles.row}>
        <HideKeyboardButton />
        <AppText
          variant="captionMedium"
          color="mutedText"
          isScaleLimited
          style={styles.status}
        >
          {getStatusLabel()}
        </AppText>
        {form.isDirty && (
          <DiscardDraftButton form={form} onDiscarded={onDiscarded} />
        )}
        <SubmitButton
          label={t('common:save')}
          size="small"
          isScaleLimited
          disabled={!form.canSave}
          onSubmit={onSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { flex: 1, paddingLeft: 2 },
  saveButton: { minWidth: 104 },
});
