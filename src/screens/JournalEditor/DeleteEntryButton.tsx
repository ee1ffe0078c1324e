import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftTarget } from '../../../libs/common/models';
import { ConfirmDialog } from '../../../libs/components/ConfirmDialog';
import { IconButton } from '../../../libs/components/IconButton';
import { formatDate } from '../../../libs/localization/formatDate';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useSave } from '../../../libs/providers/useSave';
import { deleteEntry } from '../../../libs/redux/journal';

interface DeleteEntryButtonProps {
  target: DraftTarget;
  onDeleted: () => void;
}

export function DeleteEntryButton({
  target,
  onDeleted,
}: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation('journal');
  const save = useSave();
  const { showToast } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  async function handleConfirm(): Promise<void> {
    if (await save(deleteEntry(target.id))) {
      showToast({ message: t('delete.toast') });
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('delete.action')}
        onPress={handlePress}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('delete.title')}
          message={t('delete.message', {
            date: formatDate(target.date, 'monthDayYear'),
          })}
          confirmLabel={t('delete.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
