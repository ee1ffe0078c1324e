import type { ReactNode } from 'react';
import { Screen } from '../../../libs/components/Screen';
import { TabHeader } from '../../../libs/components/TabHeader';

export function JournalScreen(): ReactNode {
  return <Screen header={<TabHeader title="Journal" />} />;
}
