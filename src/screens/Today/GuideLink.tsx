import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { Icon } from '../../../libs/components/Icon';
import { Touchable } from '../../../libs/components/Touchable';
import { findGuide } from '../../../libs/core/guides/visibleGuides';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';

/** Opens the guide that explains the action. Renders nothing when the life stage hides that guide. */
export function GuideLink({ guideId }: { guideId: string }): ReactNode {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const guide = findGuide(guideId, useAppSelector(selectLifeStage));
  if (!guide) {
    return null;
  }
  const label = t('guideLink', { title: guide.title });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('GuideDetail', { guideId })}
      style={styles.link}
    >
      <Icon
        name="book-open-page-variant-outline"
        color={colors.accent}
        size={16}
      />
      <AppText variant="captionStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the 44 pt target take the height of one line.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginTop: -16,
    marginBottom: -10,
    paddingTop: 16,
    paddingBottom: 10,
  },
  label: { flexShrink: 1 },
});
