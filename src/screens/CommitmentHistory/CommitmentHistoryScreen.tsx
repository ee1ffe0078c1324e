import type { ReactNode } from 'react';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';

export function CommitmentHistoryScreen(): ReactNode {
  return <Screen header={<Header title="CommitmentHistory" />} />;
}
