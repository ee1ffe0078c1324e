import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { TextField } from '../../../libs/components/TextField';
import { CONTENT_COLUMN } from '../../../libs/styles/layout';
import { SearchResults } from './SearchResults';

export function JournalSearchScreen(): ReactNode {
  const { t } = useTranslation('journal');
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the results are computed.
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);

  return (
    <Screen header={<Header title={t('search.title')} />}>
      <View style={styles.field}>
        <TextField
          label={t('search.label')}
          isLabelHidden
          role="searchbox"
          placeholder={t('search.placeholder')}
          value={query}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          onChangeText={setQuery}
        />
      </View>
      <SearchResults query={deferredQuery} onClear={clearQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...CONTENT_COLUMN, paddingBottom: 8 },
});
