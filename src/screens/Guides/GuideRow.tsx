import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../../../libs/common/guides';
import type { LiturgicalColor } from '../../../libs/common/liturgy';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListRow } from '../../../libs/components/ListRow';
import {
  getMysterySet,
  ROSARY_GUIDE_ID,
} from '../../../libs/core/guides/rosary';
import { useToday } from '../../../libs/providers/CurrentDateProvider';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import {
  GOLD_GRADIENT,
  type Gradient,
  LITURGICAL_GRADIENTS,
  SLATE_GRADIENT,
} from '../../../libs/styles/colors';

function getBadgeGradient(guide: Guide, dayColor: LiturgicalColor): Gradient {
  if (guide.isSafety) {
    return LITURGICAL_GRADIENTS.red;
  }
  if (guide.category === 'household') {
    return SLATE_GRADIENT;
  }
  return dayColor === 'white' ? GOLD_GRADIENT : LITURGICAL_GRADIENTS[dayColor];
}

export function GuideRow({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guides');
  const { liturgicalColor } = useTheme();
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
          gradient={getBadgeGradient(guide, liturgicalColor)}
        />
      }
      onPress={() => navigation.navigate('GuideDetail', { guideId: guide.id })}
    />
  );
}
