import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { RowList } from './RowList';

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isPadded={false}>
      <RowList>{children}</RowList>
    </Card>
  );
}
