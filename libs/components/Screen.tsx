import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../providers/ThemeProvider';
import { CONTENT_COLUMN, SPACING } from '../styles/layout';
import { ToastHost } from './ToastHost';

type ScreenProps = PropsWithChildren<{
  /** Covers the whole screen, behind the system bars too. */
  background?: ReactNode;
  header: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
}>;

/** Keeps a screen's header, content, footer and toasts clear of the system bars and the keyboard. */
export function Screen({
  background,
  header,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {background}
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View style={styles.content}>
          {children}
          {isFocused && <ToastHost />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { ...CONTENT_COLUMN, gap: 10, paddingVertical: SPACING.gap },
}));
