import type { ReactNode } from 'react';
import { Screen } from '../../../libs/components/Screen';
import { TabHeader } from '../../../libs/components/TabHeader';

export function GuidesScreen(): ReactNode {
  return <Screen header={<TabHeader title="Guides" />} />;
}
