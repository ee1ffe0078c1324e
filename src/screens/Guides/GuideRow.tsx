import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../../../libs/common/guides';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListRow } from '../../../libs/components/ListRow';
import { ROSARY_GUIDE_ID } from '../../../libs/core/guides/guideIds';
import { getMysterySet } from '../../../libs/core/guides/rosary';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import {
  type Gradient,
  LITURGICAL_GRADIENTS,
  SLATE_GRADIENT,
} from '../../../libs/styles/colors';

function getBadgeGradient(guide: Guide, dayGradient: Gradient): Gradient {
  if (guide.isSafety) {
    return LITURGICAL_GRADIENTS.red;
  }
  return guide.category === 'household' ? SLATE_GRADIENT : dayGradient;
}

export function GuideRow({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guides');
  const { badgeGradient } = useTheme();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ListRow
      title={guide.title}
      subtitle={
        guide.id === ROSARY_GUIDE_ID
          ? t(`todaysMysteries.${getMysterySet(today)}`)
          : guide.summary
      }
      leading={
        <IconBadge
          icon={guide.icon}
          gradient={getBadgeGradient(guide, badgeGradient)}
        />
      }
      onPress={() => navigation.navigate('GuideDetail', { guideId: guide.id })}
    />
  );
}
