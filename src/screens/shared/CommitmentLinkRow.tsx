import type { ReactNode } from 'react';
import type { Commitment } from '../../../libs/common/models';
import { ListRow } from '../../../libs/components/ListRow';
import {
  formatCommitmentDates,
  prefixFrequency,
} from '../../../libs/localization/commitmentLabels';
import { useToday } from '../../../libs/providers/TodayProvider';

interface CommitmentLinkRowProps {
  commitment: Commitment;
  onPress: () => void;
}

/** A commitment with its frequency and dates. */
export function CommitmentLinkRow({
  commitment,
  onPress,
}: CommitmentLinkRowProps): ReactNode {
  const dates = formatCommitmentDates(commitment, useToday(), 'short');
  return (
    <ListRow
      title={commitment.text}
      subtitle={prefixFrequency(commitment.frequency, dates)}
      onPress={onPress}
    />
  );
}
