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
  hasDivider: boolean;
  /** True for the section with today's mysteries of the Rosary. */
  isForToday: boolean;
}

export function SectionContent({
  section,
  hasDivider,
  isForToday,
  onLayout,
}: SectionContentProps): ReactNode {
  const styles = useStyles();
  const { heading, authority, body, steps, items, prayers } = section;

  return (
    <View
      onLayout={onLayout}
      style={[styles.section, hasDivider && styles.divider]}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="serifHeading">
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

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: SPACING.gap, marginHorizontal: 6, paddingBottom: 12 },
  divider: {
    paddingTop: 20,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  heading: { gap: 6 },
}));
