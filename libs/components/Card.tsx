import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../providers/ThemeProvider';
import { CARD_SHADOW, RADIUS, SPACING } from '../styles/layout';

interface CardProps extends ViewProps {
  /** False when the children reach the edges, as list rows do. */
  isPadded?: boolean;
}

export function Card({
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  padded: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 16,
  },
}));
