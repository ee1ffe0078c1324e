import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Commitment } from '../../../libs/common/models';
import { ListCard } from '../../../libs/components/ListCard';
import { Section } from '../../../libs/components/Section';
import { findSuccessor } from '../../../libs/core/rule/commitments';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCommitments } from '../../../libs/redux/rule';
import { CommitmentLinkRow } from '../shared/CommitmentLinkRow';

interface ReplacementLinksProps {
  commitment: Commitment;
  onOpenHistory: (commitmentId: string) => void;
}

/** Links to the successor and the predecessor of `commitment`, where they exist. */
export function ReplacementLinks({
  commitment,
  onOpenHistory,
}: ReplacementLinksProps): ReactNode {
  const { t } = useTranslation('rule');
  const commitments = useAppSelector(selectCommitments);
  const successor = findSuccessor(commitments, commitment);
  const predecessor = commitments.find(
    ({ replacedById }) => replacedById === commitment.id,
  );

  function renderLink(title: string, target: Commitment): ReactNode {
    return (
      <Section title={title}>
        <ListCard>
          <CommitmentLinkRow
            commitment={target}
            onPress={() => onOpenHistory(target.id)}
          />
        </ListCard>
      </Section>
    );
  }

  return (
    <>
      {successor && renderLink(t('history.successorTitle'), successor)}
      {predecessor && renderLink(t('history.predecessorTitle'), predecessor)}
    </>
  );
}
