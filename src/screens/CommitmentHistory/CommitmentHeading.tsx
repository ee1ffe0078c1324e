import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commitment } from '../../../libs/common/models';
import { PageHeading } from '../../../libs/components/PageHeading';
import type { Evidence } from '../../../libs/core/rule/evidence';
import {
  formatCommitmentDates,
  prefixFrequency,
} from '../../../libs/localization/commitmentLabels';
import { getEvidenceLabel } from '../../../libs/localization/evidenceLabels';
import { useToday } from '../../../libs/providers/TodayProvider';

interface CommitmentHeadingProps {
  commitment: Commitment;
  /** Undefined for an archived commitment, which shows its dates instead. */
  evidence?: Evidence;
}

export function CommitmentHeading({
  commitment,
  evidence,
}: CommitmentHeadingProps): ReactNode {
  const { t } = useTranslation('rule');
  const dates = formatCommitmentDates(commitment, useToday(), 'long');
  return (
    <PageHeading
      overline={prefixFrequency(
        commitment.frequency,
        evidence ? dates : t('archivedTitle'),
      )}
      title={commitment.text}
      subtitle={evidence ? getEvidenceLabel(evidence) : dates}
    />
  );
}
