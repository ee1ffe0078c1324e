import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { RADIUS, SPACING } from '../../../libs/styles/layout';
import { FONTS } from '../../../libs/styles/typography';
import { joinDigitGroups, listLeadIns } from './itemText';

const MARKER_SIZE = 26;

interface TextListProps {
  texts: string[];
  isNumbered?: boolean;
}

function ItemText({
  text,
  leadIn = '',
}: {
  text: string;
  leadIn?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant="prose" style={styles.text}>
      {leadIn !== '' && <Text style={styles.leadIn}>{leadIn}</Text>}
      {joinDigitGroups(text.slice(leadIn.length))}
    </AppText>
  );
}

export function TextList({
  texts,
  isNumbered = false,
}: TextListProps): ReactNode {
  const styles = useStyles();
  const leadIns = listLeadIns(texts);
  return (
    <View role="list" style={styles.list}>
      {texts.map((text, index) => (
        <View key={text} role="listitem" accessible style={styles.item}>
          {isNumbered ? (
            <View style={styles.number}>
              <AppText variant="captionStrong" color="accent" isScaleLimited>
                {index + 1}
              </AppText>
            </View>
          ) : (
            <AppText
              aria-hidden
              variant="prose"
              color="accent"
              style={styles.bullet}
            >
              •
            </AppText>
          )}
          <ItemText text={text} leadIn={leadIns[index]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  list: { gap: SPACING.gap },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  number: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: isLargeText ? 10 : 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  bullet: { paddingLeft: 2, fontFamily: FONTS.bold },
  text: { flex: 1 },
  leadIn: { fontFamily: FONTS.serifSemibold },
}));
