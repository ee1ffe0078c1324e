import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarRegion } from '../../../libs/common/liturgy';
import { LIFE_STAGES, type LifeStage } from '../../../libs/common/models';
import type { OnboardingStepProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button';
import { Card } from '../../../libs/components/Card';
import { CheckRow } from '../../../libs/components/CheckRow';
import { Header } from '../../../libs/components/Header';
import type { IconName } from '../../../libs/components/Icon';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListRow } from '../../../libs/components/ListRow';
import { PageHeading } from '../../../libs/components/PageHeading';
import { RegionDialog } from '../../../libs/components/RegionDialog';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { findByText } from '../../../libs/core/rule/commitmentText';
import { isSuggestionHidden } from '../../../libs/core/rule/suggestions';
import { getRegionName } from '../../../libs/localization/dayLabels';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectActiveCommitments } from '../../../libs/redux/rule';
import { SPACING } from '../../../libs/styles/layout';
import type { OnboardingFormValues } from './onboardingForm';
import { StepDots } from './StepDots';

const LIFE_STAGE_ICONS: Record<LifeStage, IconName> = {
  youngMan: 'account-outline',
  husband: 'ring',
  father: 'human-male-child',
};

export function LifeStageStep({
  navigation,
}: OnboardingStepProps<'LifeStage'>): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const storedRule = useAppSelector(selectActiveCommitments);
  const { control, getValues, setValue } =
    useFormContext<OnboardingFormValues>();
  const { field: stageField } = useController({ control, name: 'lifeStage' });
  const { field: regionField } = useController({
    control,
    name: 'calendarRegion',
  });
  const [isRegionDialogOpen, setIsRegionDialogOpen] = useState(false);

  function handleStageSelect(lifeStage: LifeStage): void {
    stageField.onChange(lifeStage);
    // Suggestions that were checked under another stage are dropped. Stored commitments stay.
    const rule = getValues('rule').filter(
      ({ text }) =>
        findByText(storedRule, text) || !isSuggestionHidden(text, lifeStage),
    );
    setValue('rule', rule);
  }

  function handleRegionSelect(region: CalendarRegion): void {
    regionField.onChange(region);
    setIsRegionDialogOpen(false);
  }

  function handleNext(): void {
    if (stageField.value) {
      navigation.navigate('FirstRule', { lifeStage: stageField.value });
    }
  }

  const footer = (
    <>
      <StepDots stepNumber={2} />
      <Button
        label={t('lifeStage.next')}
        disabled={!stageField.value}
        onPress={handleNext}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <ScrollContent>
        <PageHeading
          title={t('lifeStage.title')}
          subtitle={t('lifeStage.subtitle')}
        />
        <View
          role="radiogroup"
          aria-label={t('lifeStage.title')}
          style={styles.options}
        >
          {LIFE_STAGES.map(stage => (
            <Card
              key={stage}
              isPadded={false}
              style={[
                styles.card,
                stage === stageField.value && styles.selectedCard,
              ]}
            >
              <CheckRow
                role="radio"
                title={t(`common:lifeStage.${stage}`)}
                subtitle={t(`lifeStage.${stage}`)}
                leading={<IconBadge icon={LIFE_STAGE_ICONS[stage]} />}
                isChecked={stage === stageField.value}
                onPress={() => handleStageSelect(stage)}
                style={styles.row}
              />
            </Card>
          ))}
        </View>
        <Section title={t('common:churchCalendar')}>
          <Card isPadded={false} style={styles.card}>
            <ListRow
              title={getRegionName(regionField.value)}
              subtitle={t('lifeStage.regionHint')}
              leading={<IconBadge icon="earth" />}
              onPress={() => setIsRegionDialogOpen(true)}
              style={styles.row}
            />
          </Card>
        </Section>
      </ScrollContent>
      {isRegionDialogOpen && (
        <RegionDialog
          selectedRegion={regionField.value}
          onSelect={handleRegionSelect}
          onClose={() => setIsRegionDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, isCompact }) => ({
  options: { gap: SPACING.gap },
  card: { borderWidth: 2, borderColor: colors.card },
  selectedCard: { borderColor: colors.accent },
  row: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: isCompact ? 7 : 16,
  },
}));
