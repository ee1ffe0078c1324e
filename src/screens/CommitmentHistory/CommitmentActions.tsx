import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_ACTIVE_COMMITMENT_COUNT } from '../../../libs/common/limits';
import type { Commitment } from '../../../libs/common/models';
import { Button } from '../../../libs/components/Button';
import { ConfirmDialog } from '../../../libs/components/ConfirmDialog';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  saveCommitmentArchival,
  selectActiveCommitments,
} from '../../../libs/redux/rule';
import { SPACING } from '../../../libs/styles/layout';
import { useLimitToast } from '../shared/useLimitToast';

/** Edit and Archive for an active commitment. */
export function CommitmentActions({
  commitment: { id, text },
}: {
  commitment: Commitment;
}): ReactNode {
  const { t } = useTranslation('rule');
  const styles = useStyles();
  const navigation = useNavigation();
  const save = useSave();
  const { showToast } = useToast();
  const showLimitToast = useLimitToast();
  const activeCount = useAppSelector(selectActiveCommitments).length;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleArchivePress(): void {
    if (activeCount > MIN_ACTIVE_COMMITMENT_COUNT) {
      setIsDialogOpen(true);
    } else {
      showLimitToast('tooFewCommitments', {
        label: t('limitAction.tooFewCommitments'),
        onPress: () => navigation.navigate('CommitmentEditor', {}),
      });
    }
  }

  // A successful write unmounts this component, which closes the dialog.
  async function handleArchiveConfirm(): Promise<void> {
    if (await save(saveCommitmentArchival(id))) {
      showToast({ message: t('history.archived') });
    }
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('history.edit')}
        icon="pencil-outline"
        variant="tinted"
        size="small"
        onPress={() =>
          navigation.navigate('CommitmentEditor', { commitmentId: id })
        }
        style={styles.button}
      />
      <Button
        label={t('history.archive')}
        icon="archive-outline"
        variant="tinted"
        size="small"
        onPress={handleArchivePress}
        style={styles.button}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('history.archiveTitle')}
          message={t('history.archiveMessage', { text })}
          confirmLabel={t('history.confirmArchive')}
          onConfirm={handleArchiveConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.gap },
  button: { flex: isLargeText ? undefined : 1 },
}));
