import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { Button } from '../../../libs/components/Button';
import { EmptyState } from '../../../libs/components/EmptyState';
import { useAnnouncement } from '../../../libs/components/useAnnouncement';
import { searchEntries } from '../../../libs/core/journal/search';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSortedEntries } from '../../../libs/redux/journal';
import { CONTENT_COLUMN } from '../../../libs/styles/layout';
import { EntryList } from './EntryList';

interface SearchResultsProps {
  query: string;
  onClear: () => void;
}

function SearchResultsContent({
  query,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('journal');
  const results = searchEntries(useAppSelector(selectSortedEntries), query);
  const resultCountLabel = t('search.resultCount', { count: results.length });
  useAnnouncement(resultCountLabel);

  const emptyState = (
    <EmptyState
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    >
      <Button label={t('search.clear')} variant="tinted" onPress={onClear} />
    </EmptyState>
  );
  return (
    <>
      <View style={styles.resultCount}>
        <AppText variant="caption" color="mutedText">
          {resultCountLabel}
        </AppText>
      </View>
      <EntryList entries={results} query={query} emptyState={emptyState} />
    </>
  );
}

export const SearchResults = memo(SearchResultsContent);

const styles = StyleSheet.create({
  resultCount: { ...CONTENT_COLUMN, paddingHorizontal: 22, paddingBottom: 4 },
});
