import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiturgicalDay } from '../common/liturgy';
import {
  getDayPosition,
  getDayTitle,
  getOptionalMemorialsLabel,
} from '../localization/dayLabels';
import { createStylesHook } from '../providers/ThemeProvider';
import { applyOpacity, LITURGICAL_GRADIENTS } from '../styles/colors';
import { RADIUS, SPACING } from '../styles/layout';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { RoseWindow } from './RoseWindow';

interface DayBannerProps {
  day: LiturgicalDay;
  tags: string[];
  /** A line above the title. */
  caption?: string;
}

/** The day's title, tags and optional memorials on its liturgical color. The parent rounds the corners. */
export function DayBanner({ day, tags, caption }: DayBannerProps): ReactNode {
  const styles = useStyles();
  const gradient = LITURGICAL_GRADIENTS[day.color];
  const textColor = { color: gradient.foreground };
  const tagColors = {
    backgroundColor: gradient.end,
    borderColor: applyOpacity(gradient.foreground, 0.22),
  };
  const position = getDayPosition(day);
  const optionalMemorials = getOptionalMemorialsLabel(day);

  return (
    <View style={styles.banner}>
      <GradientFill gradient={gradient} />
      <RoseWindow size={196} color={gradient.foreground} style={styles.mark} />
      {caption !== undefined && (
        <AppText variant="captionMedium" style={textColor}>
          {caption}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="feast"
          isScaleLimited
          style={[styles.wrappingText, textColor]}
        >
          {getDayTitle(day)}
        </AppText>
        {position !== null && (
          <AppText
            variant="captionMedium"
            style={[styles.wrappingText, textColor]}
          >
            {position}
          </AppText>
        )}
      </View>
      {optionalMemorials !== null && (
        <AppText variant="caption" style={textColor}>
          {optionalMemorials}
        </AppText>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <View key={tag} style={[styles.tag, tagColors]}>
              <AppText variant="tag" style={textColor}>
                {tag}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  banner: {
    justifyContent: 'center',
    gap: isCompact ? 4 : 7,
    minHeight: isCompact ? 56 : 76,
    overflow: 'hidden',
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: isCompact ? 9 : 12,
  },
  mark: { position: 'absolute', top: -56, right: -58, opacity: 0.16 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
  },
  wrappingText: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: isCompact ? 4 : 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: isCompact ? 2 : 4,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
}));
