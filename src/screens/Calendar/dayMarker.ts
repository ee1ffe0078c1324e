import type { LiturgicalDay } from '../../../libs/common/liturgy';
import type { IconName } from '../../../libs/components/Icon';
import {
  isSolemnity,
  isSunday,
} from '../../../libs/core/liturgy/dayPredicates';

/** The kinds of day that the month grid marks with an icon. */
export const DAY_MARKERS = ['solemnity', 'holyDay', 'fastDay'] as const;
type DayMarker = (typeof DAY_MARKERS)[number];

export const DAY_MARKER_ICONS: Record<DayMarker, IconName> = {
  solemnity: 'star',
  holyDay: 'church',
  fastDay: 'fish',
};

/** Every Sunday carries the Mass obligation, so only a weekday is marked as a holy day. */
export function getDayMarker(day: LiturgicalDay): DayMarker | null {
  if (day.isHolyDayOfObligation && !isSunday(day)) {
    return 'holyDay';
  }
  if (day.penanceType === 'fastAndAbstinence') {
    return 'fastDay';
  }
  return isSolemnity(day) ? 'solemnity' : null;
}
