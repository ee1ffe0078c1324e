import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';
import type { Commitment } from '../../../libs/common/models';
import { HintText } from '../../../libs/components/HintText';
import { ListCell } from '../../../libs/components/ListCell';
import { Screen } from '../../../libs/components/Screen';
import { SectionTitle } from '../../../libs/components/Section';
import { TabHeader } from '../../../libs/components/TabHeader';
import { listArchivedCommitments } from '../../../libs/core/rule/history';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCommitments } from '../../../libs/redux/rule';
import { CONTENT_COLUMN, SPACING } from '../../../libs/styles/layout';
import { CommitmentLinkRow } from '../shared/CommitmentLinkRow';
import { IncompleteRuleNotice } from '../shared/IncompleteRuleNotice';
import { StorageNotices } from '../shared/StorageNotices';
import { ActiveCommitments } from './ActiveCommitments';

export function RuleScreen(): ReactNode {
  const { t } = useTranslation(['rule', 'common']);
  const navigation = useNavigation();
  const commitments = useAppSelector(selectCommitments);
  const archivedCommitments = useMemo(
    () => listArchivedCommitments(commitments),
    [commitments],
  );
  const hasCommitments = commitments.length > 0;

  function openHistory(commitmentId: string): void {
    navigation.navigate('CommitmentHistory', { commitmentId });
  }

  function renderArchivedCommitment({
    item,
    index,
  }: ListRenderItemInfo<Commitment>): ReactElement {
    return (
      <ListCell
        isFirst={index === 0}
        isLast={index === archivedCommitments.length - 1}
      >
        <CommitmentLinkRow
          commitment={item}
          onPress={() => openHistory(item.id)}
        />
      </ListCell>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <StorageNotices />
      <IncompleteRuleNotice />
      <ActiveCommitments onOpenHistory={openHistory} />
      {hasCommitments && <SectionTitle title={t('archivedTitle')} />}
    </View>
  );
  return (
    <Screen header={<TabHeader title={t('common:tab.Rule')} />}>
      <FlatList
        data={archivedCommitments}
        renderItem={renderArchivedCommitment}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          hasCommitments ? <HintText>{t('nothingArchived')}</HintText> : null
        }
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingBottom: SPACING.gutter },
  listHeader: { gap: SPACING.gap },
});
