import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Draft, JournalEntry } from '../../../libs/common/models';
import { AppText } from '../../../libs/components/AppText';
import { Touchable } from '../../../libs/components/Touchable';
import { getDateParts } from '../../../libs/core/date/localDate';
import { getDraftId } from '../../../libs/core/journal/drafts';
import { getExcerpt, splitAtMatch } from '../../../libs/core/journal/search';
import { formatDate } from '../../../libs/localization/formatDate';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { SPACING } from '../../../libs/styles/layout';
import { MatchText } from './MatchText';

interface EntryRowProps {
  entry: JournalEntry | Draft;
  query?: string;
  caption?: string;
}

function EntryRowContent({
  entry,
  query = '',
  caption,
}: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { date, kind, title, body } = entry;
  const isLine = kind === 'line';
  const parts = isLine ? splitAtMatch(body, query) : getExcerpt(body, query);
  const bodyText = parts.before + parts.match + parts.after;
  const excerptLineCount = isLargeText ? 5 : 3;
  const label = [
    caption ?? formatDate(date, 'weekdayMonthDayYear'),
    title,
    bodyText,
  ]
    .filter(Boolean)
    .join(', ');

  function handlePress(): void {
    Keyboard.dismiss();
    navigation.navigate('JournalEditor', {
      draftId: getDraftId(entry),
      kind,
      date,
    });
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.row}>
      <View style={[styles.date, isLargeText && styles.largeDate]}>
        <AppText
          variant="smallLabel"
          color="mutedText"
          isScaleLimited
          style={styles.weekday}
        >
          {formatDate(date, 'shortWeekday')}
        </AppText>
        <AppText variant="serifHeading" isScaleLimited>
          {getDateParts(date).day}
        </AppText>
      </View>
      <View style={styles.texts}>
        {caption !== undefined && (
          <AppText variant="tag" color="accent">
            {caption}
          </AppText>
        )}
        {title ? (
          <MatchText variant="row" parts={splitAtMatch(title, query)} />
        ) : null}
        {bodyText !== '' && (
          <MatchText
            variant="prose"
            color={title ? 'mutedText' : 'text'}
            numberOfLines={isLine ? undefined : excerptLineCount}
            parts={parts}
            style={styles.body}
          />
        )}
      </View>
    </Touchable>
  );
}

/** A saved entry or a draft. Pressing it opens the editor. */
export const EntryRow = memo(EntryRowContent);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingLeft: 14,
    paddingRight: SPACING.cardPadding,
    paddingVertical: 13,
  },
  date: { minWidth: 36, alignItems: 'center', paddingTop: 2 },
  largeDate: { minWidth: 44 },
  weekday: { textTransform: 'uppercase', letterSpacing: 0.5 },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  body: { fontSize: 16, lineHeight: 23 },
});
