import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button';
import { Card } from '../../../libs/components/Card';
import { Header } from '../../../libs/components/Header';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { PageHeading } from '../../../libs/components/PageHeading';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { usePendingTask } from '../../../libs/components/usePendingTask';
import { useSave } from '../../../libs/providers/useSave';
import { exportBackup } from '../../../libs/redux/backup';
import { SLATE_GRADIENT } from '../../../libs/styles/colors';
import { SPACING } from '../../../libs/styles/layout';
import { StorageNotices } from '../shared/StorageNotices';

export function BackupScreen({
  navigation,
}: RootScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation('settings');
  const save = useSave();
  const { isPending, runTask } = usePendingTask();
  return (
    <Screen header={<Header title={t('backup.header')} />}>
      <ScrollContent>
        <StorageNotices />
        <PageHeading
          title={t('backup.heading')}
          subtitle={t('backup.introduction')}
        />
        <Card isPadded={false} style={styles.card}>
          <ListRow
            title={t('backup.contents.title')}
            subtitle={t('backup.contents.description')}
            leading={<IconBadge icon="file-document-outline" />}
          />
          <ListRow
            title={t('backup.privacy.title')}
            subtitle={t('backup.privacy.description')}
            leading={<IconBadge icon="lock-open-variant-outline" />}
          />
          <Button
            label={t(isPending ? 'backup.pending' : 'backup.action')}
            icon="export-variant"
            aria-busy={isPending}
            onPress={() => runTask(() => save(exportBackup()))}
            style={styles.button}
          />
        </Card>
        <Section title={t('backup.restoreSection')}>
          <ListCard>
            <ListRow
              title={t('restore.title')}
              subtitle={t('backup.restoreHint')}
              leading={
                <IconBadge icon="backup-restore" gradient={SLATE_GRADIENT} />
              }
              onPress={() => navigation.navigate('Restore')}
              style={styles.restoreRow}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  button: { margin: SPACING.cardPadding, marginTop: 10 },
  restoreRow: { paddingVertical: 14 },
});
