import type { ReactNode } from 'react';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';

export function GuideDetailScreen(): ReactNode {
  return <Screen header={<Header title="GuideDetail" />} />;
}
