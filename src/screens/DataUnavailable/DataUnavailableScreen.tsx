import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../libs/components/EmptyState';
import { Header } from '../../../libs/components/Header';
import { ListCard } from '../../../libs/components/ListCard';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectStorageStatus } from '../../../libs/redux/storage';
import { DeleteAllRow } from '../shared/DataRows/DeleteAllRow';
import {
  JournalExportRow,
  RuleHistoryExportRow,
} from '../shared/DataRows/ExportRows';
import { useRetryLoad } from '../shared/useRetryLoad';

/** Shown instead of onboarding when a stored profile could not be loaded. */
export function DataUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const retryLoad = useRetryLoad();
  const { hasNewerSchemaVersion } = useAppSelector(selectStorageStatus);
  return (
    <Screen header={<Header title={t('appName')} hasBackButton={false} />}>
      <ScrollContent>
        {hasNewerSchemaVersion ? (
          <EmptyState
            title={t('storageNotice.newerVersionTitle')}
            message={t('storageNotice.newerVersionMessage')}
          />
        ) : (
          <EmptyState
            title={t('storageNotice.unreadableTitle')}
            message={t('storageNotice.unreadableMessage', {
              collections: t('collection.profile'),
            })}
          >
            <SubmitButton label={t('tryAgain')} onSubmit={retryLoad} />
          </EmptyState>
        )}
        {!hasNewerSchemaVersion && (
          <Section title={t('storageNotice.lastResortTitle')}>
            <ListCard>
              <JournalExportRow />
              <RuleHistoryExportRow />
              <DeleteAllRow />
            </ListCard>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
