import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';
import type { LocalDate } from '../common/dateTypes';
import { getPeriodKey } from '../core/date/period';
import { formatDate } from '../localization/formatDate';
import { CONTENT_COLUMN, SPACING } from '../styles/layout';
import { ListCell } from './ListCell';
import { SectionTitle } from './Section';

interface MonthListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'renderItem'
> {
  /** Sorted by date. */
  items: Item[];
  getDate: (item: Item) => LocalDate;
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list that shows one titled card per month. */
export function MonthList<Item>({
  items,
  getDate,
  renderRow,
  ...listProps
}: MonthListProps<Item>): ReactNode {
  function getMonthKey(index: number): string | undefined {
    return index in items
      ? getPeriodKey('monthly', getDate(items[index]))
      : undefined;
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const monthKey = getMonthKey(index);
    const isFirst = monthKey !== getMonthKey(index - 1);
    return (
      <>
        {isFirst && (
          <View style={styles.monthTitle}>
            <SectionTitle title={formatDate(getDate(item), 'monthYear')} />
          </View>
        )}
        <ListCell
          isFirst={isFirst}
          isLast={monthKey !== getMonthKey(index + 1)}
        >
          {renderRow(item)}
        </ListCell>
      </>
    );
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
      data={items}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: SPACING.gutter },
  monthTitle: { paddingTop: SPACING.gap },
});
