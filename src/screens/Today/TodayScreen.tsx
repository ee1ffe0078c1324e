import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../libs/components/IconButton';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { TabHeader } from '../../../libs/components/TabHeader';
import { isSunday } from '../../../libs/core/liturgy/dayPredicates';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { selectLiturgicalDay } from '../../../libs/redux/day';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectIsReviewDue } from '../../../libs/redux/review';
import { SPACING } from '../../../libs/styles/layout';
import { IncompleteRuleNotice } from '../shared/IncompleteRuleNotice';
import { StorageNotices } from '../shared/StorageNotices';
import { ActionCard } from './ActionCard';
import { DayCard } from './DayCard';
import { ReviewCard } from './ReviewCard';
import { RuleChecklist } from './RuleChecklist';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const day = useAppSelector(state => selectLiturgicalDay(state, today));
  const isReviewDue = useAppSelector(state => selectIsReviewDue(state, today));

  const reviewCard = isReviewDue && (
    <ReviewCard onPress={() => navigation.navigate('Review')} />
  );
  const header = (
    <TabHeader title={t('common:tab.Today')}>
      <IconButton
        icon="calendar-month-outline"
        label={t('calendar')}
        onPress={() => navigation.navigate('Calendar')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {/* The key returns a new day to the top. */}
      <ScrollContent key={today} contentContainerStyle={styles.content}>
        <StorageNotices />
        <DayCard day={day} />
        <ActionCard />
        <IncompleteRuleNotice />
        {/* An overdue review follows the checklist, which is the job of a weekday. */}
        {isSunday(day) && reviewCard}
        <RuleChecklist />
        {!isSunday(day) && reviewCard}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  content: { gap: isCompact ? 8 : SPACING.gap },
}));
