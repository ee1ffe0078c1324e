import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../providers/ThemeProvider';
import { RADIUS } from '../styles/layout';
import { Divider } from './Divider';

type ListCellProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a virtualized list. Consecutive cells look like a `ListCard`. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { backgroundColor: colors.card },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
