import type { ReactElement, ReactNode } from 'react';
import type { JournalEntry } from '../../../libs/common/models';
import { MonthList } from '../../../libs/components/MonthList';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: JournalEntry[];
  query?: string;
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function EntryList({
  entries,
  query,
  header,
  emptyState,
}: EntryListProps): ReactNode {
  return (
    <MonthList
      items={entries}
      getDate={entry => entry.date}
      renderRow={entry => <EntryRow entry={entry} query={query} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={7}
      keyboardDismissMode="on-drag"
      // Android's default detaches offscreen views, which blurs an input in `header`.
      removeClippedSubviews={false}
    />
  );
}
