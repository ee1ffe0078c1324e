import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REVIEW_CHOICES } from '../../../libs/common/models';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { CommitmentFields } from '../../../libs/components/CommitmentFields';
import { PeriodCellRow } from '../../../libs/components/PeriodCellRow';
import { SegmentedControl } from '../../../libs/components/SegmentedControl';
import type { Evidence } from '../../../libs/core/rule/evidence';
import { getEvidenceLabel } from '../../../libs/localization/evidenceLabels';
import { listReplacementConflicts, type ReviewValues } from './reviewValues';

interface DecisionCardProps {
  control: Control<ReviewValues>;
  /** The index of the commitment in `decisions`. */
  index: number;
  evidence: Evidence;
}

export function DecisionCard({
  control,
  index,
  evidence,
}: DecisionCardProps): ReactNode {
  const { t } = useTranslation('review');
  const { field } = useController({
    control,
    name: `decisions.${index}.choice`,
  });
  const { text } = evidence.commitment;
  return (
    <Card>
      <View>
        <AppText role="heading" variant="row">
          {text}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {getEvidenceLabel(evidence)}
        </AppText>
      </View>
      <PeriodCellRow evidence={evidence} />
      <SegmentedControl
        label={text}
        values={REVIEW_CHOICES}
        selectedValue={field.value}
        getLabel={choice => t(`choice.${choice}`)}
        onChange={field.onChange}
      />
      {field.value === 'drop' && (
        <AppText variant="caption" color="mutedText">
          {t('dropHint')}
        </AppText>
      )}
      {field.value === 'replace' && (
        <CommitmentFields
          control={control}
          name={`decisions.${index}.replacement`}
          label={t('replacementLabel')}
          listOtherCommitments={values =>
            listReplacementConflicts(values, index)
          }
          autoFocus
        />
      )}
    </Card>
  );
}
