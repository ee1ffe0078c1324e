import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../libs/common/dateTypes';
import type { CalendarRegion } from '../../../libs/common/liturgy';
import { AppText } from '../../../libs/components/AppText';
import { Card } from '../../../libs/components/Card';
import { Icon } from '../../../libs/components/Icon';
import {
  getSundayOnOrBefore,
  getWeekEndDate,
  listDates,
} from '../../../libs/core/date/localDate';
import { listMonthWeeks } from '../../../libs/core/date/monthGrid';
import { getLiturgicalDay } from '../../../libs/core/liturgy/liturgicalDay';
import { formatDate } from '../../../libs/localization/formatDate';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { DayCell } from './DayCell';
import { DAY_MARKER_ICONS, DAY_MARKERS } from './dayMarker';
import { MonthNavigation } from './MonthNavigation';

interface MonthCardProps {
  region: CalendarRegion;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

// The label of each cell has the weekday and the day marker, so screen readers skip the next two components.

function WeekdayRow(): ReactNode {
  const sunday = getSundayOnOrBefore(useToday());
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {listDates(sunday, getWeekEndDate(sunday)).map(date => (
        <AppText
          key={date}
          variant="tag"
          color="mutedText"
          isScaleLimited
          style={styles.weekday}
        >
          {formatDate(date, 'narrowWeekday')}
        </AppText>
      ))}
    </View>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_MARKERS.map(dayMarker => (
        <View key={dayMarker} style={styles.legendItem}>
          <Icon
            name={DAY_MARKER_ICONS[dayMarker]}
            color={colors.mutedText}
            size={14}
          />
          <AppText variant="caption" color="mutedText" isScaleLimited>
            {t(`dayMarker.${dayMarker}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Shows the month that contains `selectedDate`. */
export function MonthCard({
  region,
  selectedDate,
  onSelect,
}: MonthCardProps): ReactNode {
  return (
    <Card isPadded={false} style={styles.card}>
      <MonthNavigation selectedDate={selectedDate} onSelect={onSelect} />
      <WeekdayRow />
      <View
        role="radiogroup"
        aria-label={formatDate(selectedDate, 'monthYear')}
      >
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((date, weekday) => (
              <View key={weekday} style={styles.column}>
                {date !== null && (
                  <DayCell
                    day={getLiturgicalDay(date, region)}
                    isSelected={date === selectedDate}
                    onPress={() => onSelect(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  // At a window width of 360 this padding leaves each column more than 44 pt.
  card: { paddingHorizontal: 8, paddingTop: 8, paddingBottom: 12 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  weekdays: { paddingTop: 2, paddingBottom: 6 },
  weekday: { flex: 1, textAlign: 'center' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    paddingTop: 8,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
