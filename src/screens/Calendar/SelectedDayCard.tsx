import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiturgicalDay } from '../../../libs/common/liturgy';
import { Card } from '../../../libs/components/Card';
import { DayBanner } from '../../../libs/components/DayBanner';
import { getDailyText } from '../../../libs/core/liturgy/dailyText';
import {
  getColorName,
  getSeasonName,
  listDayTags,
} from '../../../libs/localization/dayLabels';
import { formatCitation } from '../../../libs/localization/formatCitation';
import { formatDate } from '../../../libs/localization/formatDate';

export function SelectedDayCard({ day }: { day: LiturgicalDay }): ReactNode {
  const { t } = useTranslation('calendar');
  const { gospelRef } = getDailyText(day);
  const tags = [
    getSeasonName(day.season),
    getColorName(day.color),
    ...listDayTags(day),
    ...(gospelRef
      ? [t('gospel', { citation: formatCitation(gospelRef) })]
      : []),
  ];

  return (
    <Card testID="selected-day" isPadded={false} style={styles.card}>
      <DayBanner
        day={day}
        tags={tags}
        caption={formatDate(day.date, 'weekdayMonthDay')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
