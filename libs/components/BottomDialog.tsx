import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced } from '../providers/ReduceMotionProvider';
import { createStylesHook } from '../providers/ThemeProvider';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../styles/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ResetButton } from './ResetButton';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';

type BottomDialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Fields and buttons under `children`. Unlike `children`, they are inset from the edges of the card. */
  footer?: ReactNode;
  /** Focus a field here, because `autoFocus` in a modal does not open Android's keyboard. */
  onShow?: () => void;
  /** Called by the close button, the scrim, Reset, Android's back button and the VoiceOver escape gesture. */
  onClose: () => void;
}>;

/** A modal card at the bottom of the screen. It is visible while it is mounted. */
export function BottomDialog({
  title,
  message,
  footer,
  onShow,
  onClose,
  children,
}: BottomDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useIsMotionReduced() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animationType}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <View style={styles.scrimArea}>
          <Touchable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.resetRow}>
            <ResetButton onOpen={onClose} />
          </View>
          <ToastHost />
        </View>
        <View
          style={[
            styles.column,
            { paddingBottom: Math.max(insets.bottom, SPACING.gap) },
          ]}
        >
          <View style={styles.card}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="serifHeading"
                isScaleLimited
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {message !== undefined && (
                <View style={styles.inset}>
                  <AppText color="mutedText">{message}</AppText>
                </View>
              )}
              {children}
              {footer && (
                <View style={[styles.inset, styles.footer]}>{footer}</View>
              )}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  // The minimum height leaves room for a toast above the tallest card.
  scrimArea: { flexGrow: 1, minHeight: 76 },
  // Covers the Reset button of the header, which is under the scrim.
  resetRow: {
    ...CONTENT_COLUMN,
    alignItems: 'flex-end',
    paddingTop: SPACING.headerTop,
    pointerEvents: 'box-none',
  },
  column: { ...CONTENT_COLUMN, flexShrink: 1, paddingHorizontal: 10 },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.dayCard,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: SPACING.cardPadding,
    paddingRight: 11,
  },
  title: { flex: 1 },
  content: { gap: 8, paddingBottom: 10 },
  inset: { paddingHorizontal: SPACING.cardPadding },
  footer: { gap: 10, paddingVertical: 8 },
}));
