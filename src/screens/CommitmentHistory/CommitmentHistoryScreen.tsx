import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCommitment, selectEvidence } from '../../../libs/redux/rule';
import { StorageNotices } from '../shared/StorageNotices';
import { ClosedPeriodList } from './ClosedPeriodList';
import { CommitmentActions } from './CommitmentActions';
import { CommitmentHeading } from './CommitmentHeading';
import { EditablePeriods } from './EditablePeriods';
import { ReplacementLinks } from './ReplacementLinks';

export function CommitmentHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'CommitmentHistory'>): ReactNode {
  const { t } = useTranslation('rule');
  const { commitmentId } = route.params;
  const today = useToday();
  const commitment = useAppSelector(state =>
    selectCommitment(state, commitmentId),
  );
  const evidenceList = useAppSelector(state => selectEvidence(state, today));
  const evidence = evidenceList.find(item => item.commitment === commitment);

  return (
    <Screen header={<Header title={t('history.title')} />}>
      {commitment && (
        <ClosedPeriodList key={commitmentId} commitment={commitment}>
          <StorageNotices />
          <CommitmentHeading commitment={commitment} evidence={evidence} />
          {evidence && (
            <>
              <CommitmentActions commitment={commitment} />
              <EditablePeriods evidence={evidence} />
            </>
          )}
          <ReplacementLinks
            commitment={commitment}
            onOpenHistory={id =>
              navigation.push('CommitmentHistory', { commitmentId: id })
            }
          />
        </ClosedPeriodList>
      )}
    </Screen>
  );
}
