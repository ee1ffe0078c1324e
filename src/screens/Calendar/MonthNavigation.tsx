import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type { LocalDate } from '../../../libs/common/dateTypes';
import { AppText } from '../../../libs/components/AppText';
import { Button } from '../../../libs/components/Button';
import { IconButton } from '../../../libs/components/IconButton';
import { getMonthStart } from '../../../libs/core/date/monthGrid';
import { formatDate } from '../../../libs/localization/formatDate';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';

interface MonthNavigationProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function MonthNavigation({
  selectedDate,
  onSelect,
}: MonthNavigationProps): ReactNode {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const today = useToday();

  /** Selects today if the target month contains it, and otherwise its first day. */
  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelect(monthStart === getMonthStart(today) ? today : monthStart);
    AccessibilityInfo.announceForAccessibility(
      formatDate(monthStart, 'monthYear'),
    );
  }

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="serifHeading"
        isScaleLimited
        style={styles.title}
      >
        {formatDate(selectedDate, 'monthYear')}
      </AppText>
      <Button
        label={t('today')}
        aria-label={t('goToToday')}
        variant="plain"
        size="small"
        isScaleLimited
        onPress={() => onSelect(today)}
        style={styles.todayButton}
      />
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  title: { flex: 1, ...(isCompact && { fontSize: 19 }) },
  todayButton: { paddingHorizontal: 4 },
}));
