import type { ReactElement, ReactNode, Ref } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';
import type { LocalDate } from '../common/dateTypes';
import { formatDate } from '../localization/formatDate';
import { CONTENT_COLUMN, SPACING } from '../styles/layout';
import { ListCell } from './ListCell';
import { SectionTitle } from './Section';

/** The length of the date prefix that the items of one card share. */
const GROUP_KEY_LENGTHS = { monthYear: 'YYYY-MM'.length, year: 'YYYY'.length };

interface MonthListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'renderItem'
> {
  /** Sorted by date. */
  items: Item[];
  getDate: (item: Item) => LocalDate;
  renderRow: (item: Item) => ReactNode;
  ref?: Ref<FlatList<Item>>;
  /** `year` makes one card per year, for items that are too sparse to fill a month. */
  titleDateStyle?: 'monthYear' | 'year';
}

/** A virtualized list that shows one titled card per month. */
export function MonthList<Item>({
  items,
  getDate,
  renderRow,
  titleDateStyle = 'monthYear',
  ...listProps
}: MonthListProps<Item>): ReactNode {
  function getGroupKey(index: number): string | undefined {
    return index >= 0 && index < items.length
      ? getDate(items[index]).slice(0, GROUP_KEY_LENGTHS[titleDateStyle])
      : undefined;
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const groupKey = getGroupKey(index);
    const isFirst = groupKey !== getGroupKey(index - 1);
    return (
      <>
        {isFirst && (
          <View style={styles.monthTitle}>
            <SectionTitle title={formatDate(getDate(item), titleDateStyle)} />
          </View>
        )}
        <ListCell
          isFirst={isFirst}
          isLast={groupKey !== getGroupKey(index + 1)}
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
