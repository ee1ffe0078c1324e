import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../libs/common/dateTypes';
import type {
  CalendarRegion,
  LiturgicalDay,
} from '../../../libs/common/liturgy';
import { AppText } from '../../../libs/components/AppText';
import { ListCard } from '../../../libs/components/ListCard';
import { ListRow } from '../../../libs/components/ListRow';
import { Section } from '../../../libs/components/Section';
import { countDaysBetween } from '../../../libs/core/date/localDate';
import { listUpcomingDays } from '../../../libs/core/liturgy/upcomingDays';
import {
  getDayTitle,
  getPrimaryDayTag,
} from '../../../libs/localization/dayLabels';
import { formatDate } from '../../../libs/localization/formatDate';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';

const UPCOMING_DAY_COUNT = 5;

interface UpcomingDaysProps {
  region: CalendarRegion;
  onSelect: (date: LocalDate) => void;
}

function getDaySummary(day: LiturgicalDay): string {
  const tag = getPrimaryDayTag(day);
  return `${formatDate(day.date, 'shortWeekdayMonthDay')} · ${tag}`;
}

export function UpcomingDays({
  region,
  onSelect,
}: UpcomingDaysProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { isLargeText } = useTheme();
  const today = useToday();
  const days = useMemo(
    () => listUpcomingDays(today, region, UPCOMING_DAY_COUNT),
    [today, region],
  );

  function renderRow(day: LiturgicalDay): ReactNode {
    const title = getDayTitle(day);
    const summary = getDaySummary(day);
    const countdownLabel = t('daysAway', {
      count: countDaysBetween(today, day.date),
    });
    return (
      <ListRow
        key={day.date}
        aria-label={[title, summary, countdownLabel].join(', ')}
        title={title}
        subtitle={isLargeText ? `${summary} · ${countdownLabel}` : summary}
        trailing={
          !isLargeText && (
            <AppText variant="caption" color="mutedText">
              {countdownLabel}
            </AppText>
          )
        }
        onPress={() => onSelect(day.date)}
      />
    );
  }

  return (
    <Section title={t('comingUp')}>
      <ListCard>{days.map(renderRow)}</ListCard>
    </Section>
  );
}
