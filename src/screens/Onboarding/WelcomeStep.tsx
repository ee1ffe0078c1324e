import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OnboardingStepProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button';
import { GradientFill } from '../../../libs/components/GradientFill';
import { Header } from '../../../libs/components/Header';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { PageHeading } from '../../../libs/components/PageHeading';
import { RoseWindow } from '../../../libs/components/RoseWindow';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { GOLD } from '../../../libs/styles/colors';
import { RADIUS } from '../../../libs/styles/layout';
import { StorageNotices } from '../shared/StorageNotices';
import { StepDots } from './StepDots';

const STATEMENTS = [
  { name: 'practice', icon: 'weather-sunset-up' },
  { name: 'reset', icon: 'pause-circle-outline' },
  { name: 'privacy', icon: 'lock-outline' },
  { name: 'limits', icon: 'church' },
] as const;

export function WelcomeStep({
  navigation,
}: OnboardingStepProps<'Welcome'>): ReactNode {
  const { t } = useTranslation(['onboarding', 'common', 'settings']);
  const { gradient, isCompact } = useTheme();
  const footer = (
    <>
      <StepDots stepNumber={1} />
      <Button
        label={t('welcome.begin')}
        onPress={() => navigation.navigate('LifeStage')}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('common:appName')} hasBackButton={false} />}
      footer={footer}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <StorageNotices />
        <View style={styles.hero}>
          <GradientFill gradient={gradient} />
          <RoseWindow size={isCompact ? 84 : 124} color={GOLD} />
        </View>
        <PageHeading title={t('welcome.title')} />
        <ListCard>
          {STATEMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.description`)}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </ListCard>
        <Button
          label={t('settings:restore.title')}
          icon="backup-restore"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Restore')}
          style={styles.restoreButton}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  restoreButton: { marginTop: -6 },
  hero: {
    flexGrow: 1,
    maxHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: 10,
    borderRadius: RADIUS.dayCard,
  },
});
