import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../libs/components/AppText';
import { Card } from '../../../../libs/components/Card';
import { IconBadge } from '../../../../libs/components/IconBadge';
import { useAnnouncement } from '../../../../libs/components/useAnnouncement';
import type { BackupFileResult } from '../../../../libs/redux/backup';
import { LITURGICAL_GRADIENTS } from '../../../../libs/styles/colors';

interface FileFailureProps {
  failure: Exclude<BackupFileResult, { status: 'valid' }>;
}

/** Names the reason why the chosen file cannot be restored. */
export function FileFailure({ failure }: FileFailureProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const title = t(`restore.failure.${failure.status}.title`);
  const collection =
    'collectionKey' in failure
      ? t(`common:collection.${failure.collectionKey}`)
      : undefined;

  useAnnouncement(title);

  return (
    <Card role="alert" style={styles.card}>
      <IconBadge
        icon="file-alert-outline"
        gradient={LITURGICAL_GRADIENTS.red}
      />
      <AppText role="heading" variant="serifHeading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {t(`restore.failure.${failure.status}.message`, { collection })}
      </AppText>
      <AppText variant="captionStrong" style={styles.text}>
        {t('restore.unchanged')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginVertical: 'auto', paddingVertical: 28 },
  text: { maxWidth: '100%', textAlign: 'center' },
});
