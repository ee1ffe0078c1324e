import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACTIVE_COMMITMENT_COUNT } from '../../../libs/common/limits';
import { Button } from '../../../libs/components/Button';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectActiveCommitments } from '../../../libs/redux/rule';
import { useLimitToast } from '../shared/useLimitToast';
import { ArchivePickerDialog } from './ArchivePickerDialog';

/** Opens the editor. When the rule is full, it states the limit and offers to archive a commitment first. */
export function AddCommitmentButton(): ReactNode {
  const { t } = useTranslation('rule');
  const navigation = useNavigation();
  const showLimitToast = useLimitToast();
  const activeCommitments = useAppSelector(selectActiveCommitments);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openEditor(): void {
    setIsPickerOpen(false);
    navigation.navigate('CommitmentEditor', {});
  }

  function handlePress(): void {
    if (activeCommitments.length < MAX_ACTIVE_COMMITMENT_COUNT) {
      openEditor();
    } else {
      showLimitToast('tooManyCommitments', {
        label: t('limitAction.tooManyCommitments'),
        onPress: () => setIsPickerOpen(true),
      });
    }
  }

  return (
    <>
      <Button
        label={t('addCommitment')}
        icon="plus"
        variant="tinted"
        onPress={handlePress}
      />
      {isPickerOpen && (
        <ArchivePickerDialog
          commitments={activeCommitments}
          onArchived={openEditor}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
