import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiturgicalDay } from '../../../libs/common/liturgy';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { DayBanner } from '../../../libs/components/DayBanner';
import { Divider } from '../../../libs/components/Divider';
import { getDailyText } from '../../../libs/core/liturgy/dailyText';
import {
  getSeasonName,
  listDayTags,
} from '../../../libs/localization/dayLabels';
import { formatCitation } from '../../../libs/localization/formatCitation';
import { formatDate } from '../../../libs/localization/formatDate';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { LITURGICAL_GRADIENTS } from '../../../libs/styles/colors';
import { RADIUS, SPACING } from '../../../libs/styles/layout';

/** A longer verse takes a fourth line, so it is set smaller to keep the rule on the screen. */
const LONG_VERSE_LENGTH = 105;

export function DayCard({ day }: { day: LiturgicalDay }): ReactNode {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { scriptureText, scriptureRef, gospelRef, prayer } = getDailyText(day);
  const { end: bandColor, foreground } = LITURGICAL_GRADIENTS[day.seasonColor];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={[styles.band, { backgroundColor: bandColor }]}>
        <AppText variant="overline" style={{ color: foreground }}>
          {getSeasonName(day.season)}
        </AppText>
        <AppText variant="captionMedium" style={{ color: foreground }}>
          {formatDate(day.date, 'weekdayMonthDay')}
        </AppText>
      </View>
      <DayBanner day={day} tags={listDayTags(day)} />
      <View style={styles.texts}>
        <View style={styles.scripture}>
          <AppText
            testID="scripture-text"
            variant={
              scriptureText.length > LONG_VERSE_LENGTH ? 'longVerse' : 'verse'
            }
          >
            {scriptureText}
          </AppText>
          <AppText variant="caption" color="mutedText">
            <AppText variant="captionStrong" color="accent">
              {formatCitation(scriptureRef)}
            </AppText>
            {gospelRef !== undefined && t('fromGospel')}
          </AppText>
        </View>
        <Divider />
        <AppText testID="prayer-text" variant="prayer" color="mutedText">
          {prayer}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  card: { borderRadius: RADIUS.dayCard },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.cardPadding,
    paddingTop: isCompact ? 7 : 9,
    paddingBottom: isCompact ? 5 : 7,
    borderTopLeftRadius: RADIUS.dayCard,
    borderTopRightRadius: RADIUS.dayCard,
  },
  texts: {
    gap: isCompact ? 6 : 10,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: isCompact ? 10 : 14,
  },
  scripture: { gap: isCompact ? 1 : 4 },
}));
