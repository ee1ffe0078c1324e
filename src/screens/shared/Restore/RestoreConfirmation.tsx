import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../libs/components/Button';
import { Header } from '../../../../libs/components/Header';
import { PageHeading } from '../../../../libs/components/PageHeading';
import { Screen } from '../../../../libs/components/Screen';
import { ScrollContent } from '../../../../libs/components/ScrollContent';
import { Section } from '../../../../libs/components/Section';
import { SubmitButton } from '../../../../libs/components/SubmitButton';
import { formatDate } from '../../../../libs/localization/formatDate';
import type { Backup } from '../../../../libs/persistence/backup';
import { useToast } from '../../../../libs/providers/ToastProvider';
import { useSave } from '../../../../libs/providers/useSave';
import { restoreBackup } from '../../../../libs/redux/backup';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { StorageNotices } from '../StorageNotices';
import { DataSummary } from './DataSummary';

interface RestoreConfirmationProps {
  backup: Backup;
  onCancel: () => void;
}

export function RestoreConfirmation({
  backup,
  onCancel,
}: RestoreConfirmationProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const save = useSave();
  const { showToast } = useToast();
  const currentData = useAppSelector(state => state.data);
  // Onboarding also runs when only the profile was lost, so every collection is checked.
  const hasCurrentData = Object.values(currentData).some(value =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  );

  async function handleConfirm(): Promise<void> {
    if (!(await save(restoreBackup(backup)))) {
      return;
    }
    // The reset discards screen state that belongs to the replaced data.
    // When a profile appears or disappears, the navigator replaces its routes by itself.
    if (currentData.profile && backup.data.profile) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
    showToast({ message: t('restore.done') });
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('common:cancel')}
        variant="neutral"
        onPress={onCancel}
        style={styles.cancelButton}
      />
      <SubmitButton
        label={t(hasCurrentData ? 'restore.confirmReplace' : 'restore.confirm')}
        variant={hasCurrentData ? 'danger' : 'primary'}
        onSubmit={handleConfirm}
        style={styles.confirmButton}
      />
    </View>
  );
  return (
    <Screen header={<Header title={t('restore.header')} />} footer={footer}>
      <ScrollContent>
        <StorageNotices />
        <PageHeading
          overline={t('restore.backupDate', {
            date: formatDate(backup.createdDate, 'monthDayYear'),
          })}
          title={t('restore.question')}
          subtitle={hasCurrentData ? t('restore.warning') : undefined}
        />
        <Section title={t('restore.backupSection')}>
          <DataSummary data={backup.data} />
        </Section>
        {hasCurrentData && (
          <Section title={t('restore.phoneSection')}>
            <DataSummary data={currentData} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cancelButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 3, maxWidth: '100%' },
});
