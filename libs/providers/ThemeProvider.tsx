import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
} from 'react';
import {
  StatusBar,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import type { LiturgicalColor } from '../common/liturgy';
import type { ThemePreference } from '../common/models';
import { createTheme, type Theme } from '../styles/theme';
import { LIMITED_FONT_SCALE } from '../styles/typography';
import { useRequiredContext } from './useRequiredContext';

const MAX_COMPACT_WINDOW_HEIGHT = 760;

const ThemeContext = createContext<Theme | null>(null);

type ThemeProviderProps = PropsWithChildren<{
  preference: ThemePreference;
  liturgicalColor: LiturgicalColor;
}>;

export function ThemeProvider({
  preference,
  liturgicalColor,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height <= MAX_COMPACT_WINDOW_HEIGHT;
  const isLargeText = fontScale > LIMITED_FONT_SCALE;
  const theme = useMemo(
    () => createTheme({ colorScheme, liturgicalColor, isCompact, isLargeText }),
    [colorScheme, liturgicalColor, isCompact, isLargeText],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** Turns a style factory into a hook that returns its style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles() {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(createStyles(theme)), [theme]);
  };
}
