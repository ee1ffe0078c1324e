import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { SLATE_GRADIENT } from '../../../libs/styles/colors';
import { DeleteAllRow } from '../shared/DataRows/DeleteAllRow';
import {
  JournalExportRow,
  RuleHistoryExportRow,
} from '../shared/DataRows/ExportRows';
import { StorageNotices } from '../shared/StorageNotices';
import { AppearanceCard } from './AppearanceCard';
import { LifeStageCard } from './LifeStageCard';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<Header title={t('common:settings')} />}>
      <ScrollContent>
        <StorageNotices />
        <Section title={t('lifeStage')}>
          <LifeStageCard />
        </Section>
        <Section title={t('calendarAndAppearance')}>
          <AppearanceCard />
        </Section>
        <Section title={t('yourData')}>
          <ListCard>
            <JournalExportRow />
            <RuleHistoryExportRow />
            <ListRow
              title={t('backup.title')}
              subtitle={t('backup.hint')}
              leading={
                <IconBadge
                  icon="cellphone-arrow-down"
                  gradient={SLATE_GRADIENT}
                />
              }
              onPress={() => navigation.navigate('Backup')}
            />
            <DeleteAllRow />
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            title={t('about.title')}
            leading={
              <IconBadge icon="information-outline" gradient={SLATE_GRADIENT} />
            }
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
