import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../styles/layout';

/** The scrolling column of a screen. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.column, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.gap,
    paddingBottom: SPACING.gutter,
  },
});
