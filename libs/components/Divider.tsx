import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../providers/ThemeProvider';
import { SPACING } from '../styles/layout';

/** `isInset` aligns the start of the line with the text of a list row. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
  inset: { marginLeft: SPACING.cardPadding },
}));
