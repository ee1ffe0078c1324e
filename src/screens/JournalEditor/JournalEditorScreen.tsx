import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { formatDate } from '../../../libs/localization/formatDate';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { CONTENT_COLUMN } from '../../../libs/styles/layout';
import { useDraft } from '../shared/drafts/useDraft';
import { StorageNotices } from '../shared/StorageNotices';
import { DeleteEntryButton } from './DeleteEntryButton';
import { EditorFields } from './EditorFields';
import { EditorToolbar } from './EditorToolbar';

export function JournalEditorScreen({
  navigation,
  route,
}: RootScreenProps<'JournalEditor'>): ReactNode {
  const { t } = useTranslation('journal');
  const { showToast } = useToast();
  const [openedDate] = useState(useToday());
  const { draftId, kind, date = openedDate, prefill } = route.params;
  const form = useDraft({ id: draftId, kind, date }, prefill);

  function closeEditor(): void {
    // Back or Reset may have been pressed during the write.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function handleSave(): Promise<void> {
    if (await form.saveDraft()) {
      showToast({ message: t('savedToast') });
      closeEditor();
    }
  }

  const header = (
    <Header title={formatDate(form.draft.date, 'shortMonthDayYear')}>
      {form.hasEntry && (
        <DeleteEntryButton target={form.draft} onDeleted={closeEditor} />
      )}
    </Header>
  );
  const footer = (
    <EditorToolbar form={form} onSave={handleSave} onDiscarded={closeEditor} />
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.column}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.notices}
          contentContainerStyle={styles.noticeList}
        >
          <StorageNotices />
        </ScrollView>
        <EditorFields form={form} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1, gap: 6 },
  notices: { flexGrow: 0, maxHeight: '35%' },
  noticeList: { gap: 6 },
});
