import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodKey } from '../common/dateTypes';
import {
  EDITABLE_PERIOD_COUNT,
  type Evidence,
  type PeriodStatus,
} from '../core/rule/evidence';
import { listUpcomingPeriods } from '../core/rule/upcomingPeriods';
import {
  formatPeriod,
  getEditablePeriodName,
  getPeriodCellLabel,
} from '../localization/periodLabels';
import { PeriodCell, UpcomingPeriodCell } from './PeriodCell';

interface PeriodCellRowProps {
  evidence: Evidence;
  /** Without it, the row is read-only. */
  onToggle?: (periodKey: PeriodKey) => void;
}

/** The evidence window, oldest first. A new commitment's row continues into the future, never before its start. */
export function PeriodCellRow({
  evidence,
  onToggle,
}: PeriodCellRowProps): ReactNode {
  const { t } = useTranslation('rule');
  const { text, frequency } = evidence.commitment;

  function renderCell(period: PeriodStatus, index: number): ReactNode {
    const { key, isKept } = period;
    const isEditable = onToggle !== undefined && index < EDITABLE_PERIOD_COUNT;
    const uncheckedOutcome = index === 0 ? 'open' : 'notKept';
    const labelParts = isEditable
      ? [text, getEditablePeriodName(frequency, index)]
      : [
          formatPeriod(frequency, period),
          t(`outcome.${isKept ? 'kept' : uncheckedOutcome}`),
        ];
    return (
      <PeriodCell
        key={key}
        label={getPeriodCellLabel(frequency, period, index)}
        screenReaderLabel={labelParts.join(', ')}
        isKept={isKept}
        isWide={frequency === 'daily' && (index === 0 || isEditable)}
        onToggle={isEditable ? () => onToggle(key) : undefined}
      />
    );
  }

  return (
    <View style={styles.row}>
      {evidence.periods.map(renderCell).reverse()}
      {listUpcomingPeriods(evidence).map(period => (
        <UpcomingPeriodCell
          key={period.key}
          label={getPeriodCellLabel(frequency, period)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
