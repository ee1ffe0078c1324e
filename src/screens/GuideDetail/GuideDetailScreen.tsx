import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Button } from '../../../libs/components/Button';
import { EmptyState } from '../../../libs/components/EmptyState';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { findGuide } from '../../../libs/core/guides/visibleGuides';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';
import { GuideReader } from './GuideReader';

export function GuideDetailScreen({
  navigation,
  route,
}: RootScreenProps<'GuideDetail'>): ReactNode {
  const { t } = useTranslation('guides');
  const lifeStage = useAppSelector(selectLifeStage);
  const guide = findGuide(route.params.guideId, lifeStage);

  if (guide) {
    return <GuideReader key={guide.id} guide={guide} />;
  }
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <EmptyState
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        >
          <Button
            label={t('unavailable.action')}
            variant="tinted"
            onPress={() => navigation.popTo('Tabs', { screen: 'Guides' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
