import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../../libs/components/Button';
import { ConfirmDialog } from '../../../../libs/components/ConfirmDialog';
import { useSave } from '../../../../libs/providers/useSave';
import { discardDraft } from '../../../../libs/redux/journal';
import type { DraftForm } from './useDraft';

interface DiscardDraftButtonProps {
  form: DraftForm;
  onDiscarded?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function DiscardDraftButton({
  form,
  onDiscarded,
  style,
}: DiscardDraftButtonProps): ReactNode {
  const { t } = useTranslation('journal');
  const save = useSave();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const draftType = form.hasEntry ? 'edit' : 'new';

  function handlePress(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  async function handleConfirm(): Promise<void> {
    if (await save(discardDraft(form.draft.id))) {
      setIsDialogOpen(false);
      onDiscarded?.();
    }
  }

  return (
    <>
      <Button
        label={t('discard.action')}
        variant="plain"
        size="small"
        isScaleLimited
        onPress={handlePress}
        style={style}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(`discard.${draftType}.title`)}
          message={t(`discard.${draftType}.message`)}
          confirmLabel={t(`discard.${draftType}.confirm`)}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
