import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '../../../libs/common/routes';
import { AppText } from '../../../libs/components/AppText';
import { Button } from '../../../libs/components/Button';
import { GradientFill } from '../../../libs/components/GradientFill';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { TEMPER_GUIDE_ID } from '../../../libs/core/guides/guideIds';
import { useServices } from '../../../libs/providers/ServicesProvider';
import {
  createStylesHook,
  ThemeProvider,
} from '../../../libs/providers/ThemeProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectProfileStatus } from '../../../libs/redux/profile';
import { RESET_COLORS } from '../../../libs/styles/colors';
import { BreathingGuide } from './BreathingGuide';
import { ResetSteps } from './ResetSteps';
import { BREATH_COUNT, useBreathing } from './useBreathing';

/** Its links replace this route, so that Back returns to the screen that Reset covered. */
export function ResetScreen({
  navigation,
}: RootScreenProps<'Reset'>): ReactNode {
  const { t } = useTranslation(['reset', 'common']);
  const styles = useStyles();
  const { phase, breathNumber, restartBreathing } = useBreathing();
  const { generateId } = useServices();
  const hasProfile = useAppSelector(selectProfileStatus) === 'present';

  // The new route and id leave an editor lower in the stack untouched.
  function handleNotePress(): void {
    navigation.replace('JournalEditor', {
      draftId: generateId(),
      kind: 'long',
      prefill: { title: t('note.title'), body: t('note.body') },
    });
  }

  const header = (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="overline"
        color="mutedText"
        isScaleLimited
      >
        {phase === 'finished'
          ? t('finished')
          : t('progress', { breathNumber, breathCount: BREATH_COUNT })}
      </AppText>
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <Button
        label={t('common:done')}
        variant="inverse"
        onPress={navigation.goBack}
        style={styles.doneButton}
      />
      {hasProfile && (
        <Button
          label={t('note.action')}
          variant="plain"
          size="small"
          onPress={handleNotePress}
        />
      )}
    </View>
  );
  return (
    <ThemeProvider preference="dark" liturgicalColor="white">
      <Screen
        background={<GradientFill gradient={RESET_COLORS.gradient} />}
        header={header}
        footer={footer}
      >
        <ScrollContent contentContainerStyle={styles.content}>
          <BreathingGuide phase={phase} onRestart={restartBreathing} />
          <AppText variant="largePrayer" style={styles.prayer}>
            {t('prayer')}
          </AppText>
          <ResetSteps />
          {hasProfile && (
            <Button
              label={t('guideLink')}
              icon="book-open-page-variant-outline"
              variant="plain"
              size="small"
              onPress={() =>
                navigation.replace('GuideDetail', { guideId: TEMPER_GUIDE_ID })
              }
              style={styles.guideLink}
            />
          )}
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(({ isCompact, isLargeText }) => ({
  header: { alignItems: 'center', paddingTop: 14, paddingBottom: 8 },
  content: { justifyContent: 'space-evenly', paddingBottom: 0 },
  // One row of buttons lets the three steps fit a short screen.
  footer: {
    flexDirection: isCompact && !isLargeText ? 'row-reverse' : 'column',
    gap: 4,
  },
  guideLink: { marginTop: -8 },
  doneButton: { flexGrow: 1 },
  prayer: { textAlign: 'center' },
}));
