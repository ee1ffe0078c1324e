import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiturgicalDay } from '../../../libs/common/liturgy';
import { AppText } from '../../../libs/components/AppText';
import { Icon } from '../../../libs/components/Icon';
import { Touchable } from '../../../libs/components/Touchable';
import { getDateParts } from '../../../libs/core/date/localDate';
import {
  getColorName,
  getDayTitle,
  listDayTags,
} from '../../../libs/localization/dayLabels';
import { formatDate } from '../../../libs/localization/formatDate';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import {
  ACCENT_COLORS,
  applyOpacity,
  DAY_MARK_COLORS,
} from '../../../libs/styles/colors';
import { RADIUS } from '../../../libs/styles/layout';
import { getDayMarker, DAY_MARKER_ICONS } from './dayMarker';

interface DayCellProps {
  day: LiturgicalDay;
  isSelected: boolean;
  onPress: () => void;
}

/** The selection is filled and today is outlined. A day marker is an icon in place of the color bar. */
export function DayCell({ day, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors, colorScheme } = useTheme();
  const isToday = day.date === useToday();
  const dayMarker = getDayMarker(day);
  const dayColor = DAY_MARK_COLORS[day.color][colorScheme];
  const markColor = isSelected ? colors.onAccent : dayColor;
  const label = [
    ...(isToday ? [t('today')] : []),
    formatDate(day.date, 'weekdayMonthDay'),
    getDayTitle(day),
    getColorName(day.color),
    ...listDayTags(day),
  ].join(', ');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      {/* Android loses the radius of a flattened view when it gains a color. */}
      <View
        collapsable={false}
        style={[
          styles.background,
          dayMarker && { backgroundColor: applyOpacity(dayColor, 0.13) },
          isToday &&
            !isSelected && [styles.outline, { borderColor: colors.text }],
          isSelected && {
            backgroundColor: ACCENT_COLORS[day.color][colorScheme],
          },
        ]}
      />
      <AppText
        variant={dayMarker || isToday || isSelected ? 'row' : 'body'}
        color={isSelected ? 'onAccent' : 'text'}
        isScaleLimited
        style={styles.number}
      >
        {getDateParts(day.date).day}
      </AppText>
      <View style={styles.mark}>
        {dayMarker ? (
          <Icon
            name={DAY_MARKER_ICONS[dayMarker]}
            color={markColor}
            size={14}
          />
        ) : (
          <View style={[styles.bar, { backgroundColor: markColor }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingVertical: 6 },
  background: { position: 'absolute', inset: 1, borderRadius: RADIUS.input },
  outline: { borderWidth: 1.5 },
  number: { lineHeight: 20 },
  mark: { height: 14, justifyContent: 'center' },
  bar: { width: 14, height: 4, borderRadius: RADIUS.pill },
});
