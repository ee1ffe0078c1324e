import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../libs/components/EmptyState';
import { IconButton } from '../../../libs/components/IconButton';
import { Screen } from '../../../libs/components/Screen';
import { TabHeader } from '../../../libs/components/TabHeader';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSortedEntries } from '../../../libs/redux/journal';
import { selectStorageStatus } from '../../../libs/redux/storage';
import { EntryList } from './EntryList';
import { JournalListHeader } from './JournalListHeader';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const entries = useAppSelector(selectSortedEntries);
  const { unreadableKeys, damagedKeys } = useAppSelector(selectStorageStatus);
  const isJournalRead = ![...unreadableKeys, ...damagedKeys].includes(
    'journal',
  );

  const header = (
    <TabHeader title={t('common:tab.Journal')}>
      {entries.length > 0 && (
        <IconButton
          icon="magnify"
          label={t('search.title')}
          onPress={() => navigation.navigate('JournalSearch')}
        />
      )}
    </TabHeader>
  );
  const emptyState = (
    <EmptyState title={t('empty.title')} message={t('empty.message')} />
  );
  return (
    <Screen header={header}>
      <EntryList
        entries={entries}
        header={<JournalListHeader />}
        emptyState={isJournalRead ? emptyState : undefined}
      />
    </Screen>
  );
}
