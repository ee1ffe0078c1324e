import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { useHostedToast, useToast } from '../providers/ToastProvider';
import { CARD_SHADOW, CONTENT_COLUMN, RADIUS, SPACING } from '../styles/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Shows the current toast at the bottom of its parent. */
export function ToastHost(): ReactNode {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const toast = useHostedToast();
  const { hideToast } = useToast();

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast) {
    return null;
  }
  return (
    <View style={styles.host}>
      <View role="alert" style={styles.toast}>
        {!isLargeText && !toast.action && (
          <Icon name="information-outline" color={colors.background} />
        )}
        <AppText
          variant="captionMedium"
          color="background"
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.action && (
          <Button
            label={toast.action.label}
            variant="neutral"
            size="small"
            onPress={handleActionPress}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  host: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: SPACING.gap,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 14,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: CARD_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, fontSize: 14, lineHeight: 19 },
}));
