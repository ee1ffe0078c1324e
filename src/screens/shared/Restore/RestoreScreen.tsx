import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../libs/components/Button';
import { EmptyState } from '../../../../libs/components/EmptyState';
import { Header } from '../../../../libs/components/Header';
import { Screen } from '../../../../libs/components/Screen';
import { ScrollContent } from '../../../../libs/components/ScrollContent';
import { usePendingTask } from '../../../../libs/components/usePendingTask';
import {
  type BackupFileResult,
  pickBackup,
} from '../../../../libs/redux/backup';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { StorageNotices } from '../StorageNotices';
import { FileFailure } from './FileFailure';
import { RestoreConfirmation } from './RestoreConfirmation';

/**
 * A route of both the root stack and onboarding. The confirmation is part of the screen,
 * because iOS cannot present a dialog while the file picker is closing.
 */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { isPending, runTask } = usePendingTask();
  const [result, setResult] = useState<BackupFileResult | null>(null);

  async function chooseFile(): Promise<void> {
    setResult(null);
    setResult(await dispatch(pickBackup()));
  }

  if (result?.status === 'valid') {
    return (
      <RestoreConfirmation
        backup={result.backup}
        onCancel={() => setResult(null)}
      />
    );
  }

  const chooseLabel = t(result ? 'restore.chooseAnother' : 'restore.choose');
  const footer = (
    <Button
      label={isPending ? t('restore.pending') : chooseLabel}
      aria-busy={isPending}
      onPress={() => runTask(chooseFile)}
    />
  );
  return (
    <Screen header={<Header title={t('restore.header')} />} footer={footer}>
      <ScrollContent>
        <StorageNotices />
        {result ? (
          <FileFailure failure={result} />
        ) : (
          <EmptyState
            title={t('restore.chooseTitle')}
            message={t('restore.chooseMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
