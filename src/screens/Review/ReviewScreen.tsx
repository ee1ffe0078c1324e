import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { PageHeading } from '../../../libs/components/PageHeading';
import { Screen } from '../../../libs/components/Screen';
import { getReviewStartDate } from '../../../libs/core/review/reviewStartDate';
import { listEvidence } from '../../../libs/core/rule/evidence';
import { formatDayRange } from '../../../libs/localization/periodLabels';
import { useToast } from '../../../libs/providers/ToastProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { saveReview } from '../../../libs/redux/review';
import {
  selectActiveCommitments,
  selectCheckIns,
} from '../../../libs/redux/rule';
import { StorageNotices } from '../shared/StorageNotices';
import { UnsavedRuleGuard } from '../shared/UnsavedRuleGuard';
import { AdditionList } from './AdditionList';
import { DecisionCard } from './DecisionCard';
import { FormScrollContent } from './FormScrollContent';
import { ReviewFooter } from './ReviewFooter';
import {
  createDefaultValues,
  type ReviewValues,
  toReviewInput,
} from './reviewValues';

export function ReviewScreen({
  navigation,
}: RootScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('review');
  const save = useSave();
  const { showToast } = useToast();
  const today = useToday();
  const checkIns = useAppSelector(selectCheckIns);
  // Read once, because saving changes the active commitments before the screen closes.
  const [commitments] = useState(useAppSelector(selectActiveCommitments));
  const [isSaved, setIsSaved] = useState(false);
  const evidenceList = useMemo(
    () => listEvidence(commitments, checkIns, today),
    [commitments, checkIns, today],
  );
  const { control, formState, handleSubmit } = useForm<ReviewValues>({
    defaultValues: createDefaultValues(commitments),
  });

  async function handleSave(values: ReviewValues): Promise<void> {
    if (await save(saveReview(toReviewInput(values)))) {
      showToast({ message: t('saved') });
      setIsSaved(true);
    }
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <ReviewFooter control={control} onSave={handleSubmit(handleSave)} />
      }
    >
      <FormScrollContent>
        <StorageNotices />
        <PageHeading
          overline={formatDayRange(
            getReviewStartDate(commitments, today),
            today,
          )}
          title={t('heading')}
        />
        {evidenceList.map((evidence, index) => (
          <DecisionCard
            key={evidence.commitment.id}
            control={control}
            index={index}
            evidence={evidence}
          />
        ))}
        <AdditionList control={control} />
      </FormScrollContent>
      <UnsavedRuleGuard
        isDirty={formState.isDirty}
        isSaved={isSaved}
        onLeave={navigation.goBack}
      />
    </Screen>
  );
}
