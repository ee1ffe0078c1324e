import type { ReactNode } from 'react';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectEvidence } from '../../../libs/redux/rule';
import { AddCommitmentButton } from './AddCommitmentButton';
import { CommitmentCard } from './CommitmentCard';

interface ActiveCommitmentsProps {
  onOpenHistory: (commitmentId: string) => void;
}

/** Selects the evidence itself, so that a check-in does not render the archived list again. */
export function ActiveCommitments({
  onOpenHistory,
}: ActiveCommitmentsProps): ReactNode {
  const today = useToday();
  const evidenceList = useAppSelector(state => selectEvidence(state, today));

  if (evidenceList.length === 0) {
    return null;
  }
  return (
    <>
      {evidenceList.map(evidence => (
        <CommitmentCard
          key={evidence.commitment.id}
          evidence={evidence}
          onPress={() => onOpenHistory(evidence.commitment.id)}
        />
      ))}
      <AddCommitmentButton />
    </>
  );
}
