import type { ViewStyle } from 'react-native';

export const SPACING = { gutter: 16, gap: 12, cardPadding: 18, headerTop: 4 };

export const RADIUS = {
  dayCard: 28,
  card: 24,
  button: 18,
  input: 14,
  pill: 999,
};

export const MIN_TARGET_SIZE = 44;

export const TRANSITION_DURATION_MS = 200;

export const CARD_SHADOW = '0 4px 14px rgba(21, 23, 28, 0.06)';

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: SPACING.gutter,
};
