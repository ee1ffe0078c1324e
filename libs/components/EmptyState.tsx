import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { RoseWindow } from './RoseWindow';

type EmptyStateProps = PropsWithChildren<{ title: string; message: string }>;

/** Fills the space of missing content. `children` are the buttons that lead on. */
export function EmptyState({
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <RoseWindow size={128} color={colors.accent} style={styles.mark} />
      <AppText role="heading" variant="serifHeading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 28,
  },
  mark: { marginBottom: 14, opacity: 0.55 },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 18 },
});
