import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectActiveCommitments } from '../../../libs/redux/rule';
import { IncompleteRuleNotice } from '../shared/IncompleteRuleNotice';
import { StorageNotices } from '../shared/StorageNotices';
import { ReviewForm } from './ReviewForm';

/** The weekly review. While the rule is unreadable or lost, it shows the notices that recover it. */
export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('review');
  const activeCommitments = useAppSelector(selectActiveCommitments);
  const header = <Header title={t('title')} />;

  if (activeCommitments.length > 0) {
    return (
      <ReviewForm header={header} initialCommitments={activeCommitments} />
    );
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        <StorageNotices />
        <IncompleteRuleNotice />
      </ScrollContent>
    </Screen>
  );
}
