import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../../libs/components/Header';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { AppCard } from './AppCard';

const SECTIONS = [
  {
    name: 'privacySection',
    statements: [
      { name: 'onDevice', icon: 'cellphone-lock' },
      { name: 'noTracking', icon: 'eye-off-outline' },
      { name: 'sharing', icon: 'export-variant' },
    ],
  },
  {
    name: 'limitsSection',
    statements: [
      { name: 'layAid', icon: 'church' },
      { name: 'calendar', icon: 'calendar-blank-outline' },
      { name: 'safety', icon: 'medical-bag' },
    ],
  },
  {
    name: 'creditsSection',
    statements: [
      { name: 'scripture' },
      { name: 'lectionary' },
      { name: 'feasts' },
      { name: 'typefaces' },
      { name: 'icons' },
    ],
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Screen header={<Header title={t('header')} />}>
      <ScrollContent>
        <AppCard />
        {SECTIONS.map(({ name, statements }) => (
          <Section key={name} title={t(name)}>
            <ListCard>
              {statements.map(statement => (
                <ListRow
                  key={statement.name}
                  title={t(`statement.${statement.name}.title`)}
                  subtitle={t(`statement.${statement.name}.description`)}
                  leading={
                    'icon' in statement && <IconBadge icon={statement.icon} />
                  }
                  style={styles.row}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 14 },
});
