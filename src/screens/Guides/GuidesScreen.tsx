import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GUIDE_CATEGORIES } from '../../../libs/common/guides';
import { ListCard } from '../../../libs/components/ListCard';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { Section } from '../../../libs/components/Section';
import { TabHeader } from '../../../libs/components/TabHeader';
import { listGuides } from '../../../libs/core/guides/visibleGuides';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';
import { GuideRow } from './GuideRow';

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation(['guides', 'common']);
  const guides = listGuides(useAppSelector(selectLifeStage));

  return (
    <Screen header={<TabHeader title={t('common:tab.Guides')} />}>
      <ScrollContent>
        {GUIDE_CATEGORIES.map(category => (
          <Section key={category} title={t(`category.${category}`)}>
            <ListCard>
              {guides
                .filter(guide => guide.category === category)
                .map(guide => (
                  <GuideRow key={guide.id} guide={guide} />
                ))}
            </ListCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
