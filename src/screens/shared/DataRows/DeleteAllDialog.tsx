import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../libs/components/ConfirmDialog';
import { TextField } from '../../../../libs/components/TextField';
import { useSave } from '../../../../libs/providers/useSave';
import { deleteAllData } from '../../../../libs/redux/storage';

/** A successful deletion removes the profile, so the navigator replaces the screen and this dialog with onboarding. */
export function DeleteAllDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('settings');
  const save = useSave();
  const [confirmationText, setConfirmationText] = useState('');
  return (
    <ConfirmDialog
      title={t('deleteAll.question')}
      message={t('deleteAll.message')}
      confirmLabel={t('deleteAll.confirm')}
      isDestructive
      isConfirmDisabled={
        confirmationText.trim() !== t('deleteAll.confirmationWord')
      }
      onConfirm={() => save(deleteAllData())}
      onClose={onClose}
    >
      <TextField
        label={t('deleteAll.fieldLabel')}
        placeholder={t('deleteAll.placeholder')}
        value={confirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setConfirmationText}
      />
    </ConfirmDialog>
  );
}
