import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../libs/components/Button';
import { addDays } from '../../../libs/core/date/localDate';
import { getLineDraftId } from '../../../libs/core/journal/drafts';
import { useServices } from '../../../libs/providers/ServicesProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectDraft } from '../../../libs/redux/journal';
import { selectAreCollectionsLoaded } from '../../../libs/redux/storage';
import { SPACING } from '../../../libs/styles/layout';
import { StorageNotices } from '../shared/StorageNotices';
import { DraftList } from './DraftList';
import { LineCard } from './LineCard';

export function JournalListHeader(): ReactNode {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { generateId } = useServices();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const hasYesterdayDraft = useAppSelector(
    state => selectDraft(state, getLineDraftId(yesterday)) !== undefined,
  );
  // Cards are keyed by date, so a line in progress keeps its focus at midnight.
  const lineDates = hasYesterdayDraft ? [yesterday, today] : [today];
  // A new line would replace an unread draft of the same date.
  const canEditLines = useAppSelector(state =>
    selectAreCollectionsLoaded(state, ['drafts']),
  );

  function handleNewEntryPress(): void {
    Keyboard.dismiss();
    navigation.navigate('JournalEditor', {
      draftId: generateId(),
      kind: 'long',
    });
  }

  return (
    <View style={styles.header}>
      <StorageNotices />
      {canEditLines &&
        lineDates.map(date => <LineCard key={date} date={date} />)}
      <Button
        label={t('newEntry')}
        icon="plus"
        variant="tinted"
        onPress={handleNewEntryPress}
      />
      <DraftList excludedIds={lineDates.map(getLineDraftId)} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
