import type { LiturgicalDay } from '../../../libs/common/liturgy';
import type { IconName } from '../../../libs/components/Icon';
import {
  isSolemnity,
  isSunday,
} from '../../../libs/core/liturgy/dayPredicates';

/** The kinds of day that the month grid marks with an icon. */
export const OBSERVANCES = ['solemnity', 'holyDay', 'fastDay'] as const;
type Observance = (typeof OBSERVANCES)[number];

export const OBSERVANCE_ICONS: Record<Observance, IconName> = {
  solemnity: 'star',
  holyDay: 'church',
  fastDay: 'fish',
};

/** Every Sunday carries the Mass obligation, so only a weekday is marked as a holy day. */
export function getObservance(day: LiturgicalDay): Observance | null {
  if (day.isHolyDayOfObligation && !isSunday(day)) {
    return 'holyDay';
  }
  if (day.penanceType === 'fastAndAbstinence') {
    return 'fastDay';
  }
  return isSolemnity(day) ? 'solemnity' : null;
}
