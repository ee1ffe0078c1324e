import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../libs/components/EmptyState';
import { IconButton } from '../../../libs/components/IconButton';
import { Screen } from '../../../libs/components/Screen';
import { TabHeader } from '../../../libs/components/TabHeader';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSortedEntries } from '../../../libs/redux/journal';
import {
  selectAreCollectionsLoaded,
  selectStorageStatus,
} from '../../../libs/redux/storage';
import { EntryList } from './EntryList';
import { JournalListHeader } from './JournalListHeader';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const entries = useAppSelector(selectSortedEntries);
  const { corruptKeys } = useAppSelector(selectStorageStatus);
  const isJournalLoaded = useAppSelector(state =>
    selectAreCollectionsLoaded(state, ['journal']),
  );
  const isJournalComplete = isJournalLoaded && !corruptKeys.includes('journal');

  function handleSearchPress(): void {
    Keyboard.dismiss();
    navigation.navigate('JournalSearch');
  }

  const header = (
    <TabHeader title={t('common:tab.Journal')}>
      {entries.length > 0 && (
        <IconButton
          icon="magnify"
          label={t('search.title')}
          onPress={handleSearchPress}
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
        emptyState={isJournalComplete ? emptyState : undefined}
      />
    </Screen>
  );
}
