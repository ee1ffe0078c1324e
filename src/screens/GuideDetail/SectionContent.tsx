import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { GuideSection } from '../../../libs/common/guides';
import { AppText } from '../../../libs/components/AppText';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { SPACING } from '../../../libs/styles/layout';
import { PrayerCard } from './PrayerCard';
import { SectionLabel } from './SectionLabel';
import { TextList } from './TextList';

interface SectionContentProps extends Pick<ViewProps, 'onLayout'> {
  section: GuideSection;
  /** True for the section with today's mysteries of the Rosary. */
  isForToday: boolean;
}

export function SectionContent({
  section,
  isForToday,
  onLayout,
}: SectionContentProps): ReactNode {
  const styles = useStyles();
  const { heading, authority, body, steps, items, prayers } = section;

  return (
    <View onLayout={onLayout} style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="serifHeading" style={styles.title}>
          {heading}
        </AppText>
        {isForToday && <SectionLabel kind="today" />}
        {authority && <SectionLabel kind={authority} />}
      </View>
      {body !== undefined && <AppText variant="prose">{body}</AppText>}
      {steps && <TextList texts={steps} isNumbered />}
      {items && <TextList texts={items} />}
      {prayers?.map(prayer => (
        <PrayerCard key={prayer.title} prayer={prayer} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  section: {
    gap: SPACING.gap,
    marginHorizontal: 6,
    paddingTop: 20,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  heading: { gap: 6 },
  // Reduced with large text, because the guide's title is scale-limited and this heading is not.
  title: isLargeText ? { fontSize: 18, lineHeight: 24 } : {},
}));
