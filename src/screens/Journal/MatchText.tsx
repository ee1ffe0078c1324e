import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText, type AppTextProps } from '../../../libs/components/AppText';
import type { MatchParts } from '../../../libs/core/journal/search';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';

/** Text with its search match tinted and underlined. */
export function MatchText({
  parts: { before, match, after },
  ...textProps
}: AppTextProps & { parts: MatchParts }): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {before}
      {match !== '' && <Text style={styles.match}>{match}</Text>}
      {after}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: {
    color: colors.text,
    backgroundColor: colors.accentTint,
    textDecorationLine: 'underline',
    textDecorationColor: colors.accent,
  },
}));
