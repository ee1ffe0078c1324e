import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type FlatList, Keyboard } from 'react-native';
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
  const listRef = useRef<FlatList<JournalEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <MonthList
      ref={listRef}
      items={entries}
      getDate={entry => entry.date}
      renderRow={entry => <EntryRow entry={entry} query={query} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={5}
      // An input in `header` keeps the keyboard, so that its text can be scrolled while editing.
      onScrollBeginDrag={header ? undefined : Keyboard.dismiss}
      // Android's default detaches offscreen views, which blurs an input in `header`.
      removeClippedSubviews={false}
    />
  );
}
