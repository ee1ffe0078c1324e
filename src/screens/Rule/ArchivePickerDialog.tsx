import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commitment } from '../../../libs/common/models';
import { BottomDialog } from '../../../libs/components/BottomDialog';
import { CheckRow } from '../../../libs/components/CheckRow';
import { RowList } from '../../../libs/components/RowList';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { useSave } from '../../../libs/providers/useSave';
import { saveCommitmentArchival } from '../../../libs/redux/rule';

interface ArchivePickerDialogProps {
  commitments: Commitment[];
  onArchived: () => void;
  onClose: () => void;
}

/** Archives the one of `commitments` that the user selects. */
export function ArchivePickerDialog({
  commitments,
  onArchived,
  onClose,
}: ArchivePickerDialogProps): ReactNode {
  const { t } = useTranslation('rule');
  const save = useSave();
  const [selectedId, setSelectedId] = useState<string>();

  async function handleArchive(): Promise<void> {
    if (selectedId && (await save(saveCommitmentArchival(selectedId)))) {
      onArchived();
    }
  }

  return (
    <BottomDialog
      title={t('archivePicker.title')}
      message={t('archivePicker.message')}
      footer={
        <SubmitButton
          label={t('archivePicker.confirm')}
          disabled={selectedId === undefined}
          onSubmit={handleArchive}
        />
      }
      onClose={onClose}
    >
      <RowList role="radiogroup" aria-label={t('archivePicker.message')}>
        {commitments.map(({ id, text }) => (
          <CheckRow
            key={id}
            role="radio"
            title={text}
            isChecked={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </RowList>
    </BottomDialog>
  );
}
